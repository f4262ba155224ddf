import assert from 'node:assert/strict';
import test from 'node:test';
import { calculateTotalScore } from '@etudio/domain';
import { analyzeReference, scoreAttempt } from '@etudio/scoring';
import { listCatalogIds, readCatalogEntry } from '../src/index.js';

for (const id of listCatalogIds()) {
  test(`scores the reference audio of ${id} at least 95 against its notation`, async () => {
    const { audioPath, notation, instrument } = readCatalogEntry(id);
    const reference = await analyzeReference({ audioPath, notes: notation.notes, instrument });

    const total = calculateTotalScore(await scoreAttempt({ audioPath, reference, tempoPct: 100 }));

    assert.ok(total >= 95, `total is ${total}`);
  });
}
