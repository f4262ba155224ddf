import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { checkCredentials } from '../../api/credentialService';
import { PROFILE_NAME_PREFERENCE } from '../../store/accounts/profileSummaries';
import { getDeviceTimeZone } from '../../utils/timeZone';
import useCurrentUser from '../useCurrentUser';
import useNow from '../useNow';
import usePreference from '../usePreference';
import useSession from '../useSession';
import useProfileRemoval from './useProfileRemoval';

/** A phone reports each of its time zones once, so that two phones in different zones do not overwrite each other. */
function useTimeZoneSync(user) {
  const { writeQueue } = useSession();
  const [reportedTimeZone, setReportedTimeZone] = usePreference('reportedTimeZone');
  const storedTimeZone = user?.timeZone;
  const now = useNow();

  // `now` is a dependency so that the zone is read again when the app returns to the foreground.
  useEffect(() => {
    const timeZone = getDeviceTimeZone();
    if (!storedTimeZone || timeZone === reportedTimeZone) return;
    setReportedTimeZone(timeZone);
    if (timeZone !== storedTimeZone) {
      writeQueue.enqueue({ kind: 'userUpdate', payload: { timeZone }, orderKey: 'timeZone' });
    }
  }, [now, reportedTimeZone, setReportedTimeZone, storedTimeZone, writeQueue]);
}

function useProfileNameSync(user) {
  const [, setProfileName] = usePreference(PROFILE_NAME_PREFERENCE);
  const name = user?.name;

  useEffect(() => {
    if (name) setProfileName(name);
  }, [name, setProfileName]);
}

/** An ID token outlives a revocation or deletion by up to an hour, so the user's document announces both. */
function useRemoteSignOut(user) {
  const { userId, client } = useSession();
  const eraseProfiles = useLatestCallback(useProfileRemoval().eraseProfiles);
  const isDeleted = user === null;
  const signedOutAt = user?.signedOutAt;

  useEffect(() => {
    if (isDeleted) eraseProfiles([userId]);
    else if (signedOutAt) checkCredentials(client);
  }, [client, eraseProfiles, isDeleted, signedOutAt, userId]);
}

/** Keeps the open profile and its user's document consistent with each other. */
export default function useProfileSync() {
  const { data: user } = useCurrentUser();
  useTimeZoneSync(user);
  useProfileNameSync(user);
  useRemoteSignOut(user);
}
