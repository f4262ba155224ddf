import { isSameDay } from 'date-fns';

function convertQueueEntry({ id, payload, state, failureCount, createdAt }, { isOnline, newestSentAt }) {
  const isSending = state === 'waiting' && isOnline && failureCount === 0;
  // It will be stored after the newest message, whenever it was written.
  const sentAt = Math.max(createdAt, newestSentAt);
  return { id, ...payload, sentAt, readBy: [], deliveryState: isSending ? 'sending' : state };
}

/**
 * Returns the rows of a thread, newest first, from its stored `messages` (newest first) and its `unsentEntries` (oldest
 * first). A row is a message with `deliveryState`, `readerIds`, `startsDay` and `startsGroup`.
 */
export default function buildMessageRows({ messages, unsentEntries, isOnline }) {
  const newestSentAt = messages[0]?.sentAt ?? 0;
  const allMessages = [
    ...unsentEntries.map((entry) => convertQueueEntry(entry, { isOnline, newestSentAt })).reverse(),
    ...messages.map((message) => ({ ...message, deliveryState: 'sent' })),
  ];

  // Whoever read a message has read the earlier ones. Only the newest page is live, so older rows rely on this.
  const readerIds = new Set();
  return allMessages.map((message, index) => {
    for (const readerId of message.readBy) readerIds.add(readerId);
    const previousMessage = allMessages[index + 1];
    const startsDay = !previousMessage || !isSameDay(message.sentAt, previousMessage.sentAt);
    const startsGroup = startsDay || previousMessage.senderId !== message.senderId;
    return { ...message, readerIds: [...readerIds], startsDay, startsGroup };
  });
}
