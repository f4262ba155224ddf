import { serverTimestamp } from 'firebase/firestore';
import { createDocumentOnce, filterByStudent } from './documentService';

export function queryComments(viewer, { studentId, assignmentId }) {
  return {
    collection: 'comments',
    filters: [...filterByStudent(viewer, studentId), ['assignmentId', '==', assignmentId]],
    order: ['createdAt', 'desc'],
  };
}

export function createComment(client, commentId, comment) {
  const fields = { ...comment, createdAt: serverTimestamp() };
  return createDocumentOnce(client, { collection: 'comments', id: commentId }, { fields, ownerField: 'authorId' });
}
