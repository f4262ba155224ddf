// A run is one request to process a content item. Creating its document starts the trigger, and only the run that the
// content names in `processingRunId` can store a result.
import { readRecord, readRecords } from '../core/firestoreRecords.js';

export const PROCESSING_RUNS = 'contentProcessingRuns';
export const PROCESSING_TIMEOUT_MS = 300_000;

/** Creates a run in `transaction`, and returns the fields that the caller must write to the content document. */
export function startProcessingRun({ db, getNow }, transaction, contentId) {
  const reference = db.collection(PROCESSING_RUNS).doc();
  transaction.create(reference, { contentId, deadlineAt: new Date(getNow() + PROCESSING_TIMEOUT_MS) });
  return { processing: 'processing', failureReason: null, processingRunId: reference.id };
}

/** Ends `run` and stores `resultFields`, unless the run is already finished or replaced. Returns whether it did. */
export function finishProcessingRun({ db }, run, resultFields) {
  const reference = db.doc(`content/${run.contentId}`);
  return db.runTransaction(async (transaction) => {
    const content = await readRecord(reference, transaction);
    transaction.delete(db.doc(`${PROCESSING_RUNS}/${run.id}`));
    if (content?.processingRunId !== run.id) return false;

    // An estimate never replaces a bpm that the owner may have entered.
    const bpm = content.bpm ?? resultFields.bpm ?? null;
    transaction.update(reference, { ...resultFields, bpm, processingRunId: null });
    return true;
  });
}

/** Fails the content whose trigger crashed or never ran, so that its owner can retry it. */
export async function failStuckContent(context, now) {
  const query = context.db.collection(PROCESSING_RUNS).where('deadlineAt', '<=', new Date(now));
  for (const run of await readRecords(query)) {
    await finishProcessingRun(context, run, { processing: 'failed', failureReason: 'timeout' });
  }
}
