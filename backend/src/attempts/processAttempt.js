import { readRecord } from '../core/firestoreRecords.js';
import { evaluateAttempt } from './evaluateAttempt.js';
import { finishAttempt } from './finishAttempt.js';

export const SCORING_TIMEOUT_MS = 60_000;

/** Returns the claimed attempt, or null when it is finished or another delivery of the event has claimed it. */
function claimAttempt(db, attemptId, scoringDeadlineAt) {
  const reference = db.doc(`attempts/${attemptId}`);
  return db.runTransaction(async (transaction) => {
    const attempt = await readRecord(reference, transaction);
    if (attempt?.state !== 'scoring' || attempt.scoringDeadlineAt) return null;
    transaction.update(reference, { scoringDeadlineAt: new Date(scoringDeadlineAt) });
    return { ...attempt, scoringDeadlineAt };
  });
}

/** Scores an attempt that entered the state `scoring` at `requestedAt`. */
export async function processAttempt(context, { attemptId, requestedAt }) {
  const scoringDeadlineAt = requestedAt + SCORING_TIMEOUT_MS;
  // A late delivery must not claim the student's Retry. failStuckAttempts ends the attempt if it is still waiting.
  if (scoringDeadlineAt <= context.getNow()) return;

  const attempt = await claimAttempt(context.db, attemptId, scoringDeadlineAt);
  if (attempt) await finishAttempt(context, attempt, await evaluateAttempt(context, attempt));
}
