import { PIANO_ROLL_SECTION_SEC } from '../practice/sections.js';

function findNoteSection(notation, note) {
  if (notation.kind === 'engraving') return notation.timeline.find(({ bar }) => bar === note.bar);
  const startSec = Math.floor(note.startSec / PIANO_ROLL_SECTION_SEC) * PIANO_ROLL_SECTION_SEC;
  return { startSec, endSec: startSec + PIANO_ROLL_SECTION_SEC };
}

/**
 * Returns the bars (or time sections) that went wrong, worst first, as
 * `{ bar?, startSec, endSec, attemptCount, errorCount, errorRate }`. Each counts only the attempts that covered it.
 */
export function findTroubleSpots(attempts, notation) {
  const sectionsByNoteIndex = notation.notes.map((note) => findNoteSection(notation, note));
  const talliesByStart = new Map();

  for (const attempt of attempts) {
    for (const mark of attempt.noteMarks ?? []) {
      const section = sectionsByNoteIndex[mark.noteIndex];
      if (!section) continue;
      const tally = talliesByStart.get(section.startSec) ?? { section, attemptIds: new Set(), errorIds: new Set() };
      tally.attemptIds.add(attempt.id);
      if (mark.type !== 'correct') tally.errorIds.add(attempt.id);
      talliesByStart.set(section.startSec, tally);
    }
  }

  return [...talliesByStart.values()]
    .filter(({ errorIds }) => errorIds.size > 0)
    .map(({ section, attemptIds, errorIds }) => ({
      ...section,
      attemptCount: attemptIds.size,
      errorCount: errorIds.size,
      errorRate: errorIds.size / attemptIds.size,
    }))
    .sort((first, second) => second.errorRate - first.errorRate || first.startSec - second.startSec);
}
