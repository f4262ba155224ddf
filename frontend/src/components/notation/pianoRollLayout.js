import { SYMBOL_ROW_HEIGHT } from './markPlacement';

const SECONDS_PER_PAGE = 60;
const WIDE_LAYOUT_WIDTH = 480;
const TIME_AXIS_HEIGHT = 14;
const BAND_PADDING = 8;
const MIN_ROW_COUNT = 8;
const MAX_ROW_HEIGHT = 4;
const MAX_PITCH_AXIS_HEIGHT = 96;
const PLAYHEAD_WIDTH = 3;

/** Returns the layout (see useNotationLayout) of a piano roll that is wrapped into lines `width` points wide. */
export function createPianoRollLayout({ notes, durationSec }, width) {
  const secondsPerLine = width < WIDE_LAYOUT_WIDTH ? 6 : 10;
  const pointsPerSecond = width / secondsPerLine;
  const midis = notes.length > 0 ? [...new Set(notes.map((note) => note.midi))] : [0];
  const [lowestMidi, highestMidi] = [Math.min(...midis), Math.max(...midis)];
  const rowCount = Math.max(MIN_ROW_COUNT, highestMidi - lowestMidi);
  const rowHeight = Math.min(MAX_ROW_HEIGHT, MAX_PITCH_AXIS_HEIGHT / rowCount);
  const bandHeight = Math.round(rowCount * rowHeight + 2 * BAND_PADDING);
  const noteThickness = rowHeight + 2;

  const lines = Array.from({ length: Math.ceil(durationSec / secondsPerLine) }, (_, lineIndex) => {
    const startSec = lineIndex * secondsPerLine;
    return {
      pointsPerSecond,
      noteThickness,
      height: SYMBOL_ROW_HEIGHT + bandHeight + TIME_AXIS_HEIGHT,
      bandTop: SYMBOL_ROW_HEIGHT,
      bandHeight,
      range: { timeRange: { startSec, endSec: Math.min(durationSec, startSec + secondsPerLine) } },
      bars: [],
      shapes: [],
    };
  });
  const getLineIndex = (timeSec) => Math.max(0, Math.min(lines.length - 1, Math.floor(timeSec / secondsPerLine)));
  const getX = (timeSec, lineIndex) => (timeSec - lineIndex * secondsPerLine) * pointsPerSecond;

  function findSpan(line, { timeRange }) {
    const lineRange = line.range.timeRange;
    const startSec = Math.max(timeRange.startSec, lineRange.startSec);
    const endSec = Math.min(timeRange.endSec, lineRange.endSec);
    if (endSec <= startSec) return null;
    return { left: (startSec - lineRange.startSec) * pointsPerSecond, width: (endSec - startSec) * pointsPerSecond };
  }

  function locateNote({ midi, startSec }) {
    const lineIndex = getLineIndex(startSec);
    const y = SYMBOL_ROW_HEIGHT + bandHeight / 2 + ((lowestMidi + highestMidi) / 2 - midi) * rowHeight;
    return { lineIndex, x: getX(startSec, lineIndex) + noteThickness / 2, y, isBelow: false };
  }

  function locateTime(timeSec) {
    if (timeSec < 0 || timeSec >= durationSec) return null;
    const lineIndex = getLineIndex(timeSec);
    return { lineIndex, left: getX(timeSec, lineIndex), width: PLAYHEAD_WIDTH };
  }

  notes.forEach((note, noteIndex) => {
    const timeRange = { startSec: note.startSec, endSec: note.startSec + note.durationSec };
    const { lineIndex, y } = locateNote(note);
    for (const line of lines.slice(lineIndex, getLineIndex(timeRange.endSec) + 1)) {
      const span = findSpan(line, { timeRange });
      if (!span) continue;
      // A note is a stroke with round caps, which add half of its thickness at each end.
      const length = Math.max(0.1, span.width - noteThickness - 1);
      line.shapes.push({ path: `M${span.left + noteThickness / 2} ${y}h${length}`, noteIndexes: [noteIndex] });
    }
  });

  return { lines, linesPerPage: SECONDS_PER_PAGE / secondsPerLine, locateNote, locateTime, findSpan };
}
