import { readRecords } from '../core/firestoreRecords.js';
import { updateOpenSession } from './sessionRecords.js';

/** Closes the sessions that both phones have left. A closed session has no `expiresAt`. */
export async function closeExpiredSessions({ db }, now) {
  const expiredSessions = await readRecords(db.collection('liveSessions').where('expiresAt', '<=', new Date(now)));
  for (const { id, teacherId } of expiredSessions) {
    await updateOpenSession({ db, getNow: () => now }, { sessionId: id, userId: teacherId }, (session) => session);
  }
}
