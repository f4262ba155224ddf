import { reconnectClient } from '../api/clientService';
import { watchReachability } from '../api/documentService';
import { queryUser } from '../api/peopleService';
import { selectIsConnected, setConnected, setReachable } from './connectionSlice';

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

  function handleConnectionChange(isConnected) {
    if (isConnected === selectIsConnected(store.getState())) return;
    store.dispatch(setConnected(isConnected));
    restartUnreachableTimer();
    if (!isConnected) return;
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

  const stopWatchingConnection = watchConnection(handleConnectionChange);
  const stopWatchingServer = watchReachability(client, queryUser(userId), handleReachabilityChange);
  return () => {
    stopWatchingConnection();
    stopWatchingServer();
    clearTimeout(unreachableTimer);
  };
}
