import { serverTimestamp } from 'firebase/firestore';
import { createDocumentOnce } from './documentService';

export function createMessage(client, messageId, message) {
  const fields = { ...message, sentAt: serverTimestamp(), readBy: [] };
  return createDocumentOnce(client, { collection: 'messages', id: messageId }, { fields, ownerField: 'senderId' });
}
