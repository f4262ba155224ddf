import { idSchema } from '@etudio/domain';
import { z } from 'zod';
import { readRecord } from '../core/firestoreRecords.js';
import { createContentUnavailableRefusal, isContentAssigned, readOwnContent } from './contentRecords.js';
import { startProcessingRun } from './processingRuns.js';

/** Processes failed content again, with or without feedback. It does nothing to content in another state. */
export const retryContentProcessing = {
  roles: ['teacher'],
  schema: z.object({ contentId: idSchema, feedbackEnabled: z.boolean() }),
  async handler(context, { caller, input: { contentId, feedbackEnabled } }) {
    const { db } = context;
    await db.runTransaction(async (transaction) => {
      const content = await readOwnContent(db, { contentId, ownerId: caller.id }, transaction);
      if (!content || content.archived) throw createContentUnavailableRefusal(contentId);
      if (content.processing !== 'failed') return;
      transaction.update(db.doc(`content/${contentId}`), {
        ...startProcessingRun(context, transaction, contentId),
        feedbackEnabled: feedbackEnabled && content.source === 'upload',
        feedbackRefId: null,
        notationMediaId: null,
      });
    });
  },
};

/**
 * Analyzes an upload again when its owner corrects the instrument, which sets the range of the notes that are found.
 * Assigned content keeps its analysis, because the note marks of its attempts index those notes.
 */
export async function reprocessEditedContent(context, { before, after }) {
  if (after.source !== 'upload' || !after.feedbackEnabled || after.instrument === before.instrument) return;
  const reference = context.db.doc(`content/${after.id}`);
  await context.db.runTransaction(async (transaction) => {
    const content = await readRecord(reference, transaction);
    if (!content || (await isContentAssigned(context.db, content.id, transaction))) return;
    transaction.update(reference, startProcessingRun(context, transaction, content.id));
  });
}
