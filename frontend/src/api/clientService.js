import { initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { SLOW_CALL_TIMEOUT_MS } from '../config/timeouts';
import rejectWhenSlow from './rejectWhenSlow';

const API_FUNCTION_NAME = 'etudio-api';

/**
 * Returns `getClient(userId)`, which gives `{ auth, firestore, functions }`. Each profile on the phone has its own named
 * Firebase app, so switching needs no network. `getClient(null)` is the guest client, which stores no credentials.
 * `configureClient` runs once on each new client.
 */
export function createClientRegistry({ options, authPersistence, configureClient }) {
  const clientsByUserId = new Map();

  function createClient(userId) {
    const app = initializeApp(options, userId ? `profile-${userId}` : 'guest');
    const auth = initializeAuth(app, { persistence: userId ? authPersistence : inMemoryPersistence });
    const client = { auth, firestore: getFirestore(app), functions: getFunctions(app) };
    configureClient?.(client);
    return client;
  }

  return function getClient(userId) {
    if (!clientsByUserId.has(userId)) clientsByUserId.set(userId, createClient(userId));
    return clientsByUserId.get(userId);
  };
}

async function refreshIdToken({ auth }) {
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
}

/** Runs the backend's callable named `operation` and returns its result. */
export async function callFunction(client, operation, input = {}, timeoutMs = SLOW_CALL_TIMEOUT_MS) {
  // The SDK's timeout excludes this refresh, and after a failed one it sends the call as if signed out.
  await rejectWhenSlow(refreshIdToken(client));
  const callApi = httpsCallable(client.functions, API_FUNCTION_NAME, { timeout: timeoutMs });
  const { data } = await callApi({ operation, input });
  return data;
}

/** Reconnects Firestore now. On React Native it cannot see the network return, and waits out up to 60 s of backoff. */
export async function reconnectClient(client) {
  await disableNetwork(client.firestore);
  await enableNetwork(client.firestore);
}
