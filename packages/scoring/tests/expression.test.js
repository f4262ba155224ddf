import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  BEAT_SEC,
  CHORDS,
  listErrors,
  MELODY,
  scorePerformance,
  scoreSamples,
  transposeNotes,
} from './support/performances.js';
import { addClicks, synthesizeNotes } from './support/synthesize.js';

const editAllNotes = (notes, changes) => notes.map((note) => ({ ...note, ...changes }));

async function assertNoErrors(playedNotes, options) {
  assert.deepEqual(listErrors(await scorePerformance(playedNotes, options)), []);
}

test("accepts a violinist's vibrato of 40 cents", () => assertNoErrors(editAllNotes(MELODY, { vibrato: 0.4 })));

test("accepts a singer's vibrato of a semitone", async () => {
  await assertNoErrors(editAllNotes(MELODY, { vibrato: 1 }), { instrument: 'voice' });
});

test('accepts slurred notes', async () => {
  await assertNoErrors(editAllNotes(MELODY, { durationSec: BEAT_SEC }), { instrument: 'clarinet' });
});

test('accepts the sustain pedal', async () => {
  await assertNoErrors(editAllNotes(CHORDS, { durationSec: 2 }), { instrument: 'piano', notes: CHORDS });
});

test('accepts strummed chords', async () => {
  const playedNotes = CHORDS.map((note, index) => ({ ...note, startSec: note.startSec + 0.025 * (index % 3) }));

  await assertNoErrors(playedNotes, { instrument: 'guitar', notes: CHORDS });
});

test("accepts a singer's scoop from two semitones below", async () => {
  await assertNoErrors(editAllNotes(MELODY, { scoop: 2 }), { instrument: 'voice' });
});

test('accepts a singer an octave lower', () => assertNoErrors(transposeNotes(MELODY, -12), { instrument: 'voice' }));

test('accepts a singer an octave higher', async () => {
  await assertNoErrors(MELODY, { instrument: 'voice', notes: transposeNotes(MELODY, -12) });
});

test('accepts a singer who starts 70 cents flat', async () => {
  await assertNoErrors(transposeNotes(MELODY, -0.7), { instrument: 'voice' });
});

test('accepts a singer who sinks by a semitone over the piece', async () => {
  const playedNotes = MELODY.map((note, index) => ({ ...note, midi: note.midi - index / 15 }));

  await assertNoErrors(playedNotes, { instrument: 'voice' });
});

for (const instrument of ['piano', 'flute']) {
  test(`does not take a metronome click at the written pitch for an omitted ${instrument} note`, async () => {
    const notes = transposeNotes(MELODY, 12);
    const beatTimes = notes.map((note) => note.startSec);
    const samples = addClicks(synthesizeNotes(notes.toSpliced(7, 1), { instrument }), beatTimes, 880);

    assert.deepEqual(listErrors(await scoreSamples(samples, { instrument, notes })), ['missed 7']);
  });
}
