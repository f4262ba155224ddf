/** A stored mark takes up to 160 bytes, and a Firestore document holds 1 MiB. */
export const MAX_NOTE_MARK_COUNT = 6000;

/** Returns marks that fit an attempt's document. An attempt with too many keeps only its mistakes. */
export function limitNoteMarks(noteMarks) {
  if (noteMarks.length <= MAX_NOTE_MARK_COUNT) return noteMarks;
  return noteMarks.filter((mark) => mark.type !== 'correct').slice(0, MAX_NOTE_MARK_COUNT);
}
