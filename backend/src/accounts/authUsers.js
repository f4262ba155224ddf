import { createHash } from 'node:crypto';
import { createRefusal } from '../core/errors.js';
import { readRecord, readUser } from '../core/firestoreRecords.js';

// The longest that a request can run.
const EMAIL_LOCK_LIFETIME_MS = 300_000;

async function findAuthUserId(auth, email) {
  const { users } = await auth.getUsers([{ email }]);
  return users[0]?.uid ?? null;
}

/** Returns the user record that signs in with `email`, or null. An Auth user with no document is not an account. */
export async function findUserByEmail({ auth, db }, email) {
  const userId = await findAuthUserId(auth, email);
  return userId && readUser(db, userId);
}

function acquireEmailLock({ db, getNow }, reference) {
  return db.runTransaction(async (transaction) => {
    const lock = await readRecord(reference, transaction);
    if (lock && lock.deleteAt > getNow()) {
      throw createRefusal('aborted', 'account-busy', 'another request is creating an account for this email');
    }
    transaction.set(reference, { deleteAt: new Date(getNow() + EMAIL_LOCK_LIFETIME_MS) });
  });
}

/**
 * Runs `createAccount` while no other request can use `email`, or refuses when it has an account. Anyone with the API
 * key can register an Auth user for any address, so one without a document is deleted, never given the role.
 */
export async function withUnusedEmail(context, email, createAccount) {
  const { auth, db } = context;
  const lockReference = db.doc(`emailLocks/${createHash('sha256').update(email).digest('hex')}`);
  await acquireEmailLock(context, lockReference);
  try {
    const userId = await findAuthUserId(auth, email);
    if (userId && (await readUser(db, userId))) {
      throw createRefusal('already-exists', 'account-exists', 'email already belongs to an account');
    }
    if (userId) await auth.deleteUser(userId);
    return await createAccount();
  } finally {
    await lockReference.delete();
  }
}

/**
 * Creates an Auth user with `role`, and returns the result of `saveUser(userId)`, which must write its document.
 * Auth has no transactions, so the Auth user is deleted again when that document was not written.
 */
export async function withNewAuthUser({ auth, db }, { role, ...properties }, saveUser) {
  const { uid } = await auth.createUser(properties);
  try {
    await auth.setCustomUserClaims(uid, { role });
    return await saveUser(uid);
  } catch (error) {
    if (!(await readUser(db, uid))) await auth.deleteUser(uid);
    throw error;
  }
}
