import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canRetryScoring, chooseResultHeadline } from './resultSummary.js';

const HEADLINE_CASES = [
  ['a met goal before a new best', { total: 90, previousBestTotal: 70, metGoal: true }, { kind: 'goalMet' }],
  ['a new best with its gain', { total: 88, previousBestTotal: 76 }, { kind: 'newBest', gain: 12 }],
  ['the target when the best is only equaled', { total: 88, previousBestTotal: 88 }, { kind: 'targetReached' }],
  ['a perfect first attempt', { total: 100, previousBestTotal: null }, { kind: 'perfect' }],
  ['a near miss', { total: 65, previousBestTotal: null }, { kind: 'nearTarget' }],
  ['encouragement for a low score', { total: 64, previousBestTotal: null }, { kind: 'belowTarget' }],
];

for (const [description, attempt, expectedHeadline] of HEADLINE_CASES) {
  test(`announces ${description}`, () => {
    assert.deepEqual(chooseResultHeadline(attempt, { targetScore: 80 }), expectedHeadline);
  });
}

test('allows Retry after a timeout', () => {
  assert.equal(canRetryScoring({ state: 'failed', failureReason: 'timeout' }), true);
});

test('allows no Retry of a silent recording', () => {
  assert.equal(canRetryScoring({ state: 'failed', failureReason: 'no-signal' }), false);
});
