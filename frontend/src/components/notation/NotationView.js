import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { CONTENT_COLUMN } from '../../styles/theme';
import { isSameMark } from './markPlacement';
import NotationLine from './NotationLine';
import PageSelector, { PAGE_SELECTOR_HEIGHT } from './PageSelector';
import useNotationLayout from './useNotationLayout';
import usePagedLines from './usePagedLines';

// The padding of a screen and of a card, on both sides. It predicts the width for the frame before onLayout.
const EXPECTED_INSET = 64;

/**
 * Draws a notation file of either kind (docs/catalog.md) across the width of its parent, which does the scrolling.
 *
 * `currentTimeSec` is a time in the reference. `passage` is `{ barRange, timeRange }` and dims the rest. `troubleSpots`
 * are `[{ bar?, startSec, endSec, errorRate }]`. `onCurrentLineChange` receives the `{ y, height }` of the line that is
 * playing, measured from the top of this view. Keep the identity of `marks`, `troubleSpots` and the passage's ranges
 * between renders, or every line is redrawn.
 */
export default function NotationView({
  notation,
  marks,
  currentTimeSec,
  passage,
  troubleSpots,
  selectedMark,
  onMarkPress,
  onBarPress,
  onCurrentLineChange,
}) {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || Math.min(windowWidth, CONTENT_COLUMN.maxWidth) - EXPECTED_INSET;
  const { layout, lines } = useNotationLayout({ notation, width, marks, passage, troubleSpots });

  const current = Number.isFinite(currentTimeSec) ? layout.locateTime(currentTimeSec) : null;
  const hasSelectedMark = (line) =>
    line.symbols.some((symbol) => symbol.marks.some((mark) => isSameMark(mark, selectedMark)));
  const { pageLines, pageIndex, pageCount, setPageIndex } = usePagedLines(lines, layout.linesPerPage, {
    passageLineIndex: lines.findIndex((line) => line.dimmedSpans[0]?.width !== width),
    selectedLineIndex: selectedMark ? lines.findIndex(hasSelectedMark) : -1,
    currentLineIndex: current?.lineIndex ?? -1,
  });

  const handleMarkPress = useLatestCallback((mark) => onMarkPress(mark));
  const handleBarPress = useLatestCallback((bar) => onBarPress(bar));
  const handleCurrentLineChange = useLatestCallback((frame) => onCurrentLineChange?.(frame));

  const currentLine = pageLines.find((line) => line.index === current?.lineIndex);
  const currentHeight = currentLine?.height;
  const currentY = pageLines
    .filter((line) => line.index < currentLine?.index)
    .reduce((y, line) => y + line.height, pageCount > 1 ? PAGE_SELECTOR_HEIGHT : 0);
  useEffect(() => {
    if (currentHeight) handleCurrentLineChange({ y: currentY, height: currentHeight });
  }, [currentY, currentHeight, handleCurrentLineChange]);

  return (
    <View testID="notation" onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}>
      {pageCount > 1 && (
        <PageSelector pageIndex={pageIndex} pageCount={pageCount} lines={pageLines} onChange={setPageIndex} />
      )}
      {pageLines.map((line) => (
        <NotationLine
          key={line.index}
          line={line}
          currentLeft={line === currentLine ? current.left : 0}
          currentWidth={line === currentLine ? current.width : 0}
          selectedMark={selectedMark}
          onMarkPress={onMarkPress && handleMarkPress}
          onBarPress={onBarPress && handleBarPress}
        />
      ))}
    </View>
  );
}
