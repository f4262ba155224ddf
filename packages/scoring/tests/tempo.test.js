import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeTempo, delayNotes, listErrors, MELODY, scorePerformance } from './support/performances.js';

for (const tempoPct of [40, 70, 120]) {
  test(`gives 100 for tempo at a requested ${tempoPct}%`, async () => {
    const { tempo, playedTempoPct } = await scorePerformance(changeTempo(MELODY, tempoPct), { tempoPct });

    assert.deepEqual([tempo, Math.round(playedTempoPct)], [100, tempoPct]);
  });
}

test('charges a steady performance at half the requested tempo to tempo alone', async () => {
  const { pitch, rhythm, tempo } = await scorePerformance(changeTempo(MELODY, 50), { tempoPct: 100 });

  assert.deepEqual([pitch, rhythm, tempo], [100, 100, 0]);
});

test('charges uneven notes at the requested tempo to rhythm alone', async () => {
  const playedNotes = MELODY.map((note, index) => ({
    ...note,
    startSec: note.startSec + 0.17 * (index % 2),
    durationSec: 0.28,
  }));

  const { pitch, rhythm, tempo } = await scorePerformance(playedNotes);

  assert.deepEqual([pitch, tempo], [100, 100]);
  assert.ok(rhythm <= 70, `rhythm is ${rhythm}`);
});

test('charges gradual rushing to tempo', async () => {
  const playedNotes = MELODY.map((note, index) => ({
    ...note,
    startSec: note.startSec - 0.006 * index ** 2,
    durationSec: 0.28,
  }));

  const { rhythm, tempo } = await scorePerformance(playedNotes);

  assert.ok(tempo <= 75 && rhythm >= 90, `tempo is ${tempo} and rhythm is ${rhythm}`);
});

test('marks the note after an ignored rest as early', async () => {
  const notes = [...MELODY.slice(0, 8), ...delayNotes(MELODY.slice(8), 0.5)];

  assert.deepEqual(listErrors(await scorePerformance(MELODY, { notes })), ['early 8']);
});
