import { BYTES_PER_MEGABYTE } from '@etudio/domain';
import { deletePath, getMediaDirectory, getRecordingPath, RECORDING_EXTENSION } from './mediaPaths';

export const MAX_MEDIA_CACHE_BYTES = 200 * BYTES_PER_MEGABYTE;

function getMediaId(path) {
  return path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('.'));
}

/** Returns one profile's downloaded media. A media id's content never changes, so a cached file is never stale. */
export default function createMediaCache({ userId, files, mediaStore }) {
  const directoryPath = getMediaDirectory(userId);
  const downloadsById = new Map();
  let pinnedIds = new Set();
  let indexPromise = null;

  function loadIndex() {
    indexPromise ??= files
      .listFiles(directoryPath)
      .then((cachedFiles) => new Map(cachedFiles.map((file) => [getMediaId(file.path), file])));
    return indexPromise;
  }

  async function evictOldestFiles(index) {
    const newestFirst = [...index].sort(([, first], [, second]) => second.modifiedAt - first.modifiedAt);
    let totalBytes = 0;
    for (const [mediaId, file] of newestFirst.filter(([mediaId]) => !pinnedIds.has(mediaId))) {
      totalBytes += file.sizeBytes;
      if (totalBytes > MAX_MEDIA_CACHE_BYTES) {
        index.delete(mediaId);
        await deletePath(files, file.path);
      }
    }
  }

  async function registerFile(mediaId, path) {
    const uri = await files.findUri(path);
    const index = await loadIndex();
    index.set(mediaId, { path, sizeBytes: await files.getSize(uri), modifiedAt: Date.now() });
    await evictOldestFiles(index);
    return uri;
  }

  async function downloadMedia(mediaId) {
    const url = await mediaStore.getUrl(mediaId);
    // iOS chooses the decoder of a local file by its extension.
    const extension = new URL(url).pathname.split('.').pop();
    const path = `${directoryPath}/${mediaId}.${extension}`;
    await files.downloadToPath(url, path);
    return registerFile(mediaId, path);
  }

  async function getUri(mediaId) {
    const cachedFile = (await loadIndex()).get(mediaId);
    const localUri = await files.findUri(cachedFile?.path ?? getRecordingPath(userId, mediaId));
    if (localUri) return localUri;
    if (!downloadsById.has(mediaId)) {
      const download = downloadMedia(mediaId).finally(() => downloadsById.delete(mediaId));
      downloadsById.set(mediaId, download);
    }
    return downloadsById.get(mediaId);
  }

  return {
    /** Returns the local uri of `mediaId`: a queued recording, a cached file or a new download. */
    getUri,

    /** Makes `mediaIds` the files that are never evicted, and downloads them. A failed one is tried at the next call. */
    async pinMedia(mediaIds) {
      pinnedIds = new Set(mediaIds);
      for (const mediaId of pinnedIds) await getUri(mediaId).catch(() => null);
    },

    /** Moves a recording whose server copy is verified into the cache, so that playing it needs no download. */
    async adoptRecording(mediaId, uri) {
      const path = `${directoryPath}/${mediaId}.${RECORDING_EXTENSION}`;
      await files.moveToPath(uri, path);
      await registerFile(mediaId, path);
    },
  };
}
