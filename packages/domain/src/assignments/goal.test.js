import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countsTowardGoal, isAtGoalTempo, isGoalMet, listGoalConditions } from './goal.js';

const ASSIGNMENT = {
  content: { source: 'publisher', feedbackEnabled: true, firstBar: 0, lastBar: 16, durationSec: 38 },
  barRange: null,
  targetScore: 80,
  minAttempts: 3,
  goalTempo: 100,
  attemptCount: 3,
  bestTotalAtGoalTempo: 80,
};

for (const [tempoPct, playedTempoPct, expected] of [
  [100, 90, true],
  [100, 89.9, false],
  [95, 100, false],
]) {
  test(`an attempt set to ${tempoPct}% and played at ${playedTempoPct}% is at a goal tempo of 100%: ${expected}`, () => {
    assert.equal(isAtGoalTempo({ tempoPct, playedTempoPct }, 100), expected);
  });
}

const BARS_5_TO_8 = { startBar: 5, endBar: 8 };
const PASSAGE_CASES = [
  ['counts the whole piece', {}, null, true],
  ['counts a range of all the bars', { barRange: { startBar: 0, endBar: 16 } }, null, true],
  ['does not count two bars of a whole piece', { barRange: { startBar: 3, endBar: 4 } }, null, false],
  ['counts exactly the assigned bars', { barRange: BARS_5_TO_8 }, BARS_5_TO_8, true],
  ['does not count the whole piece for assigned bars', {}, BARS_5_TO_8, false],
  ['does not count as many other bars', { barRange: { startBar: 6, endBar: 9 } }, BARS_5_TO_8, false],
  ['does not count a part of the reference audio', { timeRange: { startSec: 0, endSec: 20 } }, null, false],
  ['counts all of the reference audio', { timeRange: { startSec: 0, endSec: 38 } }, null, true],
];

for (const [title, passage, barRange, expected] of PASSAGE_CASES) {
  test(title, () => {
    assert.equal(countsTowardGoal(passage, { ...ASSIGNMENT, barRange }), expected);
  });
}

test('meets the goal at exactly the target score and the minimum attempts', () => {
  assert.equal(isGoalMet(ASSIGNMENT), true);
});

test('needs an attempt at goal tempo even for a target score of 0', () => {
  assert.equal(isGoalMet({ ...ASSIGNMENT, targetScore: 0, bestTotalAtGoalTempo: null }), false);
});

test('tells which condition is still open', () => {
  assert.deepEqual(listGoalConditions({ ...ASSIGNMENT, bestTotalAtGoalTempo: 79 }), [
    { kind: 'attempts', isMet: true, attemptCount: 3, minAttempts: 3 },
    { kind: 'scoreAtTempo', isMet: false, targetScore: 80, goalTempo: 100 },
  ]);
});

test('bases the goal of an upload without feedback on attempts only', () => {
  const content = { source: 'upload', feedbackEnabled: false };

  assert.equal(isGoalMet({ ...ASSIGNMENT, content, bestTotalAtGoalTempo: null }), true);
});
