import { expireSession, hasSessionExpired, isSessionOpen } from '@etudio/domain';
import { createRefusal } from '../core/errors.js';
import { readRecord } from '../core/firestoreRecords.js';

const INSTANT_FIELDS = ['createdAt', 'startedAt', 'lastConnectedAt', 'expiresAt', 'endedAt'];

export function getSessionReference(db, sessionId) {
  return db.doc(`liveSessions/${sessionId}`);
}

export function saveSession(db, transaction, { id, ...fields }) {
  const instants = INSTANT_FIELDS.map((name) => [name, fields[name] === null ? null : new Date(fields[name])]);
  transaction.set(getSessionReference(db, id), { ...fields, ...Object.fromEntries(instants) });
}

/** Signals hold the phones' network addresses, so they are deleted when their session closes. */
export function deleteSignalingMessages(db, sessionId) {
  return db.recursiveDelete(getSessionReference(db, sessionId).collection('signalingMessages'));
}

/**
 * Replaces an open session of the participant `userId` with `getNextSession(session, now)`, and returns the result.
 * An expired session is closed instead, and a closed one is returned unchanged.
 */
export async function updateOpenSession({ db, getNow }, { sessionId, userId }, getNextSession) {
  const updatedSession = await db.runTransaction(async (transaction) => {
    const session = await readRecord(getSessionReference(db, sessionId), transaction);
    if (session?.teacherId !== userId && session?.studentId !== userId) {
      throw createRefusal('not-found', 'not-found', `${userId} is not a participant of live session ${sessionId}`);
    }
    if (!isSessionOpen(session)) return session;

    const now = getNow();
    const nextSession = hasSessionExpired(session, now) ? expireSession(session) : getNextSession(session, now);
    if (nextSession !== session) saveSession(db, transaction, nextSession);
    return nextSession;
  });

  if (!isSessionOpen(updatedSession)) await deleteSignalingMessages(db, sessionId);
  return updatedSession;
}
