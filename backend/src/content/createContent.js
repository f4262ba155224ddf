import { newContentSchema } from '@etudio/domain';
import { readUser } from '../core/firestoreRecords.js';
import { requireVerifiedMedia } from '../media/mediaFiles.js';
import { buildContentFields, readOwnContent } from './contentRecords.js';
import { startProcessingRun } from './processingRuns.js';

async function requireContentFiles(context, transaction, { referenceMediaId, scorePdfMediaId }, parent) {
  await requireVerifiedMedia(context, { ...parent, mediaId: referenceMediaId, kind: 'audio' }, transaction);
  if (!scorePdfMediaId) return;
  await requireVerifiedMedia(context, { ...parent, mediaId: scorePdfMediaId, kind: 'pdf' }, transaction);
}

/** Creates an upload or an audio-only item from verified files, and starts its processing. It can be repeated. */
export const createContent = {
  roles: ['teacher'],
  schema: newContentSchema,
  async handler(context, { caller, input: { contentId, ...details } }) {
    const { db, getNow } = context;
    const owner = await readUser(db, caller.id);
    await db.runTransaction(async (transaction) => {
      if (await readOwnContent(db, { contentId, ownerId: caller.id }, transaction)) return;
      await requireContentFiles(context, transaction, details, { ownerId: caller.id, parentId: contentId });
      const fields = { ...details, ...startProcessingRun(context, transaction, contentId) };
      transaction.create(db.doc(`content/${contentId}`), buildContentFields(owner, fields, getNow()));
    });
  },
};
