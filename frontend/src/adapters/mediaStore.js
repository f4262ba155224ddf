import { MAX_UPLOAD_BYTES } from '@etudio/domain';
import { createMediaUpload, finishMediaUpload, getMediaUrl, removeMedia } from '../api/mediaService';
import { createAppError } from '../utils/errors';

function checkFileSize(sizeBytes, kind) {
  if (sizeBytes > 0 && sizeBytes <= MAX_UPLOAD_BYTES[kind]) return;
  const reason = sizeBytes > 0 ? 'file-too-large' : 'file-empty';
  const message = `sizeBytes must be between 1 and ${MAX_UPLOAD_BYTES[kind]} for ${kind}, received ${sizeBytes}`;
  throw Object.assign(createAppError(reason, message), { code: 'invalid-argument' });
}

/** Returns the MediaStore of one profile. The server signs the URLs, and `files` streams to them. */
export function createMediaStore({ client, files }) {
  return {
    /**
     * Uploads `file`, `{ id, uri, sizeBytes, parentCollection, parentId }`, as `kind` (`audio` or `pdf`), and returns
     * `{ url }` once the server has verified it. Repeating it with the same id does not upload a verified file again.
     */
    async upload({ id, uri, sizeBytes, parentCollection, parentId }, kind, { onProgress } = {}) {
      checkFileSize(sizeBytes, kind);
      const upload = { mediaId: id, kind, sizeBytes, parentCollection, parentId };
      const { uploadUrl, headers } = await createMediaUpload(client, upload);
      if (!uploadUrl) return getMediaUrl(client, id);
      await files.uploadToUrl(uri, uploadUrl, { headers, onProgress });
      return finishMediaUpload(client, id);
    },

    /** Returns a short-lived URL whose path ends in the file's extension. */
    async getUrl(id) {
      const { url } = await getMediaUrl(client, id);
      return url;
    },

    async remove(id) {
      await removeMedia(client, id);
    },
  };
}
