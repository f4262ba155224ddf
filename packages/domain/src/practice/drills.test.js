import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planDrill } from './drills.js';
import { buildScoredAttempt, buildTimeline, ENGRAVING, PIANO_ROLL } from './practiceFixtures.js';

const ATTEMPT = buildScoredAttempt({ tempoPct: 80 });

test('drills the bar and the next one 20% slower', () => {
  assert.deepEqual(planDrill(ATTEMPT, ENGRAVING, 10), {
    barRange: { startBar: 3, endBar: 4 },
    timeRange: null,
    tempoPct: 60,
  });
});

test('drills no slower than the slider allows', () => {
  assert.equal(planDrill({ ...ATTEMPT, tempoPct: 50 }, ENGRAVING, 10).tempoPct, 40);
});

test('pairs a bar before a repeat sign with the bar before it', () => {
  const notation = { timeline: buildTimeline([1, 2, 3, 1, 2, 4]) };

  assert.deepEqual(planDrill(ATTEMPT, notation, 10).barRange, { startBar: 2, endBar: 3 });
});

test('stays within the bars of the attempt', () => {
  const attempt = { ...ATTEMPT, barRange: { startBar: 1, endBar: 3 } };

  assert.deepEqual(planDrill(attempt, ENGRAVING, 10).barRange, { startBar: 2, endBar: 3 });
});

test('drills the seconds around a moment on a piano roll', () => {
  assert.deepEqual(planDrill(ATTEMPT, PIANO_ROLL, 30.5).timeRange, { startSec: 28, endSec: 32 });
});
