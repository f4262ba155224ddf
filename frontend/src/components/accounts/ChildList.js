import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useChildLinks from '../../hooks/accounts/useChildLinks';
import InitialsAvatar from '../ui/InitialsAvatar';
import ListRow from '../ui/ListRow';
import PanelGroup from '../ui/PanelGroup';
import SectionHeading from '../ui/SectionHeading';

/** A parent's children, each leading to its settings, or nothing. */
export default function ChildList() {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { data: links = [] } = useChildLinks();
  if (links.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('account.children')} />
      <PanelGroup>
        {links.map(({ studentId, studentName }) => (
          <ListRow
            key={studentId}
            leading={<InitialsAvatar name={studentName} />}
            title={studentName}
            subtitle={t('account.childHint')}
            onPress={() => navigation.navigate('ChildSettings', { studentId })}
          />
        ))}
      </PanelGroup>
    </>
  );
}
