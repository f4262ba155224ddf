import { convertToRecord, idSchema, isUnreadBy, ROLES } from '@etudio/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { canReadStudentRecord } from '../core/access.js';
import { createRefusal } from '../core/errors.js';
import { readRecord, readRecords } from '../core/firestoreRecords.js';
import { getThreadReference, queryThreadMessages } from './threadRecords.js';

// The app shows a message as read once a later one is, so a long backlog needs no write for each message.
const MAX_MARKED_MESSAGE_COUNT = 200;

async function addReader(db, messageSnapshot, readerId) {
  const message = convertToRecord(messageSnapshot);
  const thread = await readRecord(getThreadReference(db, message));
  const messages = await readRecords(
    queryThreadMessages(db, message)
      .where('sentAt', '>=', new Date(thread?.readUntil?.[readerId] ?? 0))
      .startAt(messageSnapshot)
      .limit(MAX_MARKED_MESSAGE_COUNT),
  );

  const batch = db.batch();
  for (const { id } of messages.filter((earlierMessage) => isUnreadBy(earlierMessage, readerId))) {
    batch.update(db.doc(`messages/${id}`), { readBy: FieldValue.arrayUnion(readerId) });
  }
  await batch.commit();
}

/** Sets the reader's unread count to the number of counted messages that are newer than `messageSnapshot`. */
function resetUnreadCount(db, messageSnapshot, readerId) {
  const message = convertToRecord(messageSnapshot);
  const threadReference = getThreadReference(db, message);
  return db.runTransaction(async (transaction) => {
    const thread = await readRecord(threadReference, transaction);
    if (!thread) return;

    // The lock on the thread keeps `isCounted` stable. A lock on the query would delay new messages.
    const newerMessages = await readRecords(queryThreadMessages(db, message).endBefore(messageSnapshot));
    const unreadCount = newerMessages.filter((newer) => newer.isCounted && isUnreadBy(newer, readerId)).length;
    const changes = { unreadCounts: { [readerId]: unreadCount }, readUntil: { [readerId]: new Date(message.sentAt) } };
    transaction.set(threadReference, changes, { merge: true });
  });
}

/** Marks a message and the earlier ones of its thread as read by the caller. */
export const markMessagesRead = {
  roles: ROLES,
  schema: z.object({ messageId: idSchema }),
  async handler(context, { caller, input: { messageId } }) {
    const messageSnapshot = await context.db.doc(`messages/${messageId}`).get();
    if (!messageSnapshot.exists || !(await canReadStudentRecord(context, caller, messageSnapshot.data()))) {
      throw createRefusal('not-found', 'not-found', `message ${messageId} is not available to ${caller.id}`);
    }
    // In this order, a trigger that runs between the two steps sees the reader and does not count the message.
    await addReader(context.db, messageSnapshot, caller.id);
    await resetUnreadCount(context.db, messageSnapshot, caller.id);
  },
};
