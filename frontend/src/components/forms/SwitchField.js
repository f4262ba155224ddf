import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

/** A switch whose whole row is the touch target. */
export default function SwitchField({ label, hint, value, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText bold>{label}</AppText>
        {Boolean(hint) && (
          <AppText size="small" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
