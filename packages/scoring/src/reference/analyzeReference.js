import { max } from 'd3-array';
import { groupEvents } from '../align/groupEvents.js';
import { decodeAudio } from '../decode/decodeAudio.js';
import { isProbable, STRONG_PRESENCE } from '../evidence.js';
import { containsMusic } from '../features/classifyAudio.js';
import { summarizeAudio } from '../features/summarizeAudio.js';
import { roundToDigits } from '../numeric.js';
import { ScoringError } from '../scoringError.js';
import { transcribeAudio } from '../transcribe/transcribeAudio.js';
import { estimateBpm } from './estimateBpm.js';
import { getInstrumentProfile, resolveProfile } from './instruments.js';
import { readMidiNotes } from './readMidiNotes.js';

/** The format of a stored reference. scoreAttempt accepts every version up to this one. */
export const REFERENCE_VERSION = 1;

function describeWrittenNotes(notes) {
  if (notes.length === 0) throw new ScoringError('no-signal', 'The reference note data is empty');
  const endSec = max(notes, (note) => note.startSec + note.durationSec);
  return {
    source: 'notes',
    durationSec: roundToDigits(endSec, 3),
    notes: notes.map(({ midi, startSec, durationSec, bar = null }) => ({ midi, startSec, durationSec, bar })),
  };
}

function serializeNote({ pitch, startSec, durationSec, presence, confidence }) {
  return {
    midi: Math.round(pitch),
    cents: roundToDigits(100 * (pitch - Math.round(pitch)), 0),
    startSec: roundToDigits(startSec, 3),
    durationSec: roundToDigits(durationSec, 3),
    presence: roundToDigits(presence, 2),
    confidence: roundToDigits(confidence, 2),
  };
}

function describeRecording(samples, profile) {
  const candidates = transcribeAudio(samples, resolveProfile(profile, samples)).map(serializeNote);
  const notes = candidates.filter(isProbable);
  if (notes.length === 0 || !containsMusic(samples)) {
    throw new ScoringError('no-signal', 'The reference audio contains no notes');
  }
  return {
    source: 'audio',
    durationSec: summarizeAudio(samples).durationSec,
    bpm: estimateBpm(groupEvents(notes)),
    notes,
    uncertainNotes: candidates.filter((note) => !isProbable(note) && note.presence >= STRONG_PRESENCE),
  };
}

/** Returns the JSON-serializable reference for scoreAttempt, from `notes`, else `midiPath`, else `audioPath`. */
export async function analyzeReference({ audioPath, midiPath, notes, instrument }) {
  const profile = getInstrumentProfile(instrument);
  const writtenNotes = notes ?? (midiPath && (await readMidiNotes(midiPath)));
  const content = writtenNotes
    ? describeWrittenNotes(writtenNotes)
    : describeRecording(await decodeAudio(audioPath), profile);
  return { version: REFERENCE_VERSION, profile, ...content };
}
