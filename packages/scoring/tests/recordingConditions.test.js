import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { calculateTotalScore } from '@etudio/domain';
import { clampValue } from '../src/numeric.js';
import { convertAudioFile, writeWavFile } from './support/audioFiles.js';
import { delayNotes, editNote, MELODY, scoreFile, transposeNotes, writePerformance } from './support/performances.js';
import { addClicks, addNoise, synthesizeNotes } from './support/synthesize.js';

const NOTES = transposeNotes(MELODY, -19);
const PLAYED_NOTES = editNote(editNote(NOTES, 4, { midi: 51 }), 8, { startSec: 4.7, durationSec: 0.25 });
const COUNT_IN_TIMES = [0.5, 1, 1.5, 2];
const BEAT_TIMES = NOTES.map((note) => note.startSec);
const ENCODINGS = {
  'WAV at 8 kHz': '-ar 8000 -f wav',
  'stereo FLAC at 96 kHz': '-ar 96000 -ac 2 -f flac',
  'stereo with a silent left channel': '-af pan=stereo|c1=c0 -f wav',
  'AAC in M4A': '-ar 44100 -c:a aac -f ipod',
  MP3: '-ar 44100 -f mp3',
  'Opus in WebM without a duration': '-c:a libopus -live 1 -f webm',
};

for (const instrument of ['piano', 'cello']) {
  describe(`the total of a ${instrument} performance with two errors moves by at most 3`, () => {
    const samples = synthesizeNotes(PLAYED_NOTES, { instrument });
    const originalPath = writeWavFile(samples);
    const measureTotal = async (audioPath) =>
      calculateTotalScore(await scoreFile(audioPath, { instrument, notes: NOTES }));
    let originalTotal;

    before(async () => {
      originalTotal = await measureTotal(originalPath);
    });

    async function assertSameTotal(audioPath) {
      const total = await measureTotal(audioPath);
      assert.ok(Math.abs(total - originalTotal) <= 3, `total moved from ${originalTotal} to ${total}`);
    }

    test('when 30 dB quieter', () => assertSameTotal(writeWavFile(samples.map((sample) => sample / 32))));

    test('when clipped', () => assertSameTotal(writeWavFile(samples.map((sample) => clampValue(16 * sample, -1, 1)))));

    test('in a noisy room', () => assertSameTotal(writeWavFile(addNoise(samples, 0.02))));

    test('when delayed by 137 ms', () =>
      assertSameTotal(writePerformance(delayNotes(PLAYED_NOTES, 0.137), instrument)));

    test('after a wait of 30 seconds', () =>
      assertSameTotal(writePerformance(delayNotes(PLAYED_NOTES, 30), instrument)));

    test('when tuned to A = 442 Hz', async () => {
      await assertSameTotal(writePerformance(transposeNotes(PLAYED_NOTES, 12 * Math.log2(442 / 440)), instrument));
    });

    test('without its fundamentals', async () => {
      const harmonics = [0, 0.6, 0.4, 0.3, 0.2, 0.1, 0.05];

      await assertSameTotal(writeWavFile(synthesizeNotes(PLAYED_NOTES, { instrument, harmonics })));
    });

    test('after a count-in', async () => {
      const delayedSamples = synthesizeNotes(delayNotes(PLAYED_NOTES, 2), { instrument });

      await assertSameTotal(writeWavFile(addClicks(delayedSamples, COUNT_IN_TIMES, 1000)));
    });

    test('with a metronome', () => assertSameTotal(writeWavFile(addClicks(samples, BEAT_TIMES, 2000))));

    for (const [name, outputOptions] of Object.entries(ENCODINGS)) {
      test(`when saved as ${name}`, () => assertSameTotal(convertAudioFile(originalPath, outputOptions)));
    }
  });
}
