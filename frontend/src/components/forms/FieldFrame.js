import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS } from '../../styles/theme';
import AppText from '../ui/AppText';

/** A form control with its `label` above, and its `error` or `hint` below. */
export default function FieldFrame({ label, hint, error, children }) {
  return (
    <View style={styles.frame}>
      {Boolean(label) && (
        <AppText size="small" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText role="alert" aria-live="polite" size="small" color="danger">
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && (
        <AppText size="small" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** The styles of the box that text, select and date fields share. */
export const createFieldBoxStyles = (colors) =>
  StyleSheet.create({
    box: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 14,
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
    value: { flex: 1 },
  });

const styles = StyleSheet.create({
  frame: { gap: 6 },
  label: { fontWeight: '500' },
});
