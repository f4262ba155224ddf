import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyzeReference } from '../src/index.js';
import { selectPassage } from '../src/reference/selectPassage.js';
import { BAR_SEC, delayNotes, editNote, listErrors, MELODY, scorePerformance } from './support/performances.js';

const SECOND_BAR = delayNotes(MELODY.slice(4, 8), -BAR_SEC);
const barRange = { startBar: 2, endBar: 2 };
const listMarks = ({ noteMarks }) => noteMarks.map((mark) => `${mark.type} ${mark.noteIndex}`);

/** Selects from a piece with one note in each of `performedBars`. */
async function selectNoteIndexes(performedBars, startBar, endBar) {
  const notes = performedBars.map((bar, index) => ({ midi: 60, startSec: index, durationSec: 1, bar }));
  const reference = await analyzeReference({ notes, instrument: 'piano' });
  return selectPassage(reference, { barRange: { startBar, endBar } }).map((note) => note.noteIndex);
}

for (const instrument of ['piano', 'violin']) {
  test(`scores one ${instrument} bar alone`, async () => {
    const result = await scorePerformance(SECOND_BAR, { instrument, barRange, timeRange: null });

    assert.deepEqual(listMarks(result), ['correct 4', 'correct 5', 'correct 6', 'correct 7']);
  });

  test(`marks a wrong note in one ${instrument} bar`, async () => {
    const result = await scorePerformance(editNote(SECOND_BAR, 3, { midi: 68 }), { instrument, barRange });

    assert.deepEqual(listErrors(result), ['wrongPitch 7']);
  });
}

test('does not charge for playing on past the end of the passage', async () => {
  assert.deepEqual(listErrors(await scorePerformance(MELODY.slice(4, 10), { barRange })), []);
});

test('scores the notes that start in a time range, excluding its end', async () => {
  const result = await scorePerformance(SECOND_BAR, { barRange: null, timeRange: { startSec: 2.5, endSec: 4.5 } });

  assert.deepEqual(listMarks(result), ['correct 4', 'correct 5', 'correct 6', 'correct 7']);
});

test('rejects a passage without notes with no-match', async () => {
  await assert.rejects(scorePerformance(SECOND_BAR, { barRange: { startBar: 9, endBar: 9 } }), { code: 'no-match' });
});

test('selects the first occurrence of repeated bars', async () => {
  assert.deepEqual(await selectNoteIndexes([1, 2, 1, 2, 3], 1, 2), [0, 1]);
});

test('selects the shortest stretch across a repeat sign', async () => {
  assert.deepEqual(await selectNoteIndexes([1, 2, 1, 2, 3], 2, 3), [3, 4]);
});

test('selects a pickup as bar 0', async () => {
  assert.deepEqual(await selectNoteIndexes([0, 1, 2], 0, 1), [0, 1]);
});

test('selects a range that starts on a bar of rests', async () => {
  assert.deepEqual(await selectNoteIndexes([1, 3, 4, 5], 2, 4), [1, 2]);
});
