import { idSchema } from '@etudio/domain';
import { z } from 'zod';
import { readRecord } from '../core/firestoreRecords.js';
import { inspectMediaBytes } from './inspectMediaBytes.js';
import { matchesMedia } from './mediaAccess.js';
import { createMediaUrl, getUploadKey, putVerifiedObject } from './mediaObjects.js';
import { createIncompleteUploadRefusal, createUnavailableRefusal } from './mediaRefusals.js';

/** Returns the verified record, or null when the upload was removed in the meantime. The first verification wins. */
function markVerified(db, pendingMedia, verifiedFields) {
  const reference = db.doc(`media/${pendingMedia.id}`);
  return db.runTransaction(async (transaction) => {
    const media = await readRecord(reference, transaction);
    if (!media || !matchesMedia(media, pendingMedia)) return null;
    if (media.state === 'verified') return media;

    // An attempt names its recording from the start, so the sweep has nothing to check.
    const sweepAt = media.parentCollection === 'attempts' ? null : new Date(media.sweepAt);
    transaction.update(reference, { ...verifiedFields, sweepAt });
    return { ...media, ...verifiedFields };
  });
}

// The inspected bytes are stored again, not copied, because the upload URL can still replace the uploaded object.
async function verifyUpload({ db, storage, extraRecordingFormats }, pendingMedia) {
  const uploadKey = getUploadKey(pendingMedia.id);
  const bytes = await storage.getObject(uploadKey);
  if (bytes?.length !== pendingMedia.sizeBytes) throw createIncompleteUploadRefusal(pendingMedia.id);

  const format = await inspectMediaBytes(bytes, pendingMedia.kind, extraRecordingFormats);
  const verifiedFields = await putVerifiedObject(storage, pendingMedia.id, { bytes, ...format });
  const media = await markVerified(db, pendingMedia, verifiedFields);
  if (!media) {
    await storage.deleteObject(verifiedFields.storageKey);
    throw createIncompleteUploadRefusal(pendingMedia.id);
  }
  await storage.deleteObject(uploadKey);
  return media;
}

export const finishMediaUpload = {
  roles: ['teacher', 'student'],
  schema: z.object({ mediaId: idSchema }),
  async handler(context, { caller, input: { mediaId } }) {
    const media = await readRecord(context.db.doc(`media/${mediaId}`));
    if (!media) throw createIncompleteUploadRefusal(mediaId);
    if (media.ownerId !== caller.id || media.kind === 'analysis') throw createUnavailableRefusal(mediaId);

    const verifiedMedia = media.state === 'verified' ? media : await verifyUpload(context, media);
    return { url: await createMediaUrl(context.storage, verifiedMedia) };
  },
};
