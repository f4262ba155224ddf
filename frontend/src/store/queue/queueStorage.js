import { getProfileKey, readValue, writeValue } from '../versionedStorage';

/** Returns the stored queue entries of a profile, open or not. */
export function readQueue(userId) {
  return readValue(getProfileKey(userId, 'queue'), []);
}

export function writeQueue(userId, entries) {
  return writeValue(getProfileKey(userId, 'queue'), entries);
}
