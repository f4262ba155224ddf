import { least } from 'd3-array';
import { ScoringError } from '../scoringError.js';

/** Returns one `{ bar, notes }` for each time that a written bar is played. */
function groupBarOccurrences(notes) {
  const occurrences = [];
  for (const note of notes) {
    if (occurrences.at(-1)?.bar !== note.bar) occurrences.push({ bar: note.bar, notes: [] });
    occurrences.at(-1).notes.push(note);
  }
  return occurrences;
}

function selectBars(notes, { startBar, endBar }) {
  const occurrences = groupBarOccurrences(notes);
  // A bar of rests or tied notes has no onset, so the range narrows to the bars that have one.
  const bars = occurrences.map(({ bar }) => bar).filter((bar) => bar >= startBar && bar <= endBar);
  const [firstBar, lastBar] = [Math.min(...bars), Math.max(...bars)];
  const spans = [];
  let startIndex = -1;
  occurrences.forEach(({ bar }, index) => {
    if (bar === firstBar) startIndex = index;
    if (bar === lastBar && startIndex >= 0) spans.push(occurrences.slice(startIndex, index + 1));
  });
  return (least(spans, (span) => span.length) ?? []).flatMap((occurrence) => occurrence.notes);
}

function toExpectedNote(
  { midi, cents = 0, startSec, durationSec, bar = null, presence = 1, confidence = 1 },
  noteIndex,
) {
  return { noteIndex, midi, pitch: midi + cents / 100, startSec, durationSec, bar, presence, confidence };
}

/**
 * Returns the reference's notes in the passage, in time order and in the form of transcribed notes.
 * An uncertain note has a null `noteIndex`: it can explain a sound in the attempt, but gets no mark.
 */
export function selectPassage(reference, { barRange, timeRange }) {
  let notes = [
    ...reference.notes.map(toExpectedNote),
    ...(reference.uncertainNotes ?? []).map((note) => toExpectedNote(note, null)),
  ].sort((a, b) => a.startSec - b.startSec);
  if (barRange)
    notes = selectBars(
      notes.filter((note) => note.bar !== null),
      barRange,
    );
  if (timeRange) notes = notes.filter(({ startSec }) => startSec >= timeRange.startSec && startSec < timeRange.endSec);
  if (notes.every((note) => note.noteIndex === null)) {
    throw new ScoringError('no-match', `The reference has no notes in ${JSON.stringify({ barRange, timeRange })}`);
  }
  return notes;
}
