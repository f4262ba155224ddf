import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { useColors } from '../../styles/themeHooks';
import Icon from './Icon';
import Touchable from './Touchable';

/** A round icon button. `label` is read by screen readers; `color` and `fill` are names of theme colors. */
export default function IconAction({ icon, label, color = 'text', fill, size = MIN_TARGET_SIZE, disabled, ...props }) {
  const colors = useColors();
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[fill] };
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.action, circle, disabled && styles.disabled]}
      {...props}
    >
      <Icon name={icon} color={color} size={Math.round(size * (fill ? 0.46 : 0.58))} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});
