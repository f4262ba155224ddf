import { emailEntrySchema } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { requestParentInvite } from '../../api/familyService';
import useRequestId from '../useRequestId';
import useSession from '../useSession';
import useSubmittableForm from '../useSubmittableForm';
import useToast from '../useToast';

export default function useParentInviteForm(studentId, onDone) {
  const { t } = useTranslation('accounts');
  const { client } = useSession();
  const showToast = useToast();
  const getRequestId = useRequestId();

  return useSubmittableForm(emailEntrySchema, { email: '' }, async ({ email }) => {
    await requestParentInvite(client, { requestId: getRequestId(email), studentId, email });
    showToast(t('family.approvalRequested'));
    onDone();
  });
}
