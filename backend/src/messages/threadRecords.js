import { getThreadId } from '@etudio/domain';

export function getThreadReference(db, message) {
  return db.doc(`threads/${getThreadId(message)}`);
}

/** Returns the query for the messages of one thread, newest first. */
export function queryThreadMessages(db, { teacherId, studentId }) {
  return db
    .collection('messages')
    .where('teacherId', '==', teacherId)
    .where('studentId', '==', studentId)
    .orderBy('sentAt', 'desc');
}
