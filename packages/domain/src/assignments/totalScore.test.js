import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateTotalScore } from './totalScore.js';

test('weights pitch and rhythm twice as much as tempo, and rounds', () => {
  assert.equal(calculateTotalScore({ pitch: 91, rhythm: 73, tempo: 50 }), 76);
});

test("prefers the engine's own total", () => {
  assert.equal(calculateTotalScore({ pitch: 90, rhythm: 90, tempo: 90, total: 0 }), 0);
});
