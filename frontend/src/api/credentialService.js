import {
  EmailAuthProvider,
  getReactNativePersistence,
  onAuthStateChanged,
  reauthenticateWithCredential,
  reload,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updateCurrentUser,
} from 'firebase/auth';
import { createAppError } from '../utils/errors';
import rejectWhenSlow from './rejectWhenSlow';

const CREDENTIAL_CHECK_TIMEOUT_MS = 2000;

export function createAuthPersistence(storage) {
  return getReactNativePersistence(storage);
}

/** Runs `signIn(auth)` on the guest client, because the user's id is not known yet, then moves the user to their own. */
async function signInToOwnClient(getClient, signIn) {
  const guestAuth = getClient(null).auth;
  const { user } = await signIn(guestAuth);
  try {
    const { claims } = await user.getIdTokenResult();
    if (!claims.role) throw createAppError('no-role', `user ${user.uid} has no role claim`);
    await updateCurrentUser(getClient(user.uid).auth, user);
    return { userId: user.uid, role: claims.role, email: user.email };
  } finally {
    await signOut(guestAuth);
  }
}

/** Resolves with the profile `{ userId, role, email }`. */
export function signInWithPassword(getClient, { email, password }) {
  return rejectWhenSlow(signInToOwnClient(getClient, (auth) => signInWithEmailAndPassword(auth, email, password)));
}

/** Resolves with the profile `{ userId, role, email }`, where a child's `email` is null. */
export function signInWithToken(getClient, customToken) {
  return rejectWhenSlow(signInToOwnClient(getClient, (auth) => signInWithCustomToken(auth, customToken)));
}

/** Signs the client's user in again, which the server requires shortly before a deletion. */
export function confirmPassword({ auth: { currentUser } }, password) {
  const credential = EmailAuthProvider.credential(currentUser.email, password);
  return rejectWhenSlow(reauthenticateWithCredential(currentUser, credential));
}

async function reloadCurrentUser(auth) {
  await auth.authStateReady();
  // After a network failure, the next token refresh makes the same check.
  if (auth.currentUser) await reload(auth.currentUser).catch(() => null);
  return auth.currentUser;
}

/**
 * Asks the server about the client's credentials now; the SDK signs the client out when they were revoked.
 * Resolves with false in that case, and with true when they are valid or there is no prompt answer.
 */
export function checkCredentials({ auth }) {
  const timeout = new Promise((resolve) => setTimeout(() => resolve(true), CREDENTIAL_CHECK_TIMEOUT_MS));
  return Promise.race([reloadCurrentUser(auth).then(Boolean), timeout]);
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
