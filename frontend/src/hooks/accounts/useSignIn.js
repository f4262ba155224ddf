import { signInWithPassword, signInWithToken } from '../../api/credentialService';
import { removePin } from '../../store/accounts/parentPin';
import useAdapters from '../useAdapters';
import useProfiles from '../useProfiles';

/** Returns the two ways to sign a user in and open their profile. */
export default function useSignIn() {
  const { getClient, secureStorage } = useAdapters();
  const { openProfile } = useProfiles();

  async function openWithPassword(credentials) {
    const profile = await signInWithPassword(getClient, credentials);
    // A forgotten or blocked PIN ends here, and the next handover asks for a new one.
    await removePin(secureStorage, profile.userId);
    await openProfile(profile);
  }

  async function openWithToken(customToken) {
    await openProfile(await signInWithToken(getClient, customToken));
  }

  return { openWithPassword, openWithToken };
}
