import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import toneMidi from '@tonejs/midi';
import { analyzeReference, scoreAttempt } from '../src/index.js';
import { writeTemporaryFile, writeWavFile } from './support/audioFiles.js';
import { changeTempo, CHORDS, editNote, listErrors, MELODY, writePerformance } from './support/performances.js';
import { addNoise, synthesizeSilence, synthesizeSpeech } from './support/synthesize.js';

const listPitches = (notes) => notes.map((note) => note.midi);
const analyzeRecording = (notes, instrument) =>
  analyzeReference({ audioPath: writePerformance(notes, instrument), instrument });

for (const instrument of ['piano', 'violin', 'other', 'harp']) {
  describe(`a recorded reference for instrument '${instrument}'`, () => {
    test('holds the transcribed melody', async () => {
      assert.deepEqual(listPitches((await analyzeRecording(MELODY, instrument)).notes), listPitches(MELODY));
    });

    test('finds a wrong note after a JSON round trip', async () => {
      const reference = JSON.parse(JSON.stringify(await analyzeRecording(MELODY, instrument)));
      const audioPath = writePerformance(editNote(MELODY, 4, { midi: 70 }), instrument);

      assert.deepEqual(listErrors(await scoreAttempt({ audioPath, reference, tempoPct: 100 })), ['wrongPitch 4']);
    });
  });
}

test('transcribes every note of piano chords', async () => {
  assert.deepEqual(listPitches((await analyzeRecording(CHORDS, 'piano')).notes), listPitches(CHORDS));
});

test('transcribes the full duration of a note with vibrato', async () => {
  const { notes } = await analyzeRecording([{ midi: 69, startSec: 0.5, durationSec: 2, vibrato: 0.4 }], 'violin');

  assert.deepEqual(
    notes.map((note) => Math.round(note.durationSec)),
    [2],
  );
});

test('estimates the bpm of a recording', async () => {
  assert.equal((await analyzeRecording(changeTempo(MELODY, 75), 'piano')).bpm, 90);
});

test('gives a null bpm for two notes', async () => {
  assert.equal((await analyzeRecording(MELODY.slice(0, 2), 'piano')).bpm, null);
});

for (const [name, samples] of Object.entries({
  silence: synthesizeSilence(3),
  noise: addNoise(synthesizeSilence(3), 0.2),
  speech: synthesizeSpeech(),
})) {
  test(`rejects a reference of ${name} with no-signal`, async () => {
    await assert.rejects(analyzeReference({ audioPath: writeWavFile(samples), instrument: 'piano' }), {
      code: 'no-signal',
    });
  });
}

test('reads the notes of a MIDI file', async () => {
  const file = new toneMidi.Midi();
  file.addTrack().addNote({ midi: 64, time: 2.5, duration: 0.5 });

  const { notes } = await analyzeReference({ midiPath: writeTemporaryFile(file.toArray()), instrument: 'piano' });

  assert.deepEqual(notes, [{ midi: 64, startSec: 2.5, durationSec: 0.5, bar: 2 }]);
});

test('scores against a stored version 1 reference', async () => {
  const reference = { version: 1, durationSec: 8.45, profile: { minPitch: 55, maxPitch: 103 }, notes: MELODY };

  const { pitch } = await scoreAttempt({ audioPath: writePerformance(MELODY, 'violin'), reference, tempoPct: 100 });

  assert.equal(pitch, 100);
});

test('rejects a reference from a later release', async () => {
  const options = { audioPath: writePerformance(MELODY, 'violin'), reference: { version: 99 }, tempoPct: 100 };

  await assert.rejects(scoreAttempt(options), /reference.version must be at most 1, received 99/);
});
