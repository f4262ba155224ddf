import { idSchema } from '@etudio/domain';
import { z } from 'zod';
import { readRecord } from '../core/firestoreRecords.js';
import { checkMediaSize } from './inspectMediaBytes.js';
import { canUploadMedia, matchesMedia } from './mediaAccess.js';
import { getUploadKey } from './mediaObjects.js';
import { createUnavailableRefusal } from './mediaRefusals.js';
import { getSweepTime } from './sweepAbandonedMedia.js';

const UPLOAD_URL_LIFETIME_SEC = 15 * 60;
const UPLOAD_HEADERS = { 'Content-Type': 'application/octet-stream' };
const PENDING_FIELDS = { state: 'pending', storageKey: null, extension: null, contentType: null };

/** Reserves `mediaId` for `upload` and postpones its sweep. Returns the state of the media document. */
function reserveMedia({ db, getNow }, mediaId, upload) {
  const reference = db.doc(`media/${mediaId}`);
  const sweepAt = getSweepTime(getNow());
  return db.runTransaction(async (transaction) => {
    const media = await readRecord(reference, transaction);
    if (media && !matchesMedia(media, upload)) throw createUnavailableRefusal(mediaId);
    if (media?.state === 'verified') {
      transaction.update(reference, { sweepAt });
      return 'verified';
    }
    transaction.set(reference, { ...upload, ...PENDING_FIELDS, createdAt: new Date(getNow()), sweepAt });
    return 'pending';
  });
}

export const createMediaUpload = {
  roles: ['teacher', 'student'],
  schema: z.object({
    mediaId: idSchema,
    kind: z.enum(['audio', 'pdf']),
    sizeBytes: z.int().min(0),
    parentCollection: z.enum(['attempts', 'content']),
    parentId: idSchema,
  }),
  async handler(context, { caller, input }) {
    const { mediaId, ...upload } = input;
    if (!(await canUploadMedia(context, caller, input))) throw createUnavailableRefusal(mediaId);
    checkMediaSize(upload.sizeBytes, upload.kind);

    const state = await reserveMedia(context, mediaId, { ...upload, ownerId: caller.id });
    if (state === 'verified') return { uploadUrl: null };
    const options = { sizeBytes: upload.sizeBytes, expiresInSec: UPLOAD_URL_LIFETIME_SEC };
    return {
      uploadUrl: await context.storage.createUploadUrl(getUploadKey(mediaId), options),
      headers: UPLOAD_HEADERS,
    };
  },
};
