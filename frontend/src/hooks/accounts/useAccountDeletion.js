import { deleteAccount, deleteChildAccount } from '../../api/accountService';
import { confirmPassword } from '../../api/credentialService';
import useSession from '../useSession';
import useProfileRemoval from './useProfileRemoval';

export default function useAccountDeletion() {
  const { client } = useSession();
  const { signOutProfiles, eraseProfiles, dependentUserIds } = useProfileRemoval();

  async function deleteOwnAccount(password) {
    await confirmPassword(client, password);
    const { deletedUserIds } = await deleteAccount(client);
    await signOutProfiles(dependentUserIds);
    await eraseProfiles(deletedUserIds);
  }

  async function deleteChild(studentId, password) {
    await confirmPassword(client, password);
    await deleteChildAccount(client, studentId);
    await eraseProfiles([studentId]);
  }

  return { deleteOwnAccount, deleteChild };
}
