import { groupEvents } from '../align/groupEvents.js';
import { decodeAudio } from '../decode/decodeAudio.js';
import { summarizeAudio } from '../features/summarizeAudio.js';
import { roundToDigits } from '../numeric.js';
import { ScoringError } from '../scoringError.js';
import { transcribeAudio } from '../transcribe/transcribeAudio.js';
import { containsMusic } from '../transcribe/containsMusic.js';
import { estimateBpm } from './estimateBpm.js';
import { getInstrumentProfile } from './instruments.js';
import { readMidiNotes } from './readMidiNotes.js';

export const REFERENCE_VERSION = 1;
const MIN_NOTE_CONFIDENCE = 0.5;

function describeWrittenNotes(notes) {
  if (notes.length === 0) throw new ScoringError('no-signal', 'The reference note data is empty');
  return {
    source: 'notes',
    notes: notes.map(({ midi, startSec, durationSec, bar = null }) => ({ midi, startSec, durationSec, bar })),
  };
}

function serializeCandidate({ pitch, startSec, durationSec, presence, confidence }) {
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
  const candidates = transcribeAudio(samples, profile).map(serializeCandidate);
  const notes = candidates.filter((note) => note.confidence >= MIN_NOTE_CONFIDENCE);
  if (notes.length === 0 || !containsMusic(samples))
    throw new ScoringError('no-signal', 'The reference audio contains no notes');
  return {
    source: 'audio',
    bpm: estimateBpm(groupEvents(notes)),
    notes,
    uncertainNotes: candidates.filter((note) => note.confidence < MIN_NOTE_CONFIDENCE),
  };
}

/** Returns the JSON-serializable reference for scoreAttempt, from `notes`, else `midiPath`, else the audio alone. */
export async function analyzeReference({ audioPath, midiPath, notes, instrument }) {
  const samples = await decodeAudio(audioPath);
  const profile = getInstrumentProfile(instrument);
  const writtenNotes = notes ?? (midiPath && (await readMidiNotes(midiPath)));
  return {
    version: REFERENCE_VERSION,
    durationSec: summarizeAudio(samples).durationSec,
    profile,
    ...(writtenNotes ? describeWrittenNotes(writtenNotes) : describeRecording(samples, profile)),
  };
}
