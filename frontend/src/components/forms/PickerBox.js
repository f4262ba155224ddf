import { useStyles } from '../../styles/themeHooks';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import FieldFrame, { createFieldBoxStyles } from './FieldFrame';

/** A field that shows `valueText` and opens a picker when pressed. */
export default function PickerBox({ label, hint, error, icon, valueText, placeholder, onPress }) {
  const styles = useStyles(createFieldBoxStyles);
  const text = valueText || placeholder;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon name={icon} size={20} color="secondaryText" />}
        <AppText color={valueText ? 'text' : 'secondaryText'} style={styles.value}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={18} color="secondaryText" />
      </Touchable>
    </FieldFrame>
  );
}
