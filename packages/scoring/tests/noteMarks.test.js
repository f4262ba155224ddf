import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { CHORDS, createNotes, editNote, listErrors, MELODY, scorePerformance } from './support/performances.js';

for (const instrument of ['piano', 'violin', 'voice']) {
  describe(`marks for ${instrument}`, () => {
    const findErrors = async (playedNotes) => listErrors(await scorePerformance(playedNotes, { instrument }));

    test('gives a faultless performance 100 in every score', async () => {
      const { pitch, rhythm, tempo } = await scorePerformance(MELODY, { instrument });

      assert.deepEqual([pitch, rhythm, tempo], [100, 100, 100]);
    });

    test('marks a note played a semitone flat', async () => {
      assert.deepEqual(await findErrors(editNote(MELODY, 4, { midi: 70 })), ['wrongPitch 4']);
    });

    test('marks an omitted note', async () => {
      assert.deepEqual(await findErrors(MELODY.toSpliced(7, 1)), ['missed 7']);
    });

    test('marks an inserted note', async () => {
      const playedNotes = [
        ...editNote(MELODY, 3, { durationSec: 0.22 }),
        { midi: 64, startSec: 2.25, durationSec: 0.22 },
      ];

      assert.deepEqual(await findErrors(playedNotes), ['extra']);
    });

    test('marks a note played 200 ms late', async () => {
      assert.deepEqual(await findErrors(editNote(MELODY, 8, { startSec: 4.7, durationSec: 0.25 })), ['late 8']);
    });

    test('marks a note played 200 ms early', async () => {
      const playedNotes = editNote(editNote(MELODY, 7, { durationSec: 0.25 }), 8, { startSec: 4.3 });

      assert.deepEqual(await findErrors(playedNotes), ['early 8']);
    });

    test('gives four repeated notes four marks at their own onsets', async () => {
      const notes = createNotes([67, 67, 67, 67]);

      const { noteMarks } = await scorePerformance(notes, { instrument, notes });

      assert.deepEqual(
        noteMarks.map((mark) => `${mark.type} ${mark.attemptTimeSec.toFixed(1)}`),
        ['correct 0.5', 'correct 1.0', 'correct 1.5', 'correct 2.0'],
      );
    });
  });
}

for (const instrument of ['piano', 'flute']) {
  test(`marks a repeated ${instrument} note that is held over instead of played`, async () => {
    const notes = createNotes([62, 64, 67, 67, 69, 71]);
    const playedNotes = editNote(notes, 2, { durationSec: 0.95 }).toSpliced(3, 1);

    assert.deepEqual(listErrors(await scorePerformance(playedNotes, { instrument, notes })), ['missed 3']);
  });
}

describe('marks in chords', () => {
  const findErrors = async (playedNotes) =>
    listErrors(await scorePerformance(playedNotes, { instrument: 'piano', notes: CHORDS }));

  test('marks only the wrong note of a chord', async () => {
    assert.deepEqual(await findErrors(editNote(CHORDS, 10, { midi: 63 })), ['wrongPitch 10']);
  });

  test('marks only the omitted note of a chord', async () => {
    assert.deepEqual(await findErrors(CHORDS.toSpliced(13, 1)), ['missed 13']);
  });

  test('marks the omitted note of a violin double stop', async () => {
    const notes = createNotes([62, 64, 66, 67, 69, 62].map((midi) => [midi, midi + 9]));

    assert.deepEqual(listErrors(await scorePerformance(notes.toSpliced(5, 1), { notes })), ['missed 5']);
  });
});

describe('mark fields', () => {
  test('reports the written and the played pitch of a note in the wrong octave', async () => {
    const { noteMarks } = await scorePerformance(editNote(MELODY, 4, { midi: 83 }), { instrument: 'flute' });

    assert.deepEqual([noteMarks[4].type, noteMarks[4].midi, noteMarks[4].playedMidi], ['wrongPitch', 71, 83]);
  });

  test('reports the cents of a violin note played 30 cents sharp', async () => {
    const { noteMarks } = await scorePerformance(editNote(MELODY, 4, { midi: 71.3 }));

    assert.ok(Math.abs(noteMarks[4].cents - 30) <= 4, `cents is ${noteMarks[4].cents}`);
  });

  test('reports no cents for a piano', async () => {
    const { noteMarks } = await scorePerformance(MELODY, { instrument: 'piano' });

    assert.deepEqual(
      noteMarks.filter((mark) => 'cents' in mark),
      [],
    );
  });

  test('indexes marks by the given notes when those are not in time order', async () => {
    const result = await scorePerformance(MELODY.toSpliced(2, 1), { notes: MELODY.toReversed() });

    assert.deepEqual(listErrors(result), ['missed 13']);
  });
});
