import { Note } from 'tonal';

const OPEN_STRING_MIDIS = ['E2', 'A2', 'D3', 'G3', 'B3', 'E4'].map(Note.midi);
// The notes of each first-position chord from the sixth string to the first; null is a string that is not played.
const CHORD_SHAPES = {
  C: [null, 'C3', 'E3', 'G3', 'C4', 'E4'],
  D: [null, null, 'D3', 'A3', 'D4', 'F#4'],
  E: ['E2', 'B2', 'E3', 'G#3', 'B3', 'E4'],
  F: [null, null, 'F3', 'A3', 'C4', 'F4'],
  G: ['G2', 'B2', 'D3', 'G3', 'B3', 'G4'],
  G7: ['G2', 'B2', 'D3', 'G3', 'B3', 'F4'],
  Am: [null, 'A2', 'E3', 'A3', 'C4', 'E4'],
};
// The thumb takes the bass and the ring finger the melody, which leaves two fingers.
const MAX_INNER_NOTE_COUNT = 2;

/** Returns the chord's bass and its nearest notes on the strings below the one that carries the melody. */
function chooseChordNotes(chordName, melodyName) {
  const shape = CHORD_SHAPES[chordName];
  if (!shape)
    throw new Error(`chordName must be one of ${Object.keys(CHORD_SHAPES).join(', ')}, received ${chordName}`);
  const melodyStringIndex = OPEN_STRING_MIDIS.findLastIndex((midi) => midi <= Note.midi(melodyName));
  const names = shape.slice(0, melodyStringIndex).filter(Boolean);
  return [...names.slice(0, 1), ...names.slice(1).slice(-MAX_INNER_NOTE_COUNT)];
}

/** Adds a chord under every single melody note that has a chord name. A chord is tied where its melody note is. */
export function addGuitarChords(events) {
  let tiedNames = [];
  for (const event of events.filter(({ pitches }) => pitches.length === 1)) {
    const [melody] = event.pitches;
    const names = event.chordName ? chooseChordNotes(event.chordName, melody.name) : tiedNames;
    event.pitches = [...names.map((name) => ({ ...melody, name })), melody];
    tiedNames = melody.startsTie ? names : [];
  }
}
