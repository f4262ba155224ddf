import {
  buildRingingSession,
  expireSession,
  hangUpSession,
  hasSessionExpired,
  idSchema,
  OPEN_SESSION_STATES,
} from '@etudio/domain';
import { z } from 'zod';
import { requireTeacherLink } from '../core/access.js';
import { createRefusal } from '../core/errors.js';
import { readRecord, readRecords } from '../core/firestoreRecords.js';
import { sendNotification } from '../notifications/sendNotification.js';
import { deleteSignalingMessages, getSessionReference, saveSession } from './sessionRecords.js';

function queryOpenSessions(db) {
  return db.collection('liveSessions').where('state', 'in', OPEN_SESSION_STATES);
}

async function requireAvailableStudent(db, transaction, { teacherId, studentId }, now) {
  const sessions = await readRecords(queryOpenSessions(db).where('studentId', '==', studentId), transaction);
  if (sessions.some((session) => session.teacherId !== teacherId && !hasSessionExpired(session, now))) {
    throw createRefusal('failed-precondition', 'student-busy', `student ${studentId} has an open live session`);
  }
}

/** Closes the teacher's open sessions, such as one left by a killed app, and returns their ids. */
async function closeTeacherSessions(db, transaction, teacherId, now) {
  const sessions = await readRecords(queryOpenSessions(db).where('teacherId', '==', teacherId), transaction);
  for (const session of sessions) {
    const isExpired = hasSessionExpired(session, now);
    saveSession(db, transaction, isExpired ? expireSession(session) : hangUpSession(session, teacherId, now));
  }
  return sessions.map(({ id }) => id);
}

function createSessionOnce({ db, getNow }, sessionId, link) {
  return db.runTransaction(async (transaction) => {
    const storedSession = await readRecord(getSessionReference(db, sessionId), transaction);
    if (storedSession) return { session: storedSession, isNew: false, closedSessionIds: [] };

    const now = getNow();
    await requireAvailableStudent(db, transaction, link, now);
    const closedSessionIds = await closeTeacherSessions(db, transaction, link.teacherId, now);
    const session = buildRingingSession(sessionId, link, now);
    saveSession(db, transaction, session);
    return { session, isNew: true, closedSessionIds };
  });
}

/** Rings a student, and returns the session with the teacher's room. */
export const startLiveSession = {
  roles: ['teacher'],
  schema: z.object({ sessionId: idSchema, studentId: idSchema }),
  requiresSubscription: true,
  async handler(context, { caller: { id: teacherId }, input: { sessionId, studentId } }) {
    const link = await requireTeacherLink(context, teacherId, studentId);
    const { session, isNew, closedSessionIds } = await createSessionOnce(context, sessionId, link);
    if (session.teacherId !== teacherId || session.studentId !== studentId) {
      throw createRefusal('already-exists', 'invalid-input', `sessionId ${sessionId} belongs to another call`);
    }

    await Promise.all(closedSessionIds.map((id) => deleteSignalingMessages(context.db, id)));
    if (isNew) {
      const notification = { kind: 'liveLesson', teacherId, studentId, actorId: teacherId, targetId: sessionId };
      await sendNotification(context, notification);
    }
    return { session, room: context.liveAudioRooms.issueRoom(teacherId, context.getNow()) };
  },
};
