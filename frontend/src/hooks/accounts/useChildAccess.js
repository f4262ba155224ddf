import { useTranslation } from 'react-i18next';
import { declineParentInvite, queryParentsOfStudent, signOutChild } from '../../api/familyService';
import { getFirstName } from '../../utils/names';
import useConfirmedAction from '../useConfirmedAction';
import useLiveQuery from '../useLiveQuery';
import useSession from '../useSession';
import useToast from '../useToast';
import useProfileRemoval from './useProfileRemoval';

export function useParentLinks(studentId) {
  return useLiveQuery(queryParentsOfStudent(studentId));
}

export function useChildSignOut({ studentId, studentName }) {
  const { t } = useTranslation('accounts');
  const { client } = useSession();
  const { signOutProfiles } = useProfileRemoval();
  const showToast = useToast();

  return useConfirmedAction(async () => {
    await signOutChild(client, studentId);
    await signOutProfiles([studentId]);
    showToast(t('child.signedOut', { name: getFirstName(studentName) }));
  });
}

/** Undoes an accepted `approval`. The server then signs the child out everywhere, this phone included. */
export function useParentRemoval(approval) {
  const { client } = useSession();
  const { signOutProfiles } = useProfileRemoval();

  return useConfirmedAction(async () => {
    await declineParentInvite(client, approval.id);
    await signOutProfiles([approval.studentId]);
  });
}
