import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { REFERENCE_VERSION } from '@etudio/scoring';
import pMap from 'p-map';
import { buildContentFields } from '../src/content/contentRecords.js';
import { readRecord } from '../src/core/firestoreRecords.js';
import { withMediaFile } from '../src/media/mediaFiles.js';
import { readCatalogFile } from './catalog/catalogFiles.js';
import { FILE_FIELDS, parseEntry, readManifest } from './catalog/manifest.js';
import { prepareEntry } from './catalog/prepareEntry.js';
import { calculateHash, storeEntryMedia } from './catalog/storeEntryMedia.js';

const CONCURRENT_ENTRY_COUNT = 8;
const NO_OWNER = { id: null, name: null };

async function readEntryFiles(directory, entry) {
  const fields = FILE_FIELDS.filter((field) => entry[field]);
  return Object.fromEntries(
    await pMap(fields, async (field) => [field, await readCatalogFile(directory, entry[field])]),
  );
}

async function hasSameMusic(context, content, { notation, audio }) {
  if (!notation) return audio.bytes.equals(await withMediaFile(context, content.referenceMediaId, readFile));
  const storedNotation = JSON.parse(await withMediaFile(context, content.notationMediaId, readFile));
  const listNotes = ({ notes }) => notes.map(({ midi, startSec }) => [midi, startSec]);
  return isDeepStrictEqual(listNotes(storedNotation), listNotes(notation));
}

/** The marks of an attempt refer to notes by index, so other music under the same id would misplace them. */
async function requireCompatibleMusic(context, content, prepared) {
  const attempts = await context.db.collection('attempts').where('contentId', '==', content.id).limit(1).select().get();
  if (attempts.empty || (await hasSameMusic(context, content, prepared))) return;
  throw new Error('the music has changed, and students have attempts on it; give the new edition its own id');
}

/** Returns whether the entry was written; it is not when its fields and files equal those of the last import. */
async function importEntry(context, entry, { directory, publisher, soundFontPath }) {
  const contentReference = context.db.doc(`content/${entry.id}`);
  const [existing, files] = await Promise.all([readRecord(contentReference), readEntryFiles(directory, entry)]);
  if (existing && existing.publisher !== publisher) {
    throw new Error(`id is in use by ${existing.publisher ?? 'a teacher'}`);
  }
  const importHash = calculateHash([
    JSON.stringify([REFERENCE_VERSION, entry]),
    ...Object.values(files).map(({ bytes }) => bytes),
  ]);
  if (existing?.importHash === importHash) return false;

  const prepared = await prepareEntry(entry, files, { publisher, soundFontPath });
  if (existing) await requireCompatibleMusic(context, existing, prepared);
  const fields = {
    source: 'publisher',
    publisher,
    title: entry.title,
    composer: entry.composer,
    instrument: entry.instrument,
    level: entry.level,
    ...(await storeEntryMedia(context, entry, prepared)),
    feedbackEnabled: true,
    processing: 'ready',
    failureReason: null,
    importHash,
  };
  await contentReference.set(buildContentFields(NO_OWNER, fields, existing?.createdAt ?? context.getNow()));
  return true;
}

/**
 * Imports the catalog in `directory` (see docs/catalog.md), or only its entries `ids`, as publisher content.
 * Returns `{ importedIds, unchangedIds, failures: [{ id, message }] }`; a bad entry does not stop the others.
 */
export async function importCatalog(context, directory, { ids, soundFontPath = process.env.SOUNDFONT_PATH } = {}) {
  const { publisher, entries } = await readManifest(directory);
  const seenIds = new Set();

  async function importRawEntry(rawEntry) {
    try {
      const entry = parseEntry(rawEntry);
      if (seenIds.has(entry.id)) throw new Error('id is in use by an earlier entry');
      seenIds.add(entry.id);
      const isWritten = await importEntry(context, entry, { directory, publisher, soundFontPath });
      return { id: entry.id, status: isWritten ? 'imported' : 'unchanged' };
    } catch (error) {
      return { id: rawEntry?.id || `entry ${entries.indexOf(rawEntry) + 1}`, status: 'failed', message: error.message };
    }
  }

  const selectedEntries = entries.filter((rawEntry) => !ids || ids.includes(rawEntry?.id));
  const results = await pMap(selectedEntries, importRawEntry, { concurrency: CONCURRENT_ENTRY_COUNT });
  const selectResults = (status) => results.filter((result) => result.status === status);
  return {
    importedIds: selectResults('imported').map(({ id }) => id),
    unchangedIds: selectResults('unchanged').map(({ id }) => id),
    failures: selectResults('failed').map(({ id, message }) => ({ id, message })),
  };
}
