import { callFunction } from './clientService';
import { filterByStudent } from './documentService';

export function queryAssignment(assignmentId) {
  return { collection: 'assignments', id: assignmentId };
}

export function queryOpenAssignments(viewer, studentId) {
  return {
    collection: 'assignments',
    filters: [...filterByStudent(viewer, studentId), ['open', '==', true]],
    keepOffline: true,
  };
}

export function markAssignmentReviewed(client, assignmentId) {
  return callFunction(client, 'markAssignmentReviewed', { assignmentId });
}
