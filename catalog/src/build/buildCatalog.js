// Rebuilds catalog/built from catalog/sources. With ids as arguments, it renders only those parts.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { inspectAudio } from '@etudio/scoring';
import { writeMusicXml } from '../abc/writeMusicXml.js';
import { BUILT_CATALOG_DIRECTORY } from '../builtCatalog.js';
import { renderScore } from '../renderScore.js';
import { listParts } from './listParts.js';

const PUBLISHER = 'Etudio Editions';

function createManifestEntry({ id, title, composer, instrument, level }) {
  const files = { notation: `notation/${id}.json`, pdf: `pdf/${id}.pdf`, audio: `audio/${id}.mp3` };
  return { id, title, composer, instrument, level, ...files };
}

async function writeBuiltFile(relativePath, data) {
  const filePath = path.join(BUILT_CATALOG_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, data);
}

async function buildPart(part) {
  const entry = createManifestEntry(part);
  const options = { ...entry, publisher: PUBLISHER, soundFontPath: process.env.SOUNDFONT_PATH };
  const { notation, pdf, audio } = await renderScore(writeMusicXml(part.tune), options);
  await writeBuiltFile(entry.pdf, pdf);
  await writeBuiltFile(entry.audio, audio);
  // With the waveform at hand, an import never decodes the audio.
  const { waveform } = await inspectAudio({ audioPath: path.join(BUILT_CATALOG_DIRECTORY, entry.audio) });
  await writeBuiltFile(entry.notation, JSON.stringify({ ...notation, waveform }));
  console.log(`Built ${part.id}`);
}

const parts = listParts();
const selectedIds = process.argv.slice(2);
const unknownId = selectedIds.find((id) => !parts.some((part) => part.id === id));
if (unknownId) throw new Error(`sources/parts.json has no part with the id ${unknownId}`);

for (const part of parts) {
  if (selectedIds.length === 0 || selectedIds.includes(part.id)) await buildPart(part);
}
const manifest = { publisher: PUBLISHER, entries: parts.map(createManifestEntry) };
await writeBuiltFile('manifest.json', `${JSON.stringify(manifest, null, 2)}\n`);
