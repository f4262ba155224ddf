import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';

/** The bar that holds a screen's main action. Without children it only keeps content clear of the home indicator. */
export default function ActionFooter({ children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  if (!children) return <View style={{ height: insets.bottom }} />;
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    footer: { backgroundColor: colors.card, boxShadow: '0 -2px 6px rgba(15, 23, 42, 0.07)' },
    content: { ...CONTENT_COLUMN, paddingHorizontal: 16, paddingVertical: 12, gap: 8 },
  });
