import { createHash } from 'node:crypto';
import { createIncipit } from '@etudio/catalog';
import { analyzeContentAudio } from '../../src/content/analyzeContentAudio.js';
import { storeServerMedia, withMediaFile } from '../../src/media/mediaFiles.js';
import { runEngine } from '../../src/scoring/runEngine.js';

export function calculateHash(chunks) {
  const hash = createHash('sha256');
  for (const chunk of chunks) hash.update(chunk);
  return hash.digest('hex').slice(0, 20);
}

/** Phones cache a file by its media id forever, so the id changes with the bytes. */
function storeFile(context, entry, kind, file) {
  const mediaId = `${entry.id}_${calculateHash([file.bytes])}`;
  return storeServerMedia(context, { ...file, mediaId, kind, parentId: entry.id });
}

async function analyzeEngravedEntry(context, entry, notation, audioPath) {
  const { notes, timeline, bpm, beatsPerBar, durationSec } = notation;
  const waveform = notation.waveform ?? (await runEngine('inspectAudio', { audioPath })).waveform;
  const reference = await runEngine('analyzeReference', { audioPath, notes, instrument: entry.instrument });
  const storeJson = (kind, value) =>
    storeFile(context, entry, kind, { bytes: JSON.stringify(value), extension: 'json' });
  const [notationMediaId, incipitMediaId, feedbackRefId] = await Promise.all([
    storeJson('notation', notation),
    storeJson('notation', createIncipit(notation)),
    storeJson('analysis', reference),
  ]);
  const bars = timeline.map(({ bar }) => bar);
  const [firstBar, lastBar] = [Math.min(...bars), Math.max(...bars)];
  return { bpm, beatsPerBar, durationSec, waveform, firstBar, lastBar, notationMediaId, incipitMediaId, feedbackRefId };
}

async function analyzeRecordedEntry(context, entry, audioPath) {
  const content = { ...entry, ownerId: null, source: 'publisher', feedbackEnabled: true };
  const fields = await analyzeContentAudio(context, content, audioPath);
  return { ...fields, bpm: entry.bpm ?? fields.bpm };
}

/** Stores and analyzes the result of prepareEntry, and returns the content fields that come from it. */
export async function storeEntryMedia(context, entry, { audio, pdf, notation }) {
  const [referenceMediaId, scorePdfMediaId] = await Promise.all([
    storeFile(context, entry, 'audio', audio),
    storeFile(context, entry, 'pdf', pdf),
  ]);
  const fields = await withMediaFile(context, referenceMediaId, (audioPath) =>
    notation
      ? analyzeEngravedEntry(context, entry, notation, audioPath)
      : analyzeRecordedEntry(context, entry, audioPath),
  );
  return { ...fields, referenceMediaId, scorePdfMediaId };
}
