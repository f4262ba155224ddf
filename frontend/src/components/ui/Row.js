import { StyleSheet, View } from 'react-native';

/** Lays out its children side by side. `spread` pushes them apart and `wrap` lets them flow onto more lines. */
export default function Row({ gap = 12, spread = false, wrap = false, style, ...props }) {
  return (
    <View
      style={[styles.row, { rowGap: gap, columnGap: gap }, spread && styles.spread, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
