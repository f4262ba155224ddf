import { MIN_TARGET_SIZE } from '../../styles/theme';
import { sortWorstFirst } from './markStyles';

export const SYMBOL_ROW_HEIGHT = 18;

// Errors that are closer than this, such as those of one chord, share a symbol.
const MIN_SYMBOL_DISTANCE = 7;
const MAX_EXTRA_OFFSET = 14;

export function isSameMark(first, second) {
  return first.noteIndex === second?.noteIndex && first.attemptTimeSec === second?.attemptTimeSec;
}

/** An extra note is not in the score, so it goes between the notes that were played before and after it. */
function locateExtraMark(mark, playedMarks, notes, layout) {
  const previousMark = playedMarks.findLast(({ attemptTimeSec }) => attemptTimeSec <= mark.attemptTimeSec);
  const nextMark = playedMarks.find(({ attemptTimeSec }) => attemptTimeSec > mark.attemptTimeSec);
  const note = notes[(previousMark ?? nextMark)?.noteIndex ?? 0];
  const position = layout.locateNote(note);
  if (!previousMark) return { ...position, note, x: position.x - MAX_EXTRA_OFFSET };

  const next = nextMark && layout.locateNote(notes[nextMark.noteIndex]);
  const hasNeighborOnLine = next?.lineIndex === position.lineIndex && next.x > position.x;
  const offset = hasNeighborOnLine ? Math.min(MAX_EXTRA_OFFSET, (next.x - position.x) / 2) : MAX_EXTRA_OFFSET;
  return { ...position, note, x: position.x + offset };
}

function locateErrors(marks, notes, layout) {
  const playedMarks = marks.filter(({ type }) => type !== 'extra' && type !== 'missed');
  return marks
    .filter(({ type }) => type !== 'correct')
    .map((mark) => {
      if (mark.type === 'extra') return { mark, ...locateExtraMark(mark, playedMarks, notes, layout) };
      return { mark, note: notes[mark.noteIndex], ...layout.locateNote(notes[mark.noteIndex]) };
    });
}

/** Returns one symbol per position of a row. Its target is thumb-sized, but stops halfway to the next symbol. */
function createRowSymbols(errors, width) {
  const symbols = [];
  for (const error of [...errors].sort((first, second) => first.x - second.x)) {
    const x = Math.max(MIN_SYMBOL_DISTANCE, Math.min(width - MIN_SYMBOL_DISTANCE, error.x));
    if (x - symbols.at(-1)?.x < MIN_SYMBOL_DISTANCE) symbols.at(-1).errors.push(error);
    else symbols.push({ x, isBelow: error.isBelow, note: error.note, errors: [error] });
  }
  return symbols.map((symbol, index) => {
    const [previous, next] = [symbols[index - 1], symbols[index + 1]];
    const left = Math.max(symbol.x - MIN_TARGET_SIZE / 2, previous ? (previous.x + symbol.x) / 2 : -Infinity);
    const right = Math.min(symbol.x + MIN_TARGET_SIZE / 2, next ? (next.x + symbol.x) / 2 : Infinity);
    return { ...symbol, marks: sortWorstFirst(symbol.errors.map(({ mark }) => mark)), left, width: right - left };
  });
}

/** Joins a line's note shapes into one path per mark type. A note that is played twice shows its worse mark. */
function joinShapesByMarkType(shapes, marksByNoteIndex) {
  const paths = {};
  for (const { path, noteIndexes } of shapes) {
    const [worstMark] = sortWorstFirst(noteIndexes.flatMap((noteIndex) => marksByNoteIndex.get(noteIndex) ?? []));
    const type = worstMark?.type ?? 'unmarked';
    paths[type] = (paths[type] ?? '') + path;
  }
  return paths;
}

/** Returns `{ notePaths, symbols }` for each line of a layout. */
export function placeMarks({ marks, notes, layout, width }) {
  const marksByNoteIndex = new Map(marks.map((mark) => [mark.noteIndex, mark]));
  const errors = locateErrors(marks, notes, layout);
  return layout.lines.map((line, lineIndex) => {
    const lineErrors = errors.filter((error) => error.lineIndex === lineIndex);
    const rows = [lineErrors.filter(({ isBelow }) => !isBelow), lineErrors.filter(({ isBelow }) => isBelow)];
    return {
      notePaths: joinShapesByMarkType(line.shapes, marksByNoteIndex),
      symbols: rows.flatMap((rowErrors) => createRowSymbols(rowErrors, width)),
    };
  });
}
