import { StyleSheet } from 'react-native';
import { useStyles } from '../../styles/themeHooks';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** The status at the top of a call screen. A screen reader announces each change. */
export default function CallPill({ icon, iconColor = 'onBrand', label }) {
  const styles = useStyles(createStyles);
  return (
    <Row gap={8} accessible role="status" aria-live="polite" style={styles.pill}>
      <Icon name={icon} size={18} color={iconColor} />
      <AppText size="small" color="onBrand" bold maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    pill: {
      alignSelf: 'center',
      maxWidth: '100%',
      borderRadius: 20,
      paddingHorizontal: 14,
      paddingVertical: 8,
      backgroundColor: colors.brandOverlay,
    },
    label: { flexShrink: 1 },
  });
