import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  extendBarRange,
  findPassageTimeRange,
  hasNotesInPassage,
  normalizeBarRange,
  normalizeTimeRange,
} from './passage.js';
import { buildTimeline, PIANO_ROLL } from './practiceFixtures.js';

const TIMELINE_WITH_ENDINGS = buildTimeline([1, 2, 3, 1, 2, 4]);

test('finds a repeated passage where it is first played', () => {
  assert.deepEqual(findPassageTimeRange(TIMELINE_WITH_ENDINGS, { startBar: 1, endBar: 2 }), { startSec: 0, endSec: 8 });
});

test('reaches a second ending without playing the first', () => {
  assert.deepEqual(findPassageTimeRange(TIMELINE_WITH_ENDINGS, { startBar: 2, endBar: 4 }), {
    startSec: 16,
    endSec: 24,
  });
});

test('includes both halves of a split bar', () => {
  assert.deepEqual(findPassageTimeRange(buildTimeline([1, 2, 2, 3]), { startBar: 2, endBar: 2 }), {
    startSec: 4,
    endSec: 12,
  });
});

test('finds no time range for bars that the piece lacks', () => {
  assert.equal(findPassageTimeRange(TIMELINE_WITH_ENDINGS, { startBar: 7, endBar: 8 }), null);
});

test('treats a range of all bars as the whole piece', () => {
  assert.equal(normalizeBarRange({ startBar: 0, endBar: 8 }, { firstBar: 0, lastBar: 8 }), null);
});

test('treats a time range past the end of the reference as the whole piece', () => {
  assert.equal(normalizeTimeRange({ startSec: 0, endSec: 31 }, 30.4), null);
});

test('selects one bar at the first tap', () => {
  assert.deepEqual(extendBarRange({ startBar: 1, endBar: 4 }, 6), { startBar: 6, endBar: 6 });
});

test('extends the range at the second tap, also to an earlier bar', () => {
  assert.deepEqual(extendBarRange({ startBar: 6, endBar: 6 }, 3), { startBar: 3, endBar: 6 });
});

test('detects a passage in which no note starts', () => {
  assert.equal(hasNotesInPassage({ timeRange: { startSec: 32, endSec: 34 } }, PIANO_ROLL), false);
});
