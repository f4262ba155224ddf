import { reconnectClient } from '../api/clientService';
import { watchReachability } from '../api/documentService';
import { queryUser } from '../api/peopleService';
import { selectHasLink, setOnline, setReachable } from './connectionSlice';

// Firestore also loses the server for a moment when the app returns to the foreground or changes networks.
const UNREACHABLE_DELAY_MS = 10_000;

/** Keeps a session's connection state current, and calls `onReconnect` when it returns. Returns an unsubscribe. */
export default function trackConnection({ userId, client, store }, { watchConnection, onReconnect }) {
  let isReachable = true;
  let unreachableTimer;

  function restartUnreachableTimer() {
    clearTimeout(unreachableTimer);
    if (!isReachable) unreachableTimer = setTimeout(() => store.dispatch(setReachable(false)), UNREACHABLE_DELAY_MS);
  }

  function handleLinkChange(hasLink) {
    if (hasLink === selectHasLink(store.getState())) return;
    store.dispatch(setOnline(hasLink));
    restartUnreachableTimer();
    if (!hasLink) return;
    reconnectClient(client);
    onReconnect();
  }

  function handleReachabilityChange(value) {
    if (value === isReachable) return;
    isReachable = value;
    restartUnreachableTimer();
    if (!isReachable) return;
    store.dispatch(setReachable(true));
    onReconnect();
  }

  const stopWatchingLink = watchConnection(handleLinkChange);
  const stopWatchingServer = watchReachability(client, queryUser(userId), handleReachabilityChange);
  return () => {
    stopWatchingLink();
    stopWatchingServer();
    clearTimeout(unreachableTimer);
  };
}
