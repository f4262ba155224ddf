import { doc, updateDoc } from 'firebase/firestore';
import { callFunction } from './clientService';

// The server copies up to 70 MB of files.
const COPY_TIMEOUT_MS = 120_000;

function queryLibraryContent(filter) {
  return { collection: 'content', filters: [filter, ['archived', '==', false]], keepOffline: true };
}

export function queryContent(contentId) {
  return { collection: 'content', id: contentId };
}

export function queryPublisherContent() {
  return queryLibraryContent(['source', '==', 'publisher']);
}

export function queryOwnContent(teacherId) {
  return queryLibraryContent(['ownerId', '==', teacherId]);
}

export function querySharedContent(teacherId) {
  return queryLibraryContent(['sharedWithIds', 'array-contains', teacherId]);
}

export function queryLessonShares(teacherId, contentId) {
  const filters = [
    ['fromTeacherId', '==', teacherId],
    ['contentId', '==', contentId],
  ];
  return { collection: 'lessonShares', filters };
}

export function createContent(client, content) {
  return callFunction(client, 'createContent', content);
}

export function updateContent(client, { contentId, ...details }) {
  return updateDoc(doc(client.firestore, 'content', contentId), details);
}

export function retryContentProcessing(client, { contentId, feedbackEnabled }) {
  return callFunction(client, 'retryContentProcessing', { contentId, feedbackEnabled });
}

export function deleteContent(client, contentId) {
  return callFunction(client, 'deleteContent', { contentId });
}

export function copyContent(client, { sourceContentId, contentId }) {
  return callFunction(client, 'copyContent', { sourceContentId, contentId }, COPY_TIMEOUT_MS);
}

export function findTeacher(client, email) {
  return callFunction(client, 'findTeacher', { email });
}

export function shareContent(client, { contentId, teacherId }) {
  return callFunction(client, 'shareContent', { contentId, teacherId });
}

export function unshareContent(client, { contentId, teacherId }) {
  return callFunction(client, 'unshareContent', { contentId, teacherId });
}
