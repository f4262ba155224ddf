import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { formatClock } from '../../utils/dates';
import { getMarkColor } from './markStyles';

const TIME_LABEL_SIZE = 11;
const SECONDS_PER_LABEL = 2;

/** One line of a piano roll: time runs to the right, and higher notes are drawn higher. */
function PianoRollDrawing({ line }) {
  const { colors, fonts } = useTheme();
  const { bandTop, bandHeight, pointsPerSecond, notePaths } = line;
  const { startSec, endSec } = line.range.timeRange;
  const offsetsSec = Array.from({ length: Math.ceil(endSec - startSec) }, (_, index) => index);
  const gridLines = offsetsSec.slice(1).map((offsetSec) => `M${offsetSec * pointsPerSecond} ${bandTop}v${bandHeight}`);
  return (
    <Svg width={line.width} height={line.height}>
      <Rect
        y={bandTop}
        width={(endSec - startSec) * pointsPerSecond}
        height={bandHeight}
        rx={6}
        fill={colors.divider}
        opacity={0.4}
      />
      <Path d={gridLines.join('')} stroke={colors.divider} />
      {offsetsSec
        .filter((offsetSec) => offsetSec % SECONDS_PER_LABEL === 0)
        .map((offsetSec) => (
          <Text
            key={offsetSec}
            x={offsetSec * pointsPerSecond}
            y={line.height - 2}
            fontFamily={fonts.default.fontFamily}
            fontSize={TIME_LABEL_SIZE}
            fill={colors.secondaryText}
          >
            {formatClock(startSec + offsetSec)}
          </Text>
        ))}
      {Object.entries(notePaths).map(([type, path]) => (
        <Path
          key={type}
          testID={`notes-${type}`}
          d={path}
          stroke={type === 'unmarked' ? colors.text : getMarkColor(colors, type)}
          strokeWidth={line.noteThickness}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}

export default memo(PianoRollDrawing);
