import {
  getReactNativePersistence,
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updateCurrentUser,
} from 'firebase/auth';
import { createAppError } from '../utils/errors';

export function createAuthPersistence(storage) {
  return getReactNativePersistence(storage);
}

/** Moves a user who signed in on the guest client to their own client, and returns the profile `{ userId, role }`. */
async function transferToOwnClient(getClient, user) {
  try {
    const { claims } = await user.getIdTokenResult();
    if (!claims.role) throw createAppError('no-role', `user ${user.uid} has no role claim`);
    await updateCurrentUser(getClient(user.uid).auth, user);
    return { userId: user.uid, role: claims.role };
  } finally {
    await signOut(getClient(null).auth);
  }
}

export async function signInWithPassword(getClient, { email, password }) {
  const { user } = await signInWithEmailAndPassword(getClient(null).auth, email, password);
  return transferToOwnClient(getClient, user);
}

export async function signInWithToken(getClient, customToken) {
  const { user } = await signInWithCustomToken(getClient(null).auth, customToken);
  return transferToOwnClient(getClient, user);
}

export function signOutClient(client) {
  return signOut(client.auth);
}

/** Calls `onSignedOut` when the client has no credentials, also when the server revoked them. Returns an unsubscribe. */
export function watchSignOut(client, onSignedOut) {
  return onAuthStateChanged(client.auth, (user) => {
    if (!user) onSignedOut();
  });
}
