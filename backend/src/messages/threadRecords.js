import { createMessagePreview, getThreadId } from '@etudio/domain';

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

/** Returns the `lastMessage` field of a thread whose newest message is the given record. */
export function buildLastMessage({ senderId, text, sentAt }) {
  return { senderId, text: createMessagePreview(text), sentAt: new Date(sentAt) };
}
