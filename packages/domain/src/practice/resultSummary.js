const CLOSE_TO_TARGET_POINTS = 15;

// The other reasons lie in the recording, so scoring it again gives the same result.
const RETRYABLE_FAILURE_REASONS = ['timeout', 'internal'];

export function canRetryScoring({ state, failureReason }) {
  return state === 'failed' && RETRYABLE_FAILURE_REASONS.includes(failureReason);
}

/** Returns the best news about a scored attempt as `{ kind }`; a `newBest` also has its `gain` in points. */
export function chooseResultHeadline({ total, previousBestTotal, metGoal }, { targetScore }) {
  if (metGoal) return { kind: 'goalMet' };
  if (previousBestTotal !== null && total > previousBestTotal)
    return { kind: 'newBest', gain: total - previousBestTotal };
  if (total === 100) return { kind: 'perfect' };
  if (total >= targetScore) return { kind: 'targetReached' };
  return { kind: total >= targetScore - CLOSE_TO_TARGET_POINTS ? 'nearTarget' : 'belowTarget' };
}
