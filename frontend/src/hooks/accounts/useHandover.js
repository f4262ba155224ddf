import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { checkCredentials } from '../../api/credentialService';
import { createChildToken } from '../../api/familyService';
import useAdapters from '../useAdapters';
import useAsyncAction from '../useAsyncAction';
import useProfiles from '../useProfiles';
import useParentPin from './useParentPin';
import useSignIn from './useSignIn';

/** Opens the child's profile as soon as the parent has a PIN. Only the first handover on a phone needs the network. */
export default function useHandover(studentId) {
  const { getClient } = useAdapters();
  const { profiles, session, openProfile, removeProfile } = useProfiles();
  const { openWithToken } = useSignIn();
  const { status, replacePin } = useParentPin(session.userId);

  const { run, error } = useAsyncAction(async () => {
    const profile = profiles.find(({ userId }) => userId === studentId);
    if (profile) {
      if (await checkCredentials(getClient(studentId))) return openProfile(profile);
      // The revoked profile must be gone first, or its removal would sign out the new one.
      await removeProfile(studentId);
    }
    const { customToken } = await createChildToken(session.client, studentId);
    return openWithToken(customToken);
  });

  const handOver = useLatestCallback(run);
  useEffect(() => {
    if (status === 'set') handOver();
  }, [handOver, status]);

  return { needsPin: status === 'missing' || status === 'blocked', replacePin, error, retry: handOver };
}
