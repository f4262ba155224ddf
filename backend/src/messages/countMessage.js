import { getTeacherLinkId, isUnreadBy, listThreadMembers } from '@etudio/domain';
import { readRecord } from '../core/firestoreRecords.js';
import { sendNotification } from '../notifications/sendNotification.js';
import { buildLastMessage, getThreadReference } from './threadRecords.js';

/** Returns the fields to merge into `thread`, which is null before its first message. */
function buildThreadChanges(thread, message, link) {
  const { teacherId, studentId, sentAt } = message;
  const unreadCounts = {};
  for (const { id } of listThreadMembers(link)) {
    unreadCounts[id] = (thread?.unreadCounts[id] ?? 0) + (isUnreadBy(message, id) ? 1 : 0);
  }

  const changes = { teacherId, studentId, unreadCounts };
  // Trigger events can arrive out of order.
  if (thread?.lastMessage?.sentAt > sentAt) return changes;
  return { ...changes, lastMessage: buildLastMessage(message) };
}

/** Adds a new message to its thread's preview and unread counts, and alerts the others. A repeat does nothing. */
export async function countMessage(context, messageId) {
  const { db } = context;
  const messageReference = db.doc(`messages/${messageId}`);

  const countedMessage = await db.runTransaction(async (transaction) => {
    const message = await readRecord(messageReference, transaction);
    if (!message || message.isCounted) return null;
    const link = await readRecord(db.doc(`links/${getTeacherLinkId(message.teacherId, message.studentId)}`));
    if (!link) return null;

    const threadReference = getThreadReference(db, message);
    const thread = await readRecord(threadReference, transaction);
    transaction.set(threadReference, buildThreadChanges(thread, message, link), { merge: true });
    transaction.update(messageReference, { isCounted: true });
    return message;
  });
  if (!countedMessage) return;

  const { teacherId, studentId, senderId } = countedMessage;
  await sendNotification(context, { kind: 'message', teacherId, studentId, actorId: senderId });
}
