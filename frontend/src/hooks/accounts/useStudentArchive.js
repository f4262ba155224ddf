import { useTranslation } from 'react-i18next';
import { archiveStudent, restoreStudent } from '../../api/familyService';
import { getFirstName } from '../../utils/names';
import useAsyncAction from '../useAsyncAction';
import useConfirmedAction from '../useConfirmedAction';
import useSession from '../useSession';
import useToast from '../useToast';

export default function useStudentArchive({ studentId, studentName }) {
  const { t } = useTranslation('accounts');
  const { client } = useSession();
  const showToast = useToast();
  const name = getFirstName(studentName);

  const archive = useConfirmedAction(async () => {
    await archiveStudent(client, studentId);
    showToast(t('family.archived', { name }));
  });

  const restore = useAsyncAction(async () => {
    await restoreStudent(client, studentId);
    showToast(t('family.restored', { name }));
  });

  return { archive, restore };
}
