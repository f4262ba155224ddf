import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function ChoiceChip({ label, selected = false, icon, trailingIcon, disabled, ...props }) {
  const styles = useStyles(createStyles);
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Touchable aria-label={label} aria-selected={selected} disabled={disabled} style={styles.target} {...props}>
      <View style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText size="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    target: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
    chip: {
      minHeight: 36,
      borderRadius: 22,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      paddingHorizontal: 14,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1, fontWeight: '500' },
  });
