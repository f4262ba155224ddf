import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAccountStatus } from '../../api/accountService';
import { clearUnsentWrites } from '../profileStorage';
import { readQueueEntries } from '../queue/queueStorage';
import { getProfileKey } from '../versionedStorage';

const QUEUE_KEY_PATTERN = new RegExp(`^${getProfileKey('([^/]+)', 'queue')}$`);

async function listQueueUserIds() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.map((key) => key.match(QUEUE_KEY_PATTERN)?.[1]).filter(Boolean);
}

/** Erases the unsent writes and recordings of each user who is not in `profiles` and whose account was deleted. */
export default async function clearDeletedAccountWrites({ getClient, files }, profiles) {
  for (const userId of await listQueueUserIds()) {
    if (profiles.some((profile) => profile.userId === userId) || (await readQueueEntries(userId)).length === 0)
      continue;
    const { isDeleted } = await getAccountStatus(getClient(null), userId);
    if (isDeleted) await clearUnsentWrites(files, userId);
  }
}
