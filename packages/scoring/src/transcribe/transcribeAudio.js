import { MIN_PRESENCE } from '../evidence.js';
import { estimateTuning } from './estimateTuning.js';
import { transcribeStruck } from './transcribeStruck.js';
import { transcribeSustained } from './transcribeSustained.js';

/**
 * Returns note candidates `{ pitch, startSec, durationSec, presence, confidence }` in time order.
 * `pitch` is relative to the recording's own tuning. evidence.js defines `presence` and `confidence`.
 */
export function transcribeAudio(samples, profile) {
  const transcribeNotes = profile.isStruck ? transcribeStruck : transcribeSustained;
  const notes = transcribeNotes(samples, profile).filter((note) => note.presence >= MIN_PRESENCE);
  const tuning = estimateTuning(notes, (note) => note.confidence);
  return notes.map((note) => ({ ...note, pitch: note.pitch - tuning })).sort((a, b) => a.startSec - b.startSec);
}
