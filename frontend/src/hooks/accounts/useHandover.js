import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { createChildToken } from '../../api/familyService';
import useAsyncAction from '../useAsyncAction';
import useProfiles from '../useProfiles';
import useParentPin from './useParentPin';
import useSignIn from './useSignIn';

/** Opens the child's profile as soon as the parent has a PIN. Only the first handover on a phone needs the network. */
export default function useHandover(studentId) {
  const { profiles, session, openProfile } = useProfiles();
  const { openWithToken } = useSignIn();
  const { status, replacePin } = useParentPin(session.userId);

  const { run, error } = useAsyncAction(async () => {
    const profile = profiles.find(({ userId }) => userId === studentId);
    if (profile) return openProfile(profile);
    const { customToken } = await createChildToken(session.client, studentId);
    return openWithToken(customToken);
  });

  const handOver = useLatestCallback(run);
  useEffect(() => {
    if (status === 'set') handOver();
  }, [handOver, status]);

  return { needsPin: status === 'missing' || status === 'blocked', replacePin, error, retry: handOver };
}
