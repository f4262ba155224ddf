import { useTranslation } from 'react-i18next';
import ChildParentSection from '../../components/accounts/ChildParentSection';
import ChildPhoneSection from '../../components/accounts/ChildPhoneSection';
import DeletionRow from '../../components/accounts/DeletionRow';
import PanelGroup from '../../components/ui/PanelGroup';
import QueryScreen from '../../components/ui/QueryScreen';
import ScreenLayout from '../../components/ui/ScreenLayout';
import useAccountDeletion from '../../hooks/accounts/useAccountDeletion';
import useChildLink from '../../hooks/accounts/useChildLink';
import useCloseForm from '../../hooks/useCloseForm';
import { getFirstName } from '../../utils/names';

function ChildSettings({ link }) {
  const { t } = useTranslation('accounts');
  const { deleteChild } = useAccountDeletion();
  const closeForm = useCloseForm();
  const name = getFirstName(link.studentName);

  async function handleDelete(password) {
    await deleteChild(link.studentId, password);
    closeForm(t('child.deleted', { name }));
  }

  return (
    <ScreenLayout title={link.studentName}>
      <ChildPhoneSection link={link} />
      <ChildParentSection link={link} />
      <PanelGroup>
        <DeletionRow
          title={t('child.delete', { name })}
          message={t('child.deleteMessage', { name })}
          onDelete={handleDelete}
        />
      </PanelGroup>
    </ScreenLayout>
  );
}

export default function ChildSettingsScreen({ route }) {
  const { t } = useTranslation('accounts');
  return (
    <QueryScreen title={t('account.children')} query={useChildLink(route.params.studentId)}>
      {(link) => <ChildSettings link={link} />}
    </QueryScreen>
  );
}
