import { isAtGoalTempo } from '../assignments/goal.js';
import { MIN_TEMPO_PCT } from '../common/limits.js';
import { isSamePassage } from './passage.js';

export const TEMPO_SLIDER_STEP_PCT = 5;

/** The goal of a library piece, which no teacher has set one for. */
export const LIBRARY_PRACTICE_GOAL = { targetScore: 80, startTempo: 80, goalTempo: 100 };

const TEMPO_STEP_PCT = 10;

function suggestFasterTempo(attempt, { goalTempo }) {
  if (attempt.tempoPct >= goalTempo || !isAtGoalTempo(attempt, attempt.tempoPct)) return null;
  return { direction: 'up', tempoPct: Math.min(goalTempo, attempt.tempoPct + TEMPO_STEP_PCT) };
}

function suggestSlowerTempo(attempt, recentAttempts, { targetScore }) {
  const previousAttempt = recentAttempts.find(
    (other) => other.state === 'scored' && other.recordedAt < attempt.recordedAt && isSamePassage(other, attempt),
  );
  const isSecondMiss = previousAttempt?.tempoPct === attempt.tempoPct && previousAttempt.total < targetScore;
  if (!isSecondMiss || attempt.tempoPct <= MIN_TEMPO_PCT) return null;
  return { direction: 'down', tempoPct: Math.max(MIN_TEMPO_PCT, attempt.tempoPct - TEMPO_STEP_PCT) };
}

/**
 * Returns the `{ direction, tempoPct }` to offer after `attempt`, or null: a step toward the goal tempo when it reached
 * the target score, and a step down after two misses in a row at one tempo. `recentAttempts` are newest first.
 */
export function suggestTempoStep(attempt, recentAttempts, goal) {
  if (attempt.state !== 'scored') return null;
  if (attempt.total >= goal.targetScore) return suggestFasterTempo(attempt, goal);
  return suggestSlowerTempo(attempt, recentAttempts, goal);
}
