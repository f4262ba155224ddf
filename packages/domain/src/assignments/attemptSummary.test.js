import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyAttempt, EMPTY_ATTEMPT_SUMMARY } from './attemptSummary.js';

const ASSIGNMENT = {
  ...EMPTY_ATTEMPT_SUMMARY,
  content: { source: 'publisher', feedbackEnabled: true, firstBar: 1, lastBar: 16 },
  targetScore: 80,
  minAttempts: 2,
  goalTempo: 100,
  dueAt: 100,
  submittedAt: null,
  open: true,
};
const ATTEMPT = { total: 85, tempoPct: 100, playedTempoPct: 100, recordedAt: 50 };

function applyAttempts(...attempts) {
  let assignment = ASSIGNMENT;
  for (const attempt of attempts) assignment = applyAttempt(assignment, { ...ATTEMPT, ...attempt }).assignment;
  return assignment;
}

test('marks the attempt that completes the goal', () => {
  const { attemptFields } = applyAttempt(applyAttempts({ total: 70 }), ATTEMPT);

  assert.deepEqual(attemptFields, { countsTowardGoal: true, attemptNumber: 2, previousBestTotal: 70, metGoal: true });
});

test('does not mark an attempt after the submission', () => {
  assert.equal(applyAttempt(applyAttempts({}, {}), ATTEMPT).attemptFields.metGoal, false);
});

test('needs the score and the tempo in the same attempt', () => {
  const assignment = applyAttempts({ total: 95, tempoPct: 70, playedTempoPct: 70 }, { total: 60 });

  assert.deepEqual([assignment.bestTotal, assignment.bestTotalAtGoalTempo, assignment.submittedAt], [95, 60, null]);
});

test('takes the measured tempo of an attempt played far below the slider', () => {
  assert.equal(applyAttempts({ playedTempoPct: 50.2 }).topTempoPct, 50);
});

test('labels a goal met by a recording from after the due time as late', () => {
  assert.equal(applyAttempts({}, { recordedAt: 101 }).submittedLate, true);
});

test('orders the first and the latest attempt by recording time', () => {
  const assignment = applyAttempts({ id: 'newer', recordedAt: 60 }, { id: 'older', recordedAt: 40 });

  assert.deepEqual([assignment.firstAttempt.id, assignment.latestAttempt.id], ['older', 'newer']);
});

test('takes the latest unscored attempt as the best', () => {
  const unscored = { total: null, playedTempoPct: null };

  const assignment = applyAttempts({ ...unscored, id: 'older' }, { ...unscored, id: 'newer', recordedAt: 60 });

  assert.deepEqual([assignment.bestAttempt.id, assignment.bestTotal], ['newer', null]);
});
