import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLibraryIndex, searchLibrary } from './librarySearch.js';

const PUBLISHER_PIECE = { source: 'publisher', ownerId: null, composer: null, instrument: 'piano', level: 1 };

const INDEX = buildLibraryIndex(
  [
    { title: 'Für Elise', composer: 'Ludwig van Beethoven', level: 3 },
    { title: 'Largo', composer: 'Antonín Dvořák', instrument: 'cello', level: 2 },
    { title: 'Twinkle, Twinkle' },
    { title: 'B♭ major scale' },
    { title: "Solveig's Søng", source: 'upload', ownerId: 'teacher-1', level: null, createdAt: 1 },
    { title: 'さくら変奏曲', source: 'upload', ownerId: 'teacher-2', level: null, createdAt: 2 },
  ].map((fields) => ({ ...PUBLISHER_PIECE, ...fields })),
  'teacher-1',
);

function findTitles(criteria) {
  return searchLibrary(INDEX, criteria).map(({ title }) => title);
}

test("lists teachers' content newest first, then publisher pieces by level and title", () => {
  const expected = ['さくら変奏曲', "Solveig's Søng", 'B♭ major scale', 'Twinkle, Twinkle', 'Largo', 'Für Elise'];

  assert.deepEqual(findTitles({}), expected);
});

for (const [text, expectedTitle] of [
  ['  FUR   elise ', 'Für Elise'],
  ['Fu\u0308r', 'Für Elise'],
  ['beeth elise', 'Für Elise'],
  ['dvorak cello', 'Largo'],
  ['twinkle twinkle', 'Twinkle, Twinkle'],
  ['Bb major', 'B♭ major scale'],
  ['b-flat', 'B♭ major scale'],
  ['solveig’s song', "Solveig's Søng"],
  ['変奏', 'さくら変奏曲'],
]) {
  test(`"${text}" finds only ${expectedTitle}`, () => {
    assert.deepEqual(findTitles({ text }), [expectedTitle]);
  });
}

test('treats a regular expression as text', () => {
  assert.deepEqual(findTitles({ text: '(.*' }), []);
});

test('applies the instrument and level filters together', () => {
  assert.deepEqual(findTitles({ instrument: 'piano', level: 3 }), ['Für Elise']);
});

test("counts a colleague's upload as shared and not as an own upload", () => {
  assert.deepEqual(findTitles({ source: 'shared' }), ['さくら変奏曲']);
  assert.deepEqual(findTitles({ source: 'upload' }), ["Solveig's Søng"]);
});
