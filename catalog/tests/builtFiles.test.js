import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import test from 'node:test';
import { writeMusicXml } from '../src/abc/writeMusicXml.js';
import { listParts } from '../src/build/listParts.js';
import { createNotation } from '../src/engraving/createNotation.js';
import { BUILT_CATALOG_DIRECTORY, listCatalogIds, readCatalogEntry } from '../src/index.js';
import { INSTRUMENT_PROFILES } from '../src/instrumentProfiles.js';

const parts = listParts();
const entries = listCatalogIds().map(readCatalogEntry);
const builtFiles = readdirSync(BUILT_CATALOG_DIRECTORY, { recursive: true })
  .map((name) => statSync(path.join(BUILT_CATALOG_DIRECTORY, name)))
  .filter((stats) => stats.isFile());

test('lists every part of the sources in the manifest', () => {
  const pickDisplayFields = ({ id, title, composer, instrument, level }) => ({
    id,
    title,
    composer,
    instrument,
    level,
  });

  assert.deepEqual(entries.map(pickDisplayFields), parts.map(pickDisplayFields));
});

test('holds the manifest and three files per part, and no others', () => {
  assert.equal(builtFiles.length, 1 + 3 * parts.length);
});

test('stays under 15 MB', () => {
  assert.ok(builtFiles.reduce((sum, stats) => sum + stats.size, 0) < 15_000_000);
});

test('holds the notation that the sources build', () => {
  for (const { id, instrument, tune } of parts) {
    const defaultTransposeSemitones = INSTRUMENT_PROFILES[instrument].transposeSemitones;
    const { notation } = createNotation(writeMusicXml(tune), { defaultTransposeSemitones });
    const { waveform, ...builtNotation } = readCatalogEntry(id).notation;

    assert.ok(JSON.stringify(builtNotation) === JSON.stringify(notation), `${id} is out of date; rebuild it`);
  }
});

test('draws every note inside the box of its bar', () => {
  for (const { id, notation } of entries) {
    const barsByGlyphId = new Map(
      notation.systems.flatMap(({ bars, glyphs }) =>
        glyphs.map((glyph) => [glyph.id, bars.find(({ x, width }) => glyph.x > x && glyph.x < x + width)?.bar]),
      ),
    );
    assert.deepEqual(
      notation.notes.filter((note) => barsByGlyphId.get(note.glyphIds[0]) !== note.bar),
      [],
      id,
    );
  }
});

test('holds a complete PDF of every part', () => {
  for (const { id, pdfPath } of entries) assert.match(readFileSync(pdfPath, 'latin1'), /^%PDF-.*%%EOF\n$/s, id);
});
