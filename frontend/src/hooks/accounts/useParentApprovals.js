import { useTranslation } from 'react-i18next';
import { approveParentInvite, declineParentInvite, queryParentApprovals } from '../../api/familyService';
import useAsyncAction from '../useAsyncAction';
import useLiveQuery from '../useLiveQuery';
import useSession from '../useSession';
import useToast from '../useToast';

export function useParentApprovals(studentId) {
  return useLiveQuery(studentId && queryParentApprovals(studentId));
}

export function useApprovalActions({ id, email, teacherName }) {
  const { t } = useTranslation('accounts');
  const { client } = useSession();
  const showToast = useToast();

  const approve = useAsyncAction(async () => {
    const { isDelivered } = await approveParentInvite(client, id);
    showToast(isDelivered ? t('invite.sent', { email }) : t('approvals.undelivered', { teacherName }));
  });
  const decline = useAsyncAction(() => declineParentInvite(client, id));

  return { approve, decline };
}
