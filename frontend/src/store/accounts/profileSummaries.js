import { readQueueEntries } from '../queue/queueStorage';
import { getProfileKey, readValue } from '../versionedStorage';

/** The preference in which an open profile leaves its user's name for the other profiles on the phone. */
export const PROFILE_NAME_PREFERENCE = 'profileName';

export function isChildProfile(profile) {
  return profile.email === null;
}

/** Returns `{ profile, name, queueEntries }` for a profile that is not open. `name` is null until it has been online. */
export async function readProfileSummary(profile) {
  const [preferences, queueEntries] = await Promise.all([
    readValue(getProfileKey(profile.userId, 'preferences'), {}),
    readQueueEntries(profile.userId),
  ]);
  return { profile, name: preferences[PROFILE_NAME_PREFERENCE] ?? null, queueEntries };
}
