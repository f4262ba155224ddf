import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFirstName } from '../../../utils/names';
import FieldFrame from '../../forms/FieldFrame';
import AppText from '../../ui/AppText';
import Icon from '../../ui/Icon';
import Touchable from '../../ui/Touchable';

/** A parent's consent for the child of `invite`. */
export default function ConsentField({ invite, value, onChange, error }) {
  const { t } = useTranslation('accounts');
  return (
    <FieldFrame error={error}>
      <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
        <Icon name={value ? 'checkbox' : 'square-outline'} size={28} color={value ? 'primary' : 'secondaryText'} />
        <AppText size="small" style={styles.text}>
          {t('accept.consent', { name: getFirstName(invite.studentName), teacherName: invite.teacherName })}
        </AppText>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 4 },
  text: { flex: 1 },
});
