import { convertToRecord } from '@etudio/domain';
import { finishAttempt } from './finishAttempt.js';
import { SCORING_TIMEOUT_MS } from './processAttempt.js';

/** Fails the attempts whose trigger crashed or never ran, so that their students can retry them. */
export async function failStuckAttempts(context, now) {
  const { docs } = await context.db.collection('attempts').where('state', '==', 'scoring').get();
  for (const snapshot of docs) {
    const attempt = convertToRecord(snapshot);
    // The last write to an unclaimed attempt is its change to `scoring`.
    const deadlineAt = attempt.scoringDeadlineAt ?? snapshot.updateTime.toMillis() + SCORING_TIMEOUT_MS;
    if (deadlineAt <= now) await finishAttempt(context, attempt, { state: 'failed', failureReason: 'timeout' });
  }
}
