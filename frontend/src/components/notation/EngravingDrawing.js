import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import Svg, { G, Path, Text } from 'react-native-svg';
import { SYMBOL_ROW_HEIGHT } from './markPlacement';
import { getMarkColor } from './markStyles';
import SystemLabels from './SystemLabels';

const BAR_NUMBER_SIZE = 11;

/** One system of an engraving, with its notes in the colors of their marks. */
function EngravingDrawing({ line }) {
  const { colors, fonts } = useTheme();
  const { system, scale, notePaths } = line;
  const { fontFamily } = fonts.default;
  const firstBar = line.bars[0];
  return (
    <Svg width={line.width} height={line.height}>
      {line.index > 0 && (
        <Text
          x={firstBar.left}
          y={line.bandTop - 2}
          fontFamily={fontFamily}
          fontSize={BAR_NUMBER_SIZE}
          fill={colors.secondaryText}
        >
          {firstBar.bar}
        </Text>
      )}
      <G transform={`translate(0 ${SYMBOL_ROW_HEIGHT}) scale(${scale})`}>
        {system.paths.map((path, index) => (
          <Path key={index} d={path} fill={colors.text} />
        ))}
        {Object.entries(notePaths).map(([type, path]) => (
          <Path
            key={type}
            testID={`notes-${type}`}
            d={path}
            fill={type === 'unmarked' ? colors.text : getMarkColor(colors, type)}
          />
        ))}
      </G>
      <G transform={`translate(0 ${SYMBOL_ROW_HEIGHT})`}>
        <SystemLabels labels={system.labels} scale={scale} />
      </G>
    </Svg>
  );
}

export default memo(EngravingDrawing);
