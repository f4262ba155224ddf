import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import test from 'node:test';
import { importCatalog } from '@etudio/backend/admin/importCatalog.js';
import { readRecord } from '@etudio/backend/src/core/firestoreRecords.js';
import { withMediaFile } from '@etudio/backend/src/media/mediaFiles.js';
import { BUILT_CATALOG_DIRECTORY, listCatalogIds, readCatalogEntry } from '@etudio/catalog';
import { convertAbcToMusicXml } from '@etudio/catalog/render';
import { createTemporaryDirectory } from '@etudio/dev/fixtures/temporaryDirectory.js';
import { strToU8, zipSync } from 'fflate';
import { BasicSoundBank } from 'spessasynth_core';
import { createTestContext } from '../../support/testContext.js';
import { createTestMediaAdapters } from '../../support/testMedia.js';

const SCALE = readCatalogEntry('d-major-scale-violin');
const ABC = 'X:1\nT:Étude\nM:4/4\nL:1/4\nQ:1/4=120\nK:D\nD E F G | A4 |]\n';
const MUSIC_XML = convertAbcToMusicXml(ABC);
const MXL_CONTAINER = '<container><rootfiles><rootfile full-path="score.xml"/></rootfiles></container>';
const FILES = {
  'etude.abc': ABC,
  'etude.musicxml': MUSIC_XML,
  'etude.mxl': zipSync({ 'META-INF/container.xml': strToU8(MXL_CONTAINER), 'score.xml': strToU8(MUSIC_XML) }),
  'WINDOWS.ABC': `\uFEFF${ABC.replaceAll('\n', '\r\n')}`,
  'scale.pdf': readFileSync(SCALE.pdfPath),
  'scale.mp3': readFileSync(SCALE.audioPath),
  'text.mp3': 'not audio',
  'saw-wave.sf2': Buffer.from(BasicSoundBank.getSampleSoundBankFile()),
};
const ENTRY = { id: 'etude', title: 'Étude', instrument: 'violin', score: 'etude.abc' };
const RECORDED_ENTRY = { ...ENTRY, score: null, pdf: 'scale.pdf', audio: 'scale.mp3' };

const createContext = () => createTestContext(createTestMediaAdapters());
const readContent = ({ db }, id = ENTRY.id) => readRecord(db.doc(`content/${id}`));

function importEntries(context, entries, { publisher = 'Test Press', files } = {}) {
  const directory = createTemporaryDirectory();
  const allFiles = { ...FILES, 'manifest.json': JSON.stringify({ publisher, entries }), ...files };
  for (const [name, data] of Object.entries(allFiles)) writeFileSync(path.join(directory, name), data);
  return importCatalog(context, directory, { soundFontPath: path.join(directory, 'saw-wave.sf2') });
}

async function readJsonMedia(context, field, contentId) {
  const content = await readContent(context, contentId);
  return withMediaFile(context, content[field], (filePath) => JSON.parse(readFileSync(filePath, 'utf8')));
}

test('imports every entry of the built catalog', async () => {
  const result = await importCatalog(createContext(), BUILT_CATALOG_DIRECTORY);

  assert.deepEqual(result, { importedIds: listCatalogIds(), unchangedIds: [], failures: [] });
});

test('writes a built entry as ready publisher content', async () => {
  const context = createContext();

  await importCatalog(context, BUILT_CATALOG_DIRECTORY, { ids: ['oh-susanna-violin'] });

  const content = await readContent(context, 'oh-susanna-violin');
  assert.deepEqual(content, {
    ...content,
    source: 'publisher',
    publisher: 'Etudio Editions',
    ownerId: null,
    title: 'Oh! Susanna',
    bpm: 92,
    beatsPerBar: 2,
    firstBar: 0,
    lastBar: 17,
    feedbackEnabled: true,
    processing: 'ready',
  });
});

test('stores an analysis whose note indexes are those of the notation', async () => {
  const context = createContext();
  const { id, notation } = readCatalogEntry('minuet-in-g-piano');
  const listMidis = ({ notes }) => notes.map((note) => note.midi);

  await importCatalog(context, BUILT_CATALOG_DIRECTORY, { ids: [id] });

  assert.deepEqual(listMidis(await readJsonMedia(context, 'feedbackRefId', id)), listMidis(notation));
});

for (const score of ['etude.abc', 'WINDOWS.ABC', 'etude.musicxml', 'etude.mxl']) {
  test(`engraves the notes of ${score}`, async () => {
    const context = createContext();

    await importEntries(context, [{ ...ENTRY, score }]);

    const { notes } = await readJsonMedia(context, 'notationMediaId');
    assert.deepEqual(
      notes.map((note) => note.midi),
      [62, 64, 66, 67, 69],
    );
  });
}

test('transcribes an entry of a PDF and audio to a piano roll', async () => {
  const context = createContext();

  await importEntries(context, [RECORDED_ENTRY]);

  const { kind, notes } = await readJsonMedia(context, 'notationMediaId');
  assert.deepEqual([kind, notes.length], ['pianoRoll', 15]);
});

test('skips an entry that has not changed', async () => {
  const context = createContext();
  await importEntries(context, [ENTRY]);

  assert.deepEqual(await importEntries(context, [ENTRY]), { importedIds: [], unchangedIds: ['etude'], failures: [] });
});

test('gives the audio of a changed score a new media id', async () => {
  const context = createContext();
  await importEntries(context, [ENTRY]);
  const { referenceMediaId } = await readContent(context);

  await importEntries(context, [ENTRY], { files: { 'etude.abc': ABC.replace('A4', 'B4') } });

  assert.notEqual((await readContent(context)).referenceMediaId, referenceMediaId);
});

test('refuses other notes for an entry that has attempts', async () => {
  const context = createContext();
  await importEntries(context, [ENTRY]);
  await context.db.collection('attempts').add({ contentId: ENTRY.id });

  const { failures } = await importEntries(context, [ENTRY], { files: { 'etude.abc': ABC.replace('A4', 'B4') } });

  assert.match(failures[0].message, /its own id/);
});

test('accepts a new level for an entry that has attempts', async () => {
  const context = createContext();
  await importEntries(context, [ENTRY]);
  await context.db.collection('attempts').add({ contentId: ENTRY.id });

  const { importedIds } = await importEntries(context, [{ ...ENTRY, level: 2 }]);

  assert.deepEqual(importedIds, ['etude']);
});

test('keeps the media id of the audio when only the level changes', async () => {
  const context = createContext();
  await importEntries(context, [ENTRY]);
  const { referenceMediaId } = await readContent(context);

  await importEntries(context, [{ ...ENTRY, level: 2 }]);

  assert.equal((await readContent(context)).referenceMediaId, referenceMediaId);
});

for (const [description, fields, expectedMessage] of [
  ['an unknown instrument', { instrument: 'kazoo' }, /^instrument: /],
  ['a misspelled field', { compser: 'Bach' }, /compser/],
  ['a missing file', { score: 'missing.abc' }, /missing.abc is not a file/],
  ['a file outside the directory', { score: '../etude.abc' }, /outside the catalog directory/],
  ['a PDF without audio', { score: null, pdf: 'scale.pdf' }, /needs either "score"/],
  ['text in place of audio', { score: null, pdf: 'scale.pdf', audio: 'text.mp3' }, /^text.mp3: /],
]) {
  test(`names an entry with ${description} and imports the next`, async () => {
    const { importedIds, failures } = await importEntries(createContext(), [{ ...ENTRY, id: 'bad', ...fields }, ENTRY]);

    assert.deepEqual([importedIds, failures[0].id], [['etude'], 'bad']);
    assert.match(failures[0].message, expectedMessage);
  });
}

test('refuses the second entry with the same id', async () => {
  const { failures } = await importEntries(createContext(), [ENTRY, ENTRY]);

  assert.deepEqual(failures, [{ id: 'etude', message: 'id is in use by an earlier entry' }]);
});

test("refuses to replace another publisher's content", async () => {
  const context = createContext();
  await importEntries(context, [ENTRY]);

  const { failures } = await importEntries(context, [ENTRY], { publisher: 'Other Press' });

  assert.deepEqual(failures, [{ id: 'etude', message: 'id is in use by Test Press' }]);
});

test('rejects a manifest that is not JSON', async () => {
  await assert.rejects(importEntries(createContext(), [], { files: { 'manifest.json': '{' } }), /manifest.json: /);
});
