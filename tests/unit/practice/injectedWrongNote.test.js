import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCatalogEntry } from '@etudio/catalog';
import { writePerformanceFile } from '@etudio/dev/fixtures/performanceAudio.js';
import { findPassageTimeRange, listCoachingTips } from '@etudio/domain';
import { analyzeReference, scoreAttempt } from '@etudio/scoring';

const TEMPO_PCT = 80;

async function scorePerformance(catalogId, { errors, barRange = null }) {
  const { audioPath, instrument, notation } = readCatalogEntry(catalogId);
  const reference = await analyzeReference({ audioPath, instrument, notes: notation.notes });
  const settings = { tempoPct: TEMPO_PCT, barRange };
  const performancePath = writePerformanceFile(catalogId, { ...settings, errors });
  const result = await scoreAttempt({ audioPath: performancePath, reference, ...settings });
  return { notation, attempt: { ...settings, ...result } };
}

/** Plays the note at `noteIndex` a semitone flat, and returns the bar and note names of each tip. */
async function listTipsForWrongNote(catalogId, noteIndex) {
  const { attempt, notation } = await scorePerformance(catalogId, { errors: { wrong: [noteIndex] } });
  return listCoachingTips(attempt, notation).map(({ bar, playedName, noteName }) => ({ bar, playedName, noteName }));
}

test('names the bar and both notes for a violin', async () => {
  assert.deepEqual(await listTipsForWrongNote('ode-to-joy-violin', 11), [{ bar: 3, playedName: 'F', noteName: 'F♯' }]);
});

test('names the notes in written pitch for a B-flat clarinet', async () => {
  assert.deepEqual(await listTipsForWrongNote('ode-to-joy-clarinet', 6), [{ bar: 2, playedName: 'E♭', noteName: 'E' }]);
});

test('gives the written bar for the second pass of a repeat after a pickup', async () => {
  assert.deepEqual(await listTipsForWrongNote('oh-susanna-clarinet', 36), [
    { bar: 2, playedName: 'F♯', noteName: 'G' },
  ]);
});

test('gives bar 0 for a wrong note in the pickup', async () => {
  assert.deepEqual(await listTipsForWrongNote('oh-susanna-clarinet', 0), [{ bar: 0, playedName: 'B', noteName: 'C' }]);
});

test('gives a clean performance no tip', async () => {
  const { attempt, notation } = await scorePerformance('oh-susanna-violin', {});

  assert.deepEqual(listCoachingTips(attempt, notation), []);
});

test('loops the same notes that the engine scores in a passage with a second ending', async () => {
  const barRange = { startBar: 6, endBar: 9 };
  const { attempt, notation } = await scorePerformance('oh-susanna-violin', { barRange });

  const { startSec, endSec } = findPassageTimeRange(notation.timeline, barRange);
  const loopedNotes = notation.notes.filter((note) => note.startSec >= startSec && note.startSec < endSec);
  assert.deepEqual(
    attempt.noteMarks.map(({ noteIndex }) => notation.notes[noteIndex]),
    loopedNotes,
  );
});
