import { serverTimestamp } from 'firebase/firestore';
import { callFunction } from './clientService';
import { createDocumentOnce } from './documentService';

const MESSAGE_PAGE_SIZE = 50;

/** `memberFilter` selects the viewer's documents: by `teacherId` for a teacher, by `studentId` for a family. */
export function queryThreads(memberFilter) {
  return { collection: 'threads', filters: [memberFilter], keepOffline: true };
}

/** The teacher links that `memberFilter` selects. Each has a thread, whose document appears with its first message. */
export function queryThreadLinks(memberFilter) {
  return { collection: 'links', filters: [memberFilter, ['kind', '==', 'teacher']], keepOffline: true };
}

export function queryMessages({ teacherId, studentId }) {
  const filters = [
    ['teacherId', '==', teacherId],
    ['studentId', '==', studentId],
  ];
  return { collection: 'messages', filters, order: ['sentAt', 'desc'], maxCount: MESSAGE_PAGE_SIZE };
}

export function createMessage(client, messageId, message) {
  const fields = { ...message, sentAt: serverTimestamp(), readBy: [] };
  return createDocumentOnce(client, { collection: 'messages', id: messageId }, { fields, ownerField: 'senderId' });
}

/** Marks `messageId` and the earlier messages of its thread as read by the caller. */
export function markMessagesRead(client, messageId) {
  return callFunction(client, 'markMessagesRead', { messageId });
}
