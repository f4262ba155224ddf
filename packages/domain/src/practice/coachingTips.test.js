import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listCoachingTips } from './coachingTips.js';
import { buildScoredAttempt, ENGRAVING, PIANO_ROLL } from './practiceFixtures.js';

const F_NATURAL = { type: 'wrongPitch', playedMidi: 65 };
const MISSED = { type: 'missed' };

function listTips(attemptFields, notation = ENGRAVING) {
  return listCoachingTips(buildScoredAttempt(attemptFields), notation);
}

function listKindsAndBars(attemptFields) {
  return listTips(attemptFields).map(({ kind, bar }) => [kind, bar]);
}

test('gives a clean attempt no tip', () => {
  assert.deepEqual(listTips(), []);
});

test('invents no tempo tip from slightly uneven notes', () => {
  assert.deepEqual(listTips({ getAttemptTime: (timeSec) => timeSec + 1 + 0.04 * Math.sin(2.3 * timeSec) }), []);
});

test('names the played and the written note', () => {
  const [{ bar, playedName, noteName }] = listTips({ errors: { 10: F_NATURAL } });

  assert.deepEqual([bar, playedName, noteName], [3, 'F', 'F♯']);
});

test('makes one tip of a wrong note that recurs', () => {
  const tips = listTips({ errors: { 10: F_NATURAL, 22: F_NATURAL } });

  assert.deepEqual(
    tips.map(({ bar, count }) => ({ bar, count })),
    [{ bar: 3, count: 2 }],
  );
});

test('reports the right note in the wrong octave as such', () => {
  assert.deepEqual(listKindsAndBars({ errors: { 0: { type: 'wrongPitch', playedMidi: 74 } } }), [['octaveHigh', 1]]);
});

test('keeps the three most useful tips, with notes before timing', () => {
  const errors = { 1: { type: 'late' }, 5: { type: 'early' }, 13: MISSED, 22: F_NATURAL };

  assert.deepEqual(listKindsAndBars({ errors }), [
    ['wrongNote', 6],
    ['missed', 4],
    ['late', 1],
  ]);
});

test('gives one tip for a bar with two kinds of error', () => {
  assert.deepEqual(listKindsAndBars({ errors: { 9: { type: 'late' }, 10: F_NATURAL } }), [['wrongNote', 3]]);
});

test('finds the bar of an extra note', () => {
  const noteMarks = [...buildScoredAttempt().noteMarks, { type: 'extra', attemptTimeSec: 11.5, playedMidi: 70 }];

  assert.deepEqual(listKindsAndBars({ noteMarks }), [['extra', 3]]);
});

test('reports an unfinished attempt once, and not as missed notes', () => {
  const errors = Object.fromEntries(Array.from({ length: 12 }, (unused, index) => [20 + index, MISSED]));

  assert.deepEqual(listKindsAndBars({ errors }), [['stopped', 6]]);
});

test('finds the bar from which the student sped up', () => {
  const getAttemptTime = (timeSec) => (timeSec < 16 ? timeSec : 16 + 0.8 * (timeSec - 16));

  assert.deepEqual(listKindsAndBars({ getAttemptTime }), [['spedUp', 5]]);
});

test('finds the bar from which the student slowed down', () => {
  const getAttemptTime = (timeSec) => (timeSec < 8 ? timeSec : 8 + 1.25 * (timeSec - 8));

  assert.deepEqual(listKindsAndBars({ getAttemptTime }), [['slowedDown', 3]]);
});

test('reports a pause, and not as a change of tempo', () => {
  assert.deepEqual(listKindsAndBars({ getAttemptTime: (timeSec) => (timeSec < 12 ? timeSec : timeSec + 3) }), [
    ['paused', 4],
  ]);
});

test('suggests the metronome for a steady attempt below the slider', () => {
  const [{ kind, drill }] = listTips({ playedTempoPct: 50, getAttemptTime: (timeSec) => 2 * timeSec });

  assert.equal(kind, 'tooSlow');
  assert.deepEqual(drill, { barRange: null, timeRange: null, tempoPct: 100, hasMetronome: true });
});

test('gives the time and direction of a wrong note on a piano roll', () => {
  const [{ kind, startSec, playedName }] = listTips({ errors: { 10: F_NATURAL } }, PIANO_ROLL);

  assert.deepEqual([kind, startSec, playedName], ['tooLow', 10, null]);
});
