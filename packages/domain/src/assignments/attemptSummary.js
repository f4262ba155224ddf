import { countsTowardGoal, isAtGoalTempo, isGoalMet } from './goal.js';

/** The summary fields of an assignment on which no attempt counts. */
export const EMPTY_ATTEMPT_SUMMARY = {
  attemptCount: 0,
  bestTotal: null,
  bestTotalAtGoalTempo: null,
  topTempoPct: null,
  firstAttempt: null,
  bestAttempt: null,
  latestAttempt: null,
};

/** The goal fields of an attempt that counts toward no goal. */
export const UNCOUNTED_ATTEMPT_FIELDS = {
  countsTowardGoal: false,
  attemptNumber: null,
  previousBestTotal: null,
  metGoal: false,
};

function findMaximum(...values) {
  const numbers = values.filter((value) => value !== null);
  return numbers.length > 0 ? Math.max(...numbers) : null;
}

/** Returns the slider's tempo, or the measured one when the student played well below the slider. */
function getReachedTempoPct(attempt) {
  if (attempt.playedTempoPct === null || isAtGoalTempo(attempt, attempt.tempoPct)) return attempt.tempoPct;
  return Math.round(attempt.playedTempoPct);
}

function isBetterAttempt(attempt, otherAttempt) {
  if (attempt.total === otherAttempt.total) return attempt.recordedAt >= otherAttempt.recordedAt;
  return attempt.total > otherAttempt.total;
}

// Offline recordings arrive in any order, so first and latest follow recordedAt.
function addToSummary(assignment, attempt) {
  const { id, audioMediaId, durationSec, waveform, total, tempoPct, recordedAt } = attempt;
  const excerpt = { id, audioMediaId, durationSec, waveform, total, tempoPct, recordedAt };
  const { firstAttempt, bestAttempt, latestAttempt } = assignment;
  const totalAtGoalTempo = isAtGoalTempo(attempt, assignment.goalTempo) ? total : null;
  return {
    attemptCount: assignment.attemptCount + 1,
    bestTotal: findMaximum(assignment.bestTotal, total),
    bestTotalAtGoalTempo: findMaximum(assignment.bestTotalAtGoalTempo, totalAtGoalTempo),
    topTempoPct: findMaximum(assignment.topTempoPct, getReachedTempoPct(attempt)),
    firstAttempt: !firstAttempt || recordedAt < firstAttempt.recordedAt ? excerpt : firstAttempt,
    bestAttempt: !bestAttempt || isBetterAttempt(attempt, bestAttempt) ? excerpt : bestAttempt,
    latestAttempt: !latestAttempt || recordedAt >= latestAttempt.recordedAt ? excerpt : latestAttempt,
  };
}

/**
 * Adds a scored or unscored attempt to an assignment record. Returns `{ assignment, attemptFields }`: the updated
 * record, whose `status` the caller recalculates, and the attempt's goal fields.
 */
export function applyAttempt(assignment, attempt) {
  const startedAssignment = { ...assignment, startedAt: assignment.startedAt ?? attempt.recordedAt };
  if (!countsTowardGoal(attempt, assignment)) {
    return { assignment: startedAssignment, attemptFields: UNCOUNTED_ATTEMPT_FIELDS };
  }

  const updatedAssignment = { ...startedAssignment, ...addToSummary(assignment, attempt) };
  const metGoal = assignment.open && !assignment.submittedAt && isGoalMet(updatedAssignment);
  const submission = { submittedAt: attempt.recordedAt, submittedLate: attempt.recordedAt > assignment.dueAt };
  return {
    assignment: metGoal ? { ...updatedAssignment, ...submission } : updatedAssignment,
    attemptFields: {
      countsTowardGoal: true,
      attemptNumber: updatedAssignment.attemptCount,
      previousBestTotal: assignment.bestTotal,
      metGoal,
    },
  };
}
