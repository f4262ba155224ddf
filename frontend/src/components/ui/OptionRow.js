import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** One choice in a list. `role` is `radio` or `checkbox`. */
export default function OptionRow({ label, leading, checked, role = 'radio', onPress }) {
  return (
    <Touchable role={role} aria-label={label} aria-checked={checked} onPress={onPress} style={styles.row}>
      {leading}
      <AppText bold={checked} style={styles.label}>
        {label}
      </AppText>
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={checked ? 'primary' : 'secondaryText'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE + 4, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
