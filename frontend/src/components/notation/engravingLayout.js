import { SYMBOL_ROW_HEIGHT } from './markPlacement';

const LINE_GAP = 8;
const LINES_PER_PAGE = 20;

function createLine(system, scale, noteIndexesByGlyphId) {
  const hasLowerStaff = system.glyphs.some((glyph) => glyph.staffIndex > 0);
  return {
    system,
    scale,
    height: Math.ceil(SYMBOL_ROW_HEIGHT + scale * system.height + (hasLowerStaff ? SYMBOL_ROW_HEIGHT : 0) + LINE_GAP),
    bandTop: SYMBOL_ROW_HEIGHT + scale * system.staffTop - LINE_GAP,
    bandHeight: scale * (system.staffBottom - system.staffTop) + 2 * LINE_GAP,
    range: { barRange: { startBar: system.bars[0].bar, endBar: system.bars.at(-1).bar } },
    bars: system.bars.map(({ bar, x, width }) => ({ bar, left: scale * x, width: scale * width })),
    shapes: system.glyphs.map((glyph) => ({ path: glyph.path, noteIndexes: noteIndexesByGlyphId.get(glyph.id) })),
  };
}

function findSpan(line, { barRange }) {
  const bars = line.bars.filter(({ bar }) => bar >= barRange.startBar && bar <= barRange.endBar);
  if (bars.length === 0) return null;
  return { left: bars[0].left, width: bars.at(-1).left + bars.at(-1).width - bars[0].left };
}

/** Returns the layout (see useNotationLayout) of an engraving that is `width` points wide. */
export function createEngravingLayout({ notes, timeline, systems, width: drawingWidth }, width) {
  const scale = width / drawingWidth;
  const noteIndexesByGlyphId = new Map();
  notes.forEach(({ glyphIds }, noteIndex) => {
    for (const id of glyphIds) noteIndexesByGlyphId.set(id, [...(noteIndexesByGlyphId.get(id) ?? []), noteIndex]);
  });
  const glyphsById = new Map(
    systems.flatMap(({ glyphs }, lineIndex) => glyphs.map((glyph) => [glyph.id, { ...glyph, lineIndex }])),
  );
  const lines = systems.map((system) => createLine(system, scale, noteIndexesByGlyphId));

  function locateNote({ glyphIds }) {
    const { lineIndex, x, y, staffIndex } = glyphsById.get(glyphIds[0]);
    return { lineIndex, x: scale * x, y: SYMBOL_ROW_HEIGHT + scale * y, isBelow: staffIndex > 0 };
  }

  function locateTime(timeSec) {
    const current = timeline.find(({ startSec, endSec }) => timeSec >= startSec && timeSec < endSec);
    if (!current) return null;
    const range = { barRange: { startBar: current.bar, endBar: current.bar } };
    // A bar that a repeat sign splits can lie on two lines; the latest note tells which half is playing.
    const note = notes.findLast(({ startSec }) => startSec >= current.startSec && startSec <= timeSec);
    const lineIndex = note ? locateNote(note).lineIndex : lines.findIndex((line) => findSpan(line, range));
    return { lineIndex, ...findSpan(lines[lineIndex], range) };
  }

  return { lines, linesPerPage: LINES_PER_PAGE, locateNote, locateTime, findSpan };
}
