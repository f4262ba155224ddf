import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findTroubleSpots } from './troubleSpots.js';

// Bars 1 and 2, then bar 1 again.
const ENGRAVING = {
  kind: 'engraving',
  notes: [1, 2, 1].map((bar, index) => ({ bar, startSec: 2 * index })),
  timeline: [1, 2, 1].map((bar, index) => ({ bar, startSec: 2 * index, endSec: 2 * index + 2 })),
};

function buildAttempts(...markTypesByAttempt) {
  return markTypesByAttempt.map((types, id) => ({
    id,
    noteMarks: types.map((type, noteIndex) => ({ type, noteIndex })),
  }));
}

function listErrorRates(attempts) {
  return findTroubleSpots(attempts, ENGRAVING).map(({ bar, errorRate }) => [bar, errorRate]);
}

test('ranks bars by the share of attempts with an error', () => {
  const attempts = buildAttempts(['late', 'wrongPitch'], ['correct', 'missed']);

  assert.deepEqual(listErrorRates(attempts), [
    [2, 1],
    [1, 0.5],
  ]);
});

test('finds nothing in clean attempts', () => {
  assert.deepEqual(listErrorRates(buildAttempts(['correct', 'correct', 'correct'])), []);
});

test('counts both passes of a repeated bar as one bar', () => {
  assert.deepEqual(listErrorRates(buildAttempts(['missed', 'correct', 'missed'])), [[1, 1]]);
});

test('leaves a passage out of the rate of bars that it did not cover', () => {
  assert.deepEqual(listErrorRates(buildAttempts(['correct', 'missed'], ['correct'])), [[2, 1]]);
});

test('uses time sections for content without bars', () => {
  const pianoRoll = { kind: 'pianoRoll', notes: [{ startSec: 1 }, { startSec: 9 }] };

  const [spot] = findTroubleSpots(buildAttempts(['correct', 'early']), pianoRoll);

  assert.deepEqual([spot.startSec, spot.endSec], [8, 12]);
});
