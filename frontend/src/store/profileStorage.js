import debounce from 'lodash.debounce';
import { clearCache, readCache, writeCache } from './cache/cacheStorage';
import { clearDirectory, getMediaDirectory, getRecordingDirectory } from './media/mediaPaths';
import { readQueueEntries } from './queue/queueStorage';
import { getProfileKey, readValue, removeValue, writeValue } from './versionedStorage';

const PROFILE_LIST_KEY = 'etudio/profiles';
const SAVE_DELAY_MS = 300;

/** Returns `{ profiles, activeUserId }`: who is signed in on this phone, each as `{ userId, role }`. */
export function readProfileList() {
  return readValue(PROFILE_LIST_KEY, { profiles: [], activeUserId: null });
}

export function writeProfileList(profileList) {
  return writeValue(PROFILE_LIST_KEY, profileList);
}

/** Returns the stored part of a profile's Redux state. */
export async function readProfileState(userId) {
  const [entries, preferences, queue] = await Promise.all([
    readCache(userId),
    readValue(getProfileKey(userId, 'preferences'), {}),
    readQueueEntries(userId),
  ]);
  return { cache: { entries, listenerCounts: {} }, preferences, queue };
}

/** Saves the cache and the preferences shortly after each change. Returns a function that saves once more and stops. */
export function persistProfileState(userId, store) {
  let storedEntries = store.getState().cache.entries;
  let storedPreferences = store.getState().preferences;
  let lastSave = Promise.resolve();

  async function saveChanges() {
    const { cache, preferences } = store.getState();
    if (preferences !== storedPreferences) await writeValue(getProfileKey(userId, 'preferences'), preferences);
    storedPreferences = preferences;
    storedEntries = await writeCache(userId, cache.entries, storedEntries);
  }

  function enqueueSave() {
    // A failed save, as on a full disk, is repeated after the next change.
    lastSave = lastSave.then(saveChanges).catch(() => null);
  }

  const scheduleSave = debounce(enqueueSave, SAVE_DELAY_MS, { maxWait: SAVE_DELAY_MS });
  const unsubscribe = store.subscribe(scheduleSave);

  return function stopPersisting() {
    unsubscribe();
    scheduleSave.flush();
    return lastSave;
  };
}

/** Removes what the server can send again. Unsent writes stay for the user's next sign-in. */
export async function clearCachedData(files, userId) {
  await clearCache(userId);
  await removeValue(getProfileKey(userId, 'preferences'));
  await clearDirectory(files, getMediaDirectory(userId));
}

export async function clearUnsentWrites(files, userId) {
  await removeValue(getProfileKey(userId, 'queue'));
  await clearDirectory(files, getRecordingDirectory(userId));
}
