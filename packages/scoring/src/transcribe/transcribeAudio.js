import { sum } from 'd3-array';
import { transcribeStruck } from './transcribeStruck.js';
import { transcribeSustained } from './transcribeSustained.js';

/** Returns the offset from A = 440 Hz in semitones as a circular mean (Dressler and Streich, 2007). */
function estimateTuning(notes) {
  const sumComponent = (project) => sum(notes, (note) => note.confidence * project(2 * Math.PI * note.pitch));
  return Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos)) / (2 * Math.PI);
}

/**
 * Returns note candidates `{ pitch, startSec, durationSec, presence, confidence }` in time order.
 * `pitch` is a fractional MIDI number in the recording's own tuning. `presence`, 0-1, is the evidence that the pitch
 * sounds, and `confidence`, 0-1, the evidence that it is a new note and not an overtone, an echo or a noise.
 */
export function transcribeAudio(samples, { isStruck, minPitch, maxPitch }) {
  const transcribe = isStruck ? transcribeStruck : transcribeSustained;
  const notes = transcribe(samples, { minPitch, maxPitch }).filter((note) => note.presence > 0);
  const tuning = estimateTuning(notes);
  return notes.map((note) => ({ ...note, pitch: note.pitch - tuning })).sort((a, b) => a.startSec - b.startSec);
}
