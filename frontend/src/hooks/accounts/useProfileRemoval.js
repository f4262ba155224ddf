import { removePin } from '../../store/accounts/parentPin';
import { isChildProfile } from '../../store/accounts/profileSummaries';
import { clearUnsentWrites } from '../../store/profileStorage';
import useUnregisterDevice from '../notifications/useUnregisterDevice';
import useAdapters from '../useAdapters';
import useProfiles from '../useProfiles';

export default function useProfileRemoval() {
  const { files, secureStorage } = useAdapters();
  const { profiles, session, removeProfile } = useProfiles();
  const unregisterDevice = useUnregisterDevice();

  /** Unsent writes stay for each user's next sign-in. */
  async function signOutProfiles(userIds) {
    for (const userId of userIds) {
      unregisterDevice(userId);
      await removePin(secureStorage, userId);
      await removeProfile(userId);
    }
  }

  /** For deleted accounts: unsent writes and their recordings go too. */
  async function eraseProfiles(userIds) {
    await signOutProfiles(userIds);
    for (const userId of userIds) await clearUnsentWrites(files, userId);
  }

  // A child's profile opens with no PIN, so it must not stay on a phone that the parent has left.
  const childProfiles = session.role === 'parent' ? profiles.filter(isChildProfile) : [];
  return { signOutProfiles, eraseProfiles, dependentUserIds: childProfiles.map(({ userId }) => userId) };
}
