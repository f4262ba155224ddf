import { describeReason } from '../utils/errors';
import { setConnected } from './connectionSlice';
import createAppStore from './createAppStore';
import createMediaCache from './media/createMediaCache';
import { persistProfileState, readProfileState } from './profileStorage';
import createWriteQueue from './queue/createWriteQueue';
import { sendQueueEntry } from './queue/queueOperations';
import { writeQueueEntries } from './queue/queueStorage';
import { showToast } from './toastSlice';
import trackConnection from './trackConnection';

/** Returns the session of nobody: a store for the connection state and toasts, and the guest client. */
export function openGuestSession({ getClient, watchConnection }) {
  const store = createAppStore();
  const stopWatching = watchConnection((isConnected) => store.dispatch(setConnected(isConnected)));
  return { userId: null, role: null, client: getClient(null), store, close: stopWatching };
}

/** Restores a profile's stored state and starts its write queue. Nothing here waits for the network. */
export async function openProfileSession({ getClient, createMediaStore, files, watchConnection }, { userId, role }) {
  const store = createAppStore(await readProfileState(userId));
  const client = getClient(userId);
  const mediaStore = createMediaStore({ client, files });
  const mediaCache = createMediaCache({ userId, files, mediaStore });
  const services = { userId, role, client, files, mediaStore, mediaCache, store };

  const queue = createWriteQueue({
    store,
    sendEntry: (entry) => sendQueueEntry(services, entry),
    // On a full disk the entries stay in memory and are still sent.
    saveEntries: (entries) =>
      writeQueueEntries(userId, entries).catch(() => store.dispatch(showToast(describeReason('storage-full')))),
  });

  const stopPersisting = persistProfileState(userId, store);
  const stopWatching = trackConnection(services, { watchConnection, onReconnect: queue.resume });
  queue.resume();

  function closeSession() {
    queue.stop();
    stopWatching();
    return stopPersisting();
  }

  return { ...services, writeQueue: queue, close: closeSession };
}
