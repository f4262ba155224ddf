import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/themeHooks';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

const VARIANTS = {
  plain: { size: 60, fill: 'brandOverlay', iconColor: 'onBrand' },
  checked: { size: 60, fill: 'onBrand', iconColor: 'brandDeep' },
  accept: { size: 72, fill: 'successOnBrand', iconColor: 'brandDeep' },
  hangUp: { size: 72, fill: 'record', iconColor: 'onBrand', iconStyle: { transform: [{ rotate: '135deg' }] } },
};

/** A round call control above its label. `variant` is `plain`, `checked`, `accept` or `hangUp`. */
export default function CallButton({ icon = 'call', label, variant = 'plain', loading, disabled, ...props }) {
  const colors = useColors();
  const { size, fill, iconColor, iconStyle } = VARIANTS[variant];
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[fill] };
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={Boolean(disabled || loading)}
      style={[styles.button, disabled && styles.disabled]}
      {...props}
    >
      <View style={[styles.circle, circle]}>
        {loading ? (
          <ActivityIndicator color={colors[iconColor]} />
        ) : (
          <Icon name={icon} size={size * 0.44} color={iconColor} style={iconStyle} />
        )}
      </View>
      <AppText size="small" color="onBrand" centered maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function CallButtonRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', paddingVertical: 8 },
  button: { flex: 1, alignItems: 'center', gap: 8 },
  circle: { alignItems: 'center', justifyContent: 'center' },
  label: { fontWeight: '500' },
  disabled: { opacity: 0.45 },
});
