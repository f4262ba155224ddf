import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStyles } from '../../styles/themeHooks';
import EngravingDrawing from './EngravingDrawing';
import MarkTarget from './MarkTarget';
import PianoRollDrawing from './PianoRollDrawing';
import { formatLineRange, formatPosition } from './positionLabels';

const MIN_TROUBLE_OPACITY = 0.06;
const MAX_TROUBLE_OPACITY = 0.36;

function getTroubleOpacity(errorRate) {
  return MIN_TROUBLE_OPACITY + errorRate * (MAX_TROUBLE_OPACITY - MIN_TROUBLE_OPACITY);
}

/** One line of music. Highlights are views around the drawing, so that a moving playhead never redraws the SVG. */
function NotationLine({ line, currentLeft, currentWidth, selectedMark, onMarkPress, onBarPress }) {
  const { t } = useTranslation('notation');
  const styles = useStyles(createStyles);
  const Drawing = line.system ? EngravingDrawing : PianoRollDrawing;
  const band = [styles.band, { top: line.bandTop, height: line.bandHeight }];
  return (
    <View style={{ height: line.height }}>
      {line.troubleSpans.map(({ left, width, spot }, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={t('troubleSpot', {
            position: formatPosition(t, spot),
            percent: Math.round(100 * spot.errorRate),
          })}
          style={[band, styles.troubleSpot, { left, width, opacity: getTroubleOpacity(spot.errorRate) }]}
        />
      ))}
      {currentWidth > 0 && (
        <View
          testID="playhead"
          style={[band, styles.playhead, line.system && styles.currentBar, { left: currentLeft, width: currentWidth }]}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={t('line', { range: formatLineRange(t, line, line) })}
        style={[styles.column, styles.inert]}
      >
        <Drawing line={line} />
      </View>
      {line.dimmedSpans.map((span) => (
        <View key={span.left} testID="outside-passage" style={[styles.column, styles.inert, styles.dimmed, span]} />
      ))}
      {onBarPress &&
        line.bars.map(({ bar, left, width }) => (
          <Pressable
            key={left}
            role="button"
            aria-label={formatPosition(t, { bar })}
            onPress={() => onBarPress(bar)}
            style={({ pressed }) => [styles.column, { left, width }, pressed && styles.pressedBar]}
          />
        ))}
      {line.symbols.map((symbol, index) => (
        <MarkTarget key={index} symbol={symbol} line={line} selectedMark={selectedMark} onPress={onMarkPress} />
      ))}
    </View>
  );
}

export default memo(NotationLine);

const createStyles = (colors) =>
  StyleSheet.create({
    band: { position: 'absolute', borderRadius: 6 },
    column: { position: 'absolute', top: 0, bottom: 0 },
    inert: { pointerEvents: 'none' },
    troubleSpot: { backgroundColor: colors.danger },
    playhead: { backgroundColor: colors.accent },
    currentBar: { opacity: 0.22 },
    dimmed: { backgroundColor: colors.card, opacity: 0.72 },
    pressedBar: { backgroundColor: colors.primary, opacity: 0.16, borderRadius: 6 },
  });
