import { getErrorReason, isRefusal } from '../../utils/errors';
import { createId } from '../../utils/ids';
import { selectIsConnected } from '../connectionSlice';
import { addEntry, removeEntry, selectQueueEntries, updateEntry } from './queueSlice';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Returns the queue of writes that can wait. `sendEntry` must be safe to repeat, and `saveEntries` must not reject.
 *
 * One entry of each kind is in flight at a time, so a long upload holds no message back. An entry waits for every
 * earlier entry with the same `orderKey`. A failure is retried with backoff; a refusal is kept until the user acts.
 */
export default function createWriteQueue({ store, sendEntry, saveEntries }) {
  const kindsInFlight = new Set();
  const retryTimersById = new Map();
  let isRunning = false;

  const getEntries = () => selectQueueEntries(store.getState());

  async function applyChange(action) {
    store.dispatch(action);
    await saveEntries(getEntries());
    sendReadyEntries();
  }

  function isReady(entry) {
    const isFirstInOrder = getEntries().find(({ orderKey }) => orderKey === entry.orderKey) === entry;
    return (
      entry.state === 'waiting' && isFirstInOrder && !retryTimersById.has(entry.id) && !kindsInFlight.has(entry.kind)
    );
  }

  function sendReadyEntries() {
    if (!isRunning || !selectIsConnected(store.getState())) return;
    for (const entry of getEntries()) {
      if (isReady(entry)) processEntry(entry);
    }
  }

  function cancelRetryTimer(id) {
    clearTimeout(retryTimersById.get(id));
    retryTimersById.delete(id);
  }

  function scheduleRetry({ id, failureCount }) {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => {
      retryTimersById.delete(id);
      sendReadyEntries();
    }, delayMs);
    retryTimersById.set(id, timer);
  }

  function recordFailure(entry, error) {
    if (isRefusal(error)) {
      return applyChange(updateEntry({ id: entry.id, state: 'refused', errorReason: getErrorReason(error) }));
    }
    scheduleRetry(entry);
    return applyChange(updateEntry({ id: entry.id, failureCount: entry.failureCount + 1 }));
  }

  async function processEntry(entry) {
    let failure = null;
    kindsInFlight.add(entry.kind);
    try {
      await sendEntry(entry);
    } catch (error) {
      failure = error;
    }
    kindsInFlight.delete(entry.kind);

    // A stopped queue saves nothing: the profile may be open again, with a newer queue that owns the storage.
    if (!isRunning) return;
    await (failure ? recordFailure(entry, failure) : applyChange(removeEntry(entry.id)));
  }

  return {
    /** Stores a write, then sends it when it can. Resolves with the entry's id once it is stored. */
    async enqueue({ id = createId(), kind, payload, orderKey = id }) {
      const entry = { id, kind, payload, orderKey, state: 'waiting', errorReason: null, failureCount: 0 };
      await applyChange(addEntry({ ...entry, createdAt: Date.now() }));
      return id;
    },

    retryEntry(id) {
      cancelRetryTimer(id);
      return applyChange(updateEntry({ id, state: 'waiting', errorReason: null }));
    },

    discardEntry(id) {
      cancelRetryTimer(id);
      return applyChange(removeEntry(id));
    },

    /** Sends what is waiting now, without waiting out any backoff. */
    resume() {
      isRunning = true;
      [...retryTimersById.keys()].forEach(cancelRetryTimer);
      sendReadyEntries();
    },

    stop() {
      isRunning = false;
      [...retryTimersById.keys()].forEach(cancelRetryTimer);
    },
  };
}
