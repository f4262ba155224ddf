import pLimit from 'p-limit';
import { signOutClient, watchSignOut } from '../api/credentialService';
import createObservableState from '../utils/createObservableState';
import { openGuestSession, openProfileSession } from './openSession';
import { clearCachedData, readProfileList, writeProfileList } from './profileStorage';

/**
 * Returns the external store of `{ profiles, session, error }`: who is signed in on this phone, and the open session.
 * Changes run one after another, so two never open or close a session at once.
 */
export default function createProfileManager(adapters) {
  const state = createObservableState({ profiles: [], session: null, error: null });
  const enqueueChange = pLimit(1);
  let signOutUnsubscribes = [];

  /** Removes any of `profiles`, open or not, that loses its credentials, and stops watching the earlier list. */
  function watchProfiles(profiles) {
    for (const unsubscribe of signOutUnsubscribes) unsubscribe();
    signOutUnsubscribes = profiles.map(({ userId }) =>
      watchSignOut(adapters.getClient(userId), () => removeProfile(userId)),
    );
  }

  function publishProfiles(profiles, session) {
    watchProfiles(profiles);
    state.update({ profiles, session, error: null });
  }

  async function closeSession() {
    watchProfiles([]);
    await state.getState().session?.close();
  }

  async function openSession(profiles, activeUserId) {
    await closeSession();
    const profile = profiles.find(({ userId }) => userId === activeUserId);
    const session = profile ? await openProfileSession(adapters, profile) : openGuestSession(adapters);
    publishProfiles(profiles, session);
  }

  async function saveProfiles(profiles, activeUserId) {
    await writeProfileList({ profiles, activeUserId });
    const { session } = state.getState();
    if (activeUserId === session.userId) publishProfiles(profiles, session);
    else await openSession(profiles, activeUserId);
  }

  function omitProfile(userId) {
    return state.getState().profiles.filter((profile) => profile.userId !== userId);
  }

  function removeProfile(userId) {
    return enqueueChange(async () => {
      const openUserId = state.getState().session.userId;
      await saveProfiles(omitProfile(userId), openUserId === userId ? null : openUserId);
      await signOutClient(adapters.getClient(userId));
      await clearCachedData(adapters.files, userId);
    });
  }

  async function restoreSession() {
    const { profiles, activeUserId } = await readProfileList();
    await openSession(profiles, activeUserId);
  }

  return {
    getSnapshot: state.getState,
    subscribe: state.subscribe,
    start: () => enqueueChange(restoreSession).catch((error) => state.update({ error })),
    stop: () => enqueueChange(closeSession),

    /** Adds a signed-in `profile`, `{ userId, role, email }`, to the phone when it is new, and opens it. */
    openProfile: (profile) =>
      enqueueChange(() => saveProfiles([...omitProfile(profile.userId), profile], profile.userId)),

    /** Signs a profile out and removes its cache. When it was open, no other profile opens in its place. */
    removeProfile,
  };
}
