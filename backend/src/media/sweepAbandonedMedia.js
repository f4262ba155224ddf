import { millisecondsInDay } from 'date-fns/constants';
import { readRecord } from '../core/firestoreRecords.js';
import { readMediaParent } from './mediaAccess.js';
import { deleteVerifiedObjects, UPLOAD_KEY_PREFIX } from './mediaObjects.js';

const RETENTION_MS = millisecondsInDay;
const MAX_DOCUMENTS_PER_RUN = 500;

/** Returns the time at which a file that is stored at `now` is deleted, unless it is verified and attached by then. */
export function getSweepTime(now) {
  return new Date(now + RETENTION_MS);
}

async function sweepMediaDocument({ db, storage }, reference, now) {
  const isDeleted = await db.runTransaction(async (transaction) => {
    const media = await readRecord(reference, transaction);
    if (!media?.sweepAt || media.sweepAt > now) return false;

    const isAttached = media.state === 'verified' && (await readMediaParent(db, media, transaction)) !== null;
    if (isAttached) transaction.update(reference, { sweepAt: null });
    else transaction.delete(reference);
    return !isAttached;
  });
  if (isDeleted) await deleteVerifiedObjects(storage, reference.id);
}

/**
 * Deletes uploads that were never finished or never attached. No queued recording is lost: the phone keeps its file
 * until the server has verified a copy, and starts a swept upload again.
 */
export async function sweepAbandonedMedia(context, now) {
  const query = context.db.collection('media').where('sweepAt', '<=', new Date(now)).limit(MAX_DOCUMENTS_PER_RUN);
  for (const { ref } of (await query.select().get()).docs) await sweepMediaDocument(context, ref, now);

  for (const { key, modifiedAt } of await context.storage.listObjects(UPLOAD_KEY_PREFIX)) {
    if (modifiedAt + RETENTION_MS <= now) await context.storage.deleteObject(key);
  }
}
