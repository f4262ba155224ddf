import { useMemo } from 'react';
import { createEngravingLayout } from './engravingLayout';
import { placeMarks } from './markPlacement';
import { createPianoRollLayout } from './pianoRollLayout';

const LAYOUT_FACTORIES = { engraving: createEngravingLayout, pianoRoll: createPianoRollLayout };

function findDimmedSpans(layout, line, passage, width) {
  if (!(line.range.barRange ? passage.barRange : passage.timeRange)) return [];
  const span = layout.findSpan(line, passage) ?? { left: 0, width: 0 };
  const right = span.left + span.width;
  return [
    { left: 0, width: span.left },
    { left: right, width: width - right },
  ].filter((dimmedSpan) => dimmedSpan.width > 1);
}

function findTroubleSpans(layout, line, troubleSpots) {
  return troubleSpots
    .filter((spot) => spot.errorRate > 0)
    .flatMap((spot) => {
      const span = layout.findSpan(line, { barRange: { startBar: spot.bar, endBar: spot.bar }, timeRange: spot });
      return span ? { ...span, spot } : [];
    });
}

/**
 * Lays out either kind of notation at `width`, in points. The `layout` has:
 * - `lines`, each with its `height`, the band that highlights fill, its `range`, `bars` and note `shapes`;
 * - `locateNote(note)`, returning `{ lineIndex, x, y, isBelow }`, where `isBelow` puts its symbol under the line;
 * - `locateTime(timeSec)`, returning the `{ lineIndex, left, width }` to highlight, or null;
 * - `findSpan(line, { barRange, timeRange })`, returning the `{ left, width }` of the range on that line, or null.
 *
 * `lines` are the layout's lines with marks and shading. They do not depend on the playhead, so they keep their identity.
 */
export default function useNotationLayout({ notation, width, marks, passage, troubleSpots }) {
  const { barRange, timeRange } = passage ?? {};
  const layout = useMemo(() => LAYOUT_FACTORIES[notation.kind](notation, width), [notation, width]);
  const lineMarks = useMemo(() => {
    // An attempt can be older than the notation, if the publisher has since replaced the score.
    const knownMarks = (marks ?? []).filter((mark) => notation.notes[mark.noteIndex ?? 0]);
    return placeMarks({ marks: knownMarks, notes: notation.notes, layout, width });
  }, [marks, notation, layout, width]);
  const lines = useMemo(
    () =>
      layout.lines.map((line, index) => ({
        ...line,
        ...lineMarks[index],
        index,
        width,
        dimmedSpans: findDimmedSpans(layout, line, { barRange, timeRange }, width),
        troubleSpans: findTroubleSpans(layout, line, troubleSpots ?? []),
      })),
    [layout, lineMarks, width, barRange, timeRange, troubleSpots],
  );
  return { layout, lines };
}
