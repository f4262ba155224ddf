import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { calculateTotalScore } from '@etudio/domain';
import { createNotes, MELODY, scorePerformance, scoreSamples } from './support/performances.js';
import { addClicks, addNoise, synthesizeNotes, synthesizeSilence, synthesizeSpeech } from './support/synthesize.js';

const BEAT_TIMES = MELODY.map((note) => note.startSec);
const NON_MUSIC = {
  silence: synthesizeSilence(5),
  noise: addNoise(synthesizeSilence(5), 0.2),
  'mains hum': synthesizeNotes([{ midi: 43.35, startSec: 0, durationSec: 5 }], {}),
  speech: synthesizeSpeech(),
  'a metronome alone': addClicks(addNoise(synthesizeSilence(9), 0.001), BEAT_TIMES, 1000),
};
const OTHER_PIECE = createNotes([60, 60, 67, 67, 69, 69, 67, [], 65, 65, 64, 64, 62, 62, 60]);

for (const instrument of ['piano', 'voice']) {
  describe(`refusals for ${instrument}`, () => {
    for (const [name, samples] of Object.entries(NON_MUSIC)) {
      test(`rejects ${name} with no-signal`, async () => {
        await assert.rejects(scoreSamples(samples, { instrument }), { name: 'ScoringError', code: 'no-signal' });
      });
    }

    test('rejects another piece with no-match', async () => {
      await assert.rejects(scorePerformance(OTHER_PIECE, { instrument }), { code: 'no-match' });
    });

    test('gives a low score to the right piece with six wrong and three late notes of 16', async () => {
      const playedNotes = MELODY.map((note, index) => ({
        midi: [1, 4, 6, 9, 10, 13].includes(index) ? note.midi - 1 : note.midi,
        startSec: [2, 7, 12].includes(index) ? note.startSec + 0.18 : note.startSec,
        durationSec: 0.28,
      }));

      const total = calculateTotalScore(await scorePerformance(playedNotes, { instrument }));

      assert.ok(total >= 30 && total <= 72, `total is ${total}`);
    });
  });
}

test('rejects a tempoPct of 0', async () => {
  await assert.rejects(scorePerformance(MELODY, { tempoPct: 0 }), /tempoPct must be a positive number, received 0/);
});
