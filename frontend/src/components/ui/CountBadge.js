import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../styles/themeHooks';
import AppText from './AppText';

const MAX_SHOWN_COUNT = 99;

export default function CountBadge({ count, style }) {
  const styles = useStyles(createStyles);
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText size="caption" color="onBrand" bold centered maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    badge: { minWidth: 20, borderRadius: 12, paddingHorizontal: 6, paddingVertical: 2, backgroundColor: colors.record },
  });
