import { addCalendarDays } from '../common/calendar.js';
import { isScoredContent } from './assignedContent.js';
import { assignmentGoalSchema } from './assignmentSchemas.js';

// Without this floor, a clean performance at half speed with the slider at the goal tempo totals 80.
const MIN_PLAYED_TEMPO_PCT_OF_GOAL = 90;

const EXTENSION_DAYS = 7;

/** Returns whether `attempt` was both set to `goalTempo` or faster and played close to it. */
export function isAtGoalTempo(attempt, goalTempo) {
  return attempt.tempoPct >= goalTempo && attempt.playedTempoPct >= (goalTempo * MIN_PLAYED_TEMPO_PCT_OF_GOAL) / 100;
}

function matchesAssignedBars(barRange, assignment) {
  const wholePiece = { startBar: assignment.content.firstBar, endBar: assignment.content.lastBar };
  const playedRange = barRange ?? wholePiece;
  const assignedRange = assignment.barRange ?? wholePiece;
  return playedRange.startBar === assignedRange.startBar && playedRange.endBar === assignedRange.endBar;
}

function coversWholeReference(timeRange, content) {
  return timeRange.startSec === 0 && timeRange.endSec >= content.durationSec;
}

/**
 * Returns whether an attempt is on the passage that `assignment` asks for. A null range is the whole piece.
 * A longer passage does not count either, because its other bars would hide mistakes in the assigned ones.
 */
export function countsTowardGoal({ barRange, timeRange }, assignment) {
  if (!matchesAssignedBars(barRange, assignment)) return false;
  return !timeRange || coversWholeReference(timeRange, assignment.content);
}

/** Returns the goal's conditions, each with the values that describe it. Unscored content has only `attempts`. */
export function listGoalConditions(assignment) {
  const { attemptCount, minAttempts, bestTotalAtGoalTempo, targetScore, goalTempo } = assignment;
  const attemptsCondition = { kind: 'attempts', isMet: attemptCount >= minAttempts, attemptCount, minAttempts };
  if (!isScoredContent(assignment.content)) return [attemptsCondition];

  const isMet = bestTotalAtGoalTempo !== null && bestTotalAtGoalTempo >= targetScore;
  return [attemptsCondition, { kind: 'scoreAtTempo', isMet, targetScore, goalTempo }];
}

export function isGoalMet(assignment) {
  return listGoalConditions(assignment).every((condition) => condition.isMet);
}

/** Returns the fields of `assignment` that its teacher sets. */
export function pickGoal(assignment) {
  return assignmentGoalSchema.parse(assignment);
}

/** Returns the day a week after the due date, or a week from `today` when that has passed. */
export function getExtendedDueDate({ dueDate }, today) {
  return addCalendarDays(dueDate > today ? dueDate : today, EXTENSION_DAYS);
}
