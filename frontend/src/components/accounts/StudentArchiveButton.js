import { useTranslation } from 'react-i18next';
import useStudentArchive from '../../hooks/accounts/useStudentArchive';
import { getFirstName } from '../../utils/names';
import ConfirmDialog from '../ui/ConfirmDialog';
import ErrorBanner from '../ui/ErrorBanner';
import PillButton from '../ui/PillButton';

export default function StudentArchiveButton({ link }) {
  const { t } = useTranslation('accounts');
  const { archive, restore } = useStudentArchive(link);
  const name = getFirstName(link.studentName);
  return (
    <>
      <ErrorBanner error={restore.error} />
      {link.active ? (
        <PillButton variant="text" icon="archive-outline" label={t('family.archive')} onPress={archive.openDialog} />
      ) : (
        <PillButton
          variant="outlined"
          icon="arrow-undo-outline"
          label={t('family.restore')}
          loading={restore.isPending}
          onPress={restore.run}
        />
      )}
      <ConfirmDialog
        title={t('family.archiveTitle', { name })}
        message={t('family.archiveMessage', { name })}
        confirmLabel={t('family.confirmArchive')}
        destructive
        {...archive.dialogProps}
      />
    </>
  );
}
