import { sliceAround } from '../numeric.js';

/** Notes this close to a chord's clearest note belong to the chord. It covers a strum and a pianist's melody lead. */
const CHORD_RADIUS_SEC = 0.055;
const SALIENT_SHARE = 0.2;

/**
 * Groups `notes`, sorted by time, into events: single notes and chords. An event is
 * `{ pitch, startSec, confidence, notes, salientNotes }`, with the pitch, time and confidence of its clearest note.
 */
export function groupEvents(notes) {
  const groupedNotes = new Set();
  const events = [];
  for (const seed of notes.toSorted((a, b) => b.confidence - a.confidence || b.presence - a.presence)) {
    if (groupedNotes.has(seed)) continue;
    const members = sliceAround(notes, seed, CHORD_RADIUS_SEC).filter((note) => !groupedNotes.has(note));
    members.forEach((note) => groupedNotes.add(note));
    const salientNotes = members.filter((note) => note === seed || note.confidence > SALIENT_SHARE * seed.confidence);
    events.push({
      pitch: seed.pitch,
      startSec: seed.startSec,
      confidence: seed.confidence,
      notes: members,
      salientNotes,
    });
  }
  return events.sort((a, b) => a.startSec - b.startSec);
}
