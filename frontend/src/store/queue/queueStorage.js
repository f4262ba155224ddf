import { getProfileKey, readValue, writeValue } from '../versionedStorage';

/** Returns the stored queue entries of a profile, open or not. */
export function readQueueEntries(userId) {
  return readValue(getProfileKey(userId, 'queue'), []);
}

export function writeQueueEntries(userId, entries) {
  return writeValue(getProfileKey(userId, 'queue'), entries);
}
