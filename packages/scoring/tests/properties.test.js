import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cumsum, range } from 'd3-array';
import fc from 'fast-check';
import { createResampler } from '../src/decode/resampler.js';
import { createMarks } from '../src/score/createMarks.js';
import { writeTemporaryFile } from './support/audioFiles.js';
import { changeTempo, createNotes, listErrors, scoreFile, scorePerformance } from './support/performances.js';

const OPTIONS = { seed: 20270109, numRuns: 12 };
const instruments = fc.constantFrom('piano', 'guitar', 'viola', 'clarinet', 'voice', 'other');
const melodies = fc
  .array(fc.constantFrom(-4, -3, -2, -1, 1, 2, 3, 4), { minLength: 6, maxLength: 8 })
  .map((steps) => createNotes([...cumsum([66, ...steps])]));

test('any melody played as written at any requested tempo has no error', async () => {
  const property = fc.asyncProperty(
    melodies,
    instruments,
    fc.integer({ min: 40, max: 120 }),
    async (notes, instrument, tempoPct) => {
      assert.deepEqual(
        listErrors(await scorePerformance(changeTempo(notes, tempoPct), { notes, instrument, tempoPct })),
        [],
      );
    },
  );

  await fc.assert(property, OPTIONS);
});

test('omitting any one note marks that note alone', async () => {
  const property = fc.asyncProperty(melodies, instruments, fc.nat(6), async (notes, instrument, index) => {
    assert.deepEqual(listErrors(await scorePerformance(notes.toSpliced(index, 1), { notes, instrument })), [
      `missed ${index}`,
    ]);
  });

  await fc.assert(property, OPTIONS);
});

test('any result survives JSON unchanged, so it has no undefined or non-finite value', async () => {
  const property = fc.asyncProperty(melodies, instruments, fc.nat(6), async (notes, instrument, index) => {
    const playedNotes = notes.with(index, { midi: 77, startSec: 1.75, durationSec: 0.2 });
    const result = await scorePerformance(playedNotes, { notes, instrument });
    assert.deepEqual(JSON.parse(JSON.stringify(result)), result);
  });

  await fc.assert(property, OPTIONS);
});

test('random bytes are refused with an error code, also after the signature of an audio format', async () => {
  const signatures = fc.constantFrom('', 'RIFF\0\0\0\0WAVE', 'fLaC', 'OggS', 'ID3', '\0\0\0\x18ftypM4A ');
  const property = fc.asyncProperty(
    signatures,
    fc.uint8Array({ maxLength: 2000, size: 'max' }),
    async (signature, bytes) => {
      const audioPath = writeTemporaryFile(Buffer.concat([Buffer.from(signature), bytes]));
      await assert.rejects(scoreFile(audioPath), { code: /^(invalid-audio|no-signal)$/ });
    },
  );

  await fc.assert(property, { ...OPTIONS, numRuns: 60 });
});

test('resampling does not depend on where the input is split', () => {
  const input = Float32Array.from(range(2000), (index) => Math.sin(index / 20));
  const property = fc.property(fc.constantFrom(8000, 22050, 44100, 48000), fc.nat(2000), (inputRate, splitIndex) => {
    const whole = createResampler(inputRate, 12000)(input);
    const resampleChunk = createResampler(inputRate, 12000);
    const joined = [...resampleChunk(input.subarray(0, splitIndex)), ...resampleChunk(input.subarray(splitIndex))];
    assert.ok(whole.subarray(0, -1).every((sample, index) => Math.abs(sample - joined[index]) < 0.001));
  });

  fc.assert(property, { ...OPTIONS, numRuns: 50 });
});

test('the marks of 10 minutes at 20 notes a second stay under 900 KB and keep every error', () => {
  const verdicts = range(12000).map((noteIndex) => ({
    type: noteIndex % 10 === 0 ? 'late' : 'correct',
    expected: { noteIndex, midi: 100, pitch: 100, startSec: noteIndex / 20.001 },
    played: { pitch: 100 },
    startSec: noteIndex / 19.999,
  }));

  const marks = createMarks(verdicts, { hasFixedPitch: true });

  assert.ok(JSON.stringify(marks).length < 900_000);
  assert.equal(marks.filter((mark) => mark.type === 'late').length, 1200);
});
