import { MAX_RECORDING_SEC } from '@etudio/domain';
import { storeServerMedia } from '../media/mediaFiles.js';
import { EngineError, runEngine } from '../scoring/runEngine.js';

const NO_ANALYSIS = { bpm: null, feedbackRefId: null, notationMediaId: null };

function buildPianoRoll(reference) {
  const notes = reference.notes.map(({ midi, startSec, durationSec }) => ({ midi, startSec, durationSec }));
  return { version: 1, kind: 'pianoRoll', durationSec: reference.durationSec, notes };
}

function storeJsonMedia(context, content, kind, value) {
  const file = { ownerId: content.ownerId, parentId: content.id, kind, extension: 'json' };
  return storeServerMedia(context, { ...file, bytes: JSON.stringify(value) });
}

/** Returns null for audio without notes, which is valid content as long as nothing is scored against it. */
async function estimateBpm(audioPath, instrument) {
  try {
    return (await runEngine('analyzeReference', { audioPath, instrument })).bpm;
  } catch (error) {
    if (error.code === 'no-signal') return null;
    throw error;
  }
}

async function prepareFeedback(context, content, audioPath) {
  const reference = await runEngine('analyzeReference', { audioPath, instrument: content.instrument });
  const [feedbackRefId, notationMediaId] = await Promise.all([
    storeJsonMedia(context, content, 'analysis', reference),
    storeJsonMedia(context, content, 'notation', buildPianoRoll(reference)),
  ]);
  return { bpm: reference.bpm, feedbackRefId, notationMediaId };
}

/**
 * Analyzes the reference audio of `content`, `{ id, ownerId, source, instrument, feedbackEnabled }`, which has no note
 * data. Returns its fields `{ durationSec, waveform, bpm, feedbackRefId, notationMediaId }`.
 * @throws {EngineError} With the code `no-signal`, `invalid-audio`, `too-long`, `too-long-for-feedback` or `timeout`.
 */
export async function analyzeContentAudio(context, content, audioPath) {
  const { durationSec, waveform } = await runEngine('inspectAudio', { audioPath });
  const fields = { ...NO_ANALYSIS, durationSec, waveform };
  if (content.source === 'audioOnly') return fields;
  if (!content.feedbackEnabled) return { ...fields, bpm: await estimateBpm(audioPath, content.instrument) };

  if (durationSec > MAX_RECORDING_SEC) {
    const message = `durationSec must be at most ${MAX_RECORDING_SEC}, the limit of an attempt, received ${durationSec}`;
    throw new EngineError('too-long-for-feedback', message);
  }
  return { ...fields, ...(await prepareFeedback(context, content, audioPath)) };
}
