import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';

/** Row `index` of `count` rows that together look like one card with dividers, also in a virtualized list. */
export default function PanelItem({ index, count, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.item, index === 0 && styles.first, index === count - 1 && styles.last]}>
      <View style={[styles.content, index > 0 && styles.divided]}>{children}</View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    // The shadow's offset exceeds its blur, so that it never falls on the row above.
    item: { backgroundColor: colors.card, paddingHorizontal: 16, boxShadow: '0 3px 3px rgba(15, 23, 42, 0.07)' },
    first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
    last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
    content: { paddingVertical: 12 },
    divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  });
