import { randomUUID } from 'expo-crypto';

/** Returns a new document id. The app chooses ids, so that a repeated write or call creates nothing twice. */
export function createId() {
  return randomUUID();
}
