import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spellNote } from './noteSpelling.js';

const OCTAVES_BY_KEY = [
  ['C major', 0, 'C C♯ D E♭ E F F♯ G G♯ A B♭ B'],
  ['A major', 3, 'C C♯ D D♯ E F F♯ G G♯ A A♯ B'],
  ['F♯ major', 6, 'C C♯ D D♯ E E♯ F♯ G G♯ A A♯ B'],
  ['D minor', -1, 'C C♯ D E♭ E F F♯ G A♭ A B♭ B'],
  ['E♭ major', -3, 'C D♭ D E♭ E F G♭ G A♭ A B♭ B'],
  ['C♭ major', -7, 'C D♭ D E♭ F♭ F G♭ G A♭ A B♭ C♭'],
];

for (const [keyName, keyFifths, expectedNames] of OCTAVES_BY_KEY) {
  test(`spells the twelve notes in ${keyName}`, () => {
    const names = Array.from({ length: 12 }, (unused, index) => spellNote(60 + index, keyFifths));

    assert.equal(names.join(' '), expectedNames);
  });
}
