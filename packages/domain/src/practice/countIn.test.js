import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findBeatNumber, findNextBeatIndex, findPickupSec, planCountIn, scaleBpm } from './countIn.js';

const WALTZ = { bpm: 120, beatsPerBar: 3 };
const TIMELINE_WITH_PICKUP = [{ bar: 0, startSec: 0, endSec: 0.5 }];

test('scales the bpm to a whole number', () => {
  assert.equal(scaleBpm(92, 70), 64);
});

test('counts one bar in the meter of the piece at the chosen tempo', () => {
  assert.deepEqual(planCountIn(WALTZ, { tempoPct: 50 }), { beatSec: 1, beatsPerBar: 3, durationSec: 3 });
});

test('counts on to a pickup, so that bar 1 starts on a downbeat', () => {
  assert.equal(planCountIn(WALTZ, { tempoPct: 50, pickupSec: 0.501 }).durationSec, 5);
});

test('counts four beats for a recording without a tempo', () => {
  assert.equal(planCountIn({ bpm: null, beatsPerBar: null }, { tempoPct: 100 }).beatsPerBar, 4);
});

test('finds the pickup of a whole piece', () => {
  assert.equal(findPickupSec(TIMELINE_WITH_PICKUP, null), 0.5);
});

test('finds no pickup in a passage that starts after it', () => {
  assert.equal(findPickupSec(TIMELINE_WITH_PICKUP, { startBar: 1, endBar: 2 }), 0);
});

test('numbers the beats again in each bar', () => {
  assert.equal(findBeatNumber({ beatSec: 1, beatsPerBar: 3 }, 4.2), 2);
});

test('clicks the next beat after a timer that was a little late', () => {
  assert.equal(findNextBeatIndex({ beatIndex: 4, beatSec: 0.5, elapsedSec: 2.03 }), 5);
});

test('skips the beats that passed during a stall', () => {
  assert.equal(findNextBeatIndex({ beatIndex: 4, beatSec: 0.5, elapsedSec: 4.1 }), 9);
});
