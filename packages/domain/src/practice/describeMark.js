import { spellNote } from './noteSpelling.js';
import { findSection } from './sections.js';
import { locateMark } from './timeAlignment.js';

function classifyWrongPitch({ midi, playedMidi }, hasNoteNames) {
  const isHigher = playedMidi > midi;
  if (playedMidi !== midi && (playedMidi - midi) % 12 === 0) return isHigher ? 'octaveHigh' : 'octaveLow';
  if (hasNoteNames && playedMidi !== midi) return 'wrongNote';
  return isHigher ? 'tooHigh' : 'tooLow';
}

/**
 * Returns what happened at an error mark: `{ kind, bar, startSec, noteName, playedName }`. Names are in written pitch.
 * A piano roll has neither a key nor a transposition, so its names are null and a wrong note is `tooHigh` or `tooLow`.
 */
export function describeMark(mark, notation, alignment) {
  const hasNoteNames = notation.kind === 'engraving';
  const note = notation.notes[mark.noteIndex];
  const startSec = locateMark(mark, alignment).referenceTimeSec;
  const hasPlayedName = hasNoteNames && mark.playedMidi !== undefined;
  return {
    kind: mark.type === 'wrongPitch' ? classifyWrongPitch(mark, hasNoteNames) : mark.type,
    bar: note?.bar ?? findSection(notation, startSec).bar,
    startSec,
    noteName: note?.writtenName ?? null,
    playedName: hasPlayedName ? spellNote(mark.playedMidi + notation.transposeSemitones, notation.keyFifths) : null,
  };
}
