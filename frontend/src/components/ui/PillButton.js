import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { useColors, useStyles } from '../../styles/themeHooks';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'primary',
  text: 'primary',
  danger: 'danger',
  light: 'brandDeep',
  translucent: 'onBrand',
};

/**
 * `variant` is `filled`, `outlined`, `text` or `danger`, or `light` or `translucent` on a dark teal background.
 * `grow` shares the width of a Row.
 */
export default function PillButton({ label, icon, variant = 'filled', loading, disabled, grow, style, ...props }) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={Boolean(disabled || loading)}
      style={[styles.button, styles[variant], grow && styles.grow, disabled && styles.disabled, style]}
      {...props}
    >
      {loading && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !loading && <Icon name={icon} size={20} color={labelColor} />}
      <AppText bold centered color={labelColor} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      minHeight: 50,
      borderRadius: 25,
      paddingHorizontal: 20,
      paddingVertical: 8,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
    },
    filled: { backgroundColor: colors.primary },
    outlined: { borderWidth: 1, borderColor: colors.primary },
    text: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 8 },
    danger: { borderWidth: 1, borderColor: colors.danger },
    light: { backgroundColor: colors.onBrand },
    translucent: { backgroundColor: colors.brandOverlay },
    grow: { flexGrow: 1, flexShrink: 1 },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1 },
  });
