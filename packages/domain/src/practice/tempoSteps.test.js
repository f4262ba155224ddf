import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildScoredAttempt } from './practiceFixtures.js';
import { suggestTempoStep } from './tempoSteps.js';

const GOAL = { targetScore: 80, goalTempo: 100 };

function buildAttemptAt(tempoPct, total, fields) {
  return buildScoredAttempt({ tempoPct, playedTempoPct: tempoPct, total, recordedAt: 2, ...fields });
}

function suggestAfterMiss(previousAttempt, tempoPct = 70) {
  const attempt = buildAttemptAt(tempoPct, 60);
  return suggestTempoStep(attempt, [attempt, { ...previousAttempt, recordedAt: 1 }], GOAL);
}

test('offers 10% more when the target score is reached', () => {
  assert.deepEqual(suggestTempoStep(buildAttemptAt(70, 80), [], GOAL), { direction: 'up', tempoPct: 80 });
});

test('steps no further than the goal tempo', () => {
  assert.equal(suggestTempoStep(buildAttemptAt(95, 90), [], GOAL).tempoPct, 100);
});

test('offers no step at the goal tempo', () => {
  assert.equal(suggestTempoStep(buildAttemptAt(100, 90), [], GOAL), null);
});

test('offers no step to a student who played well below the slider', () => {
  assert.equal(suggestTempoStep(buildAttemptAt(80, 85, { playedTempoPct: 60 }), [], GOAL), null);
});

test('offers 10% less after two misses at one tempo', () => {
  assert.deepEqual(suggestAfterMiss(buildAttemptAt(70, 79)), { direction: 'down', tempoPct: 60 });
});

test('offers no step after a single miss', () => {
  assert.equal(suggestAfterMiss(buildAttemptAt(70, 85)), null);
});

test('does not count a miss at another tempo', () => {
  assert.equal(suggestAfterMiss(buildAttemptAt(80, 60)), null);
});

test('does not count a miss on another passage', () => {
  assert.equal(suggestAfterMiss(buildAttemptAt(70, 60, { barRange: { startBar: 1, endBar: 2 } })), null);
});

test('does not count a failed attempt as a miss', () => {
  assert.equal(suggestAfterMiss(buildAttemptAt(70, null, { state: 'failed' })), null);
});

test('offers nothing below the slowest tempo', () => {
  assert.equal(suggestAfterMiss(buildAttemptAt(40, 60), 40), null);
});
