import { sliceByStart } from '../numeric.js';

/** Notes this close to a chord's clearest note belong to the chord. It covers a strum and a pianist's melody lead. */
const CHORD_RADIUS_SEC = 0.055;

/** Groups `notes`, sorted by time, into `{ startSec, confidence, notes }` events: single notes and chords. */
export function groupEvents(notes) {
  const groupedNotes = new Set();
  const events = [];
  for (const seed of notes.toSorted((a, b) => b.confidence - a.confidence)) {
    if (groupedNotes.has(seed)) continue;
    const members = sliceByStart(notes, seed.startSec - CHORD_RADIUS_SEC, seed.startSec + CHORD_RADIUS_SEC).filter(
      (note) => !groupedNotes.has(note),
    );
    members.forEach((note) => groupedNotes.add(note));
    events.push({ startSec: seed.startSec, confidence: seed.confidence, notes: members });
  }
  return events.sort((a, b) => a.startSec - b.startSec);
}
