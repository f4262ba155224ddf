import { useTranslation } from 'react-i18next';
import ChildParentSection from '../../components/accounts/ChildParentSection';
import ChildPhoneSection from '../../components/accounts/ChildPhoneSection';
import DeletionRow from '../../components/accounts/DeletionRow';
import PanelGroup from '../../components/ui/PanelGroup';
import QueryView from '../../components/ui/QueryView';
import ScreenLayout from '../../components/ui/ScreenLayout';
import StateMessage from '../../components/ui/StateMessage';
import useAccountDeletion from '../../hooks/accounts/useAccountDeletion';
import useChildLinks from '../../hooks/accounts/useChildLinks';
import { getFirstName } from '../../utils/names';

export default function ChildSettingsScreen({ navigation, route }) {
  const { t } = useTranslation('accounts');
  const { studentId } = route.params;
  const childLinks = useChildLinks();
  const { deleteChild } = useAccountDeletion();
  const link = childLinks.data?.find((childLink) => childLink.studentId === studentId);

  if (!link) {
    return (
      <ScreenLayout title={t('account.children')}>
        <QueryView queries={[childLinks]}>
          {() => (
            <StateMessage
              icon="person-remove-outline"
              tone="gray"
              title={t('child.gone')}
              actionLabel={t('actions.done')}
              onAction={() => navigation.goBack()}
            />
          )}
        </QueryView>
      </ScreenLayout>
    );
  }

  const name = getFirstName(link.studentName);
  return (
    <ScreenLayout title={link.studentName}>
      <ChildPhoneSection link={link} />
      <ChildParentSection link={link} />
      <PanelGroup>
        <DeletionRow
          title={t('child.delete', { name })}
          message={t('child.deleteMessage', { name })}
          onDelete={(password) => deleteChild(studentId, password)}
        />
      </PanelGroup>
    </ScreenLayout>
  );
}
