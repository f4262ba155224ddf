import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/themeHooks';
import Touchable from '../ui/Touchable';
import { isSameMark, SYMBOL_ROW_HEIGHT } from './markPlacement';
import { getMarkColor } from './markStyles';
import MarkSymbol, { SYMBOL_SIZE } from './MarkSymbol';
import { formatPosition } from './positionLabels';

const RING_SIZE = 24;

/**
 * The symbol of the errors at one position, and the area that a thumb can press. Several errors (in a chord or a
 * repeated bar) show the worst, and each press selects the next.
 */
function MarkTarget({ symbol, line, selectedMark, onPress }) {
  const { t } = useTranslation('notation');
  const colors = useColors();
  const { marks, isBelow, left, width } = symbol;
  const selectedIndex = marks.findIndex((mark) => isSameMark(mark, selectedMark));
  const shownMark = marks[selectedIndex] ?? marks[0];

  const hasTwoRows = line.symbols.some((other) => other.isBelow);
  const height = hasTwoRows ? line.height / 2 : line.height;
  const top = isBelow ? height : 0;
  const symbolY = isBelow ? line.height - SYMBOL_ROW_HEIGHT : SYMBOL_ROW_HEIGHT / 2;
  const noteY = shownMark.type === 'extra' ? symbolY : symbol.errors.find(({ mark }) => mark === shownMark).y;
  const centerAt = (y, size) => ({ left: symbol.x - left - size / 2, top: y - top - size / 2 });

  const errors = [...new Set(marks.map((mark) => t(`markTypes.${mark.type}`)))].join(', ');
  const Container = onPress ? Touchable : View;
  const roleProps = onPress ? { onPress: () => onPress(marks[(selectedIndex + 1) % marks.length]) } : { role: 'img' };
  return (
    <Container
      accessible
      aria-label={t('mark', { position: formatPosition(t, symbol.note), errors })}
      aria-selected={selectedIndex >= 0}
      style={[styles.positioned, { left, top, width, height }, !onPress && styles.inert]}
      {...roleProps}
    >
      <View style={[styles.positioned, styles.inert, centerAt(symbolY, SYMBOL_SIZE)]}>
        <MarkSymbol type={shownMark.type} />
      </View>
      {selectedIndex >= 0 && (
        <View
          style={[
            styles.positioned,
            styles.inert,
            styles.ring,
            centerAt(noteY, RING_SIZE),
            { borderColor: getMarkColor(colors, shownMark.type) },
          ]}
        />
      )}
    </Container>
  );
}

export default memo(MarkTarget);

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
  ring: { width: RING_SIZE, height: RING_SIZE, borderRadius: RING_SIZE / 2, borderWidth: 2 },
});
