import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { calculateTotalScore } from '@etudio/domain';
import { BAR_SEC, delayNotes, listErrors, MELODY, scorePerformance } from './support/performances.js';

const PAUSED = [...MELODY.slice(0, 8), ...delayNotes(MELODY.slice(8), 3)];
const BAR_REPEATED = [...MELODY.slice(0, 8), ...delayNotes(MELODY.slice(4), BAR_SEC + 0.7)];
const BAR_SKIPPED = [...MELODY.slice(0, 4), ...delayNotes(MELODY.slice(8), -BAR_SEC)];

for (const instrument of ['piano', 'flute']) {
  describe(`stumbles on the ${instrument}`, () => {
    test('marks only the note after a pause', async () => {
      assert.deepEqual(listErrors(await scorePerformance(PAUSED, { instrument })), ['late 8']);
    });

    test('charges a pause to rhythm alone', async () => {
      const { pitch, rhythm, tempo } = await scorePerformance(PAUSED, { instrument });

      assert.deepEqual([pitch, tempo], [100, 100]);
      assert.ok(rhythm >= 70 && rhythm <= 95, `rhythm is ${rhythm}`);
    });

    test('marks only the first note of a repeated bar', async () => {
      assert.deepEqual(listErrors(await scorePerformance(BAR_REPEATED, { instrument })), ['late 4']);
    });

    test('marks only the notes of a skipped bar', async () => {
      const result = await scorePerformance(BAR_SKIPPED, { instrument });

      assert.deepEqual(listErrors(result), ['missed 4', 'missed 5', 'missed 6', 'missed 7']);
    });

    test('gives a total of at most 55 for stopping halfway', async () => {
      const total = calculateTotalScore(await scorePerformance(MELODY.slice(0, 8), { instrument }));

      assert.ok(total <= 55, `total is ${total}`);
    });
  });
}
