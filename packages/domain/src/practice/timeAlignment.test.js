import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildScoredAttempt } from './practiceFixtures.js';
import { alignAttemptTimes, locateMark } from './timeAlignment.js';

const HALF_SPEED_ATTEMPT = buildScoredAttempt({
  tempoPct: 50,
  getAttemptTime: (timeSec) => 3 + 2 * timeSec,
  errors: { 5: { type: 'missed' } },
});
const alignment = alignAttemptTimes(HALF_SPEED_ATTEMPT);

test('converts an attempt time between two notes to the reference', () => {
  assert.equal(alignment.toReferenceTime(8), 2.5);
});

test('converts a reference time to the attempt', () => {
  assert.equal(alignment.toAttemptTime(8), 19);
});

test('stays on the first note during the count-in', () => {
  assert.equal(alignment.toReferenceTime(1), 0);
});

test('continues at the tempo of the attempt after its last note', () => {
  assert.equal(alignment.toReferenceTime(67), 32);
});

test('locates a missed note where it should have been played', () => {
  assert.deepEqual(locateMark(HALF_SPEED_ATTEMPT.noteMarks[5], alignment), { attemptTimeSec: 13, referenceTimeSec: 5 });
});

test('gives an unscored attempt no alignment', () => {
  assert.equal(alignAttemptTimes({ noteMarks: null, tempoPct: 100 }), null);
});
