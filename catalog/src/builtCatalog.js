import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const BUILT_CATALOG_DIRECTORY = fileURLToPath(new URL('../built', import.meta.url));

function readBuiltJson(relativePath) {
  return JSON.parse(readFileSync(path.join(BUILT_CATALOG_DIRECTORY, relativePath), 'utf8'));
}

export function listCatalogIds() {
  return readBuiltJson('manifest.json').entries.map((entry) => entry.id);
}

/** Returns one item of the built catalog, with its parsed notation file and the absolute paths of its other files. */
export function readCatalogEntry(id) {
  const entry = readBuiltJson('manifest.json').entries.find((candidate) => candidate.id === id);
  if (!entry) throw new Error(`the built catalog has no entry with the id ${id}`);
  const { title, composer, instrument, level } = entry;
  const notation = readBuiltJson(entry.notation);
  const { bpm, beatsPerBar, durationSec } = notation;
  const audioPath = path.join(BUILT_CATALOG_DIRECTORY, entry.audio);
  const pdfPath = path.join(BUILT_CATALOG_DIRECTORY, entry.pdf);
  return { id, title, composer, instrument, level, bpm, beatsPerBar, durationSec, notation, audioPath, pdfPath };
}
