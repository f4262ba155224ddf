import { callFunction } from './clientService';
import { filterByStudent } from './documentService';

const PAST_ASSIGNMENT_PAGE_SIZE = 5;

export function queryAssignment(assignmentId) {
  return { collection: 'assignments', id: assignmentId };
}

export function queryOpenAssignments(viewer, studentId) {
  const filters = [...filterByStudent(viewer, studentId), ['open', '==', true]];
  return { collection: 'assignments', filters, keepOffline: viewer.role !== 'teacher' };
}

/** A page of reviewed and withdrawn assignments, newest first. */
export function queryPastAssignments(viewer, studentId) {
  return {
    collection: 'assignments',
    filters: [...filterByStudent(viewer, studentId), ['open', '==', false]],
    order: ['createdAt', 'desc'],
    maxCount: PAST_ASSIGNMENT_PAGE_SIZE,
  };
}

export function queryStudioAssignments(teacherId) {
  const filters = [
    ['teacherId', '==', teacherId],
    ['open', '==', true],
  ];
  return { collection: 'assignments', filters, keepOffline: true };
}

export function createAssignments(client, request) {
  return callFunction(client, 'createAssignments', request);
}

export function updateAssignment(client, assignmentId, goal) {
  return callFunction(client, 'updateAssignment', { assignmentId, ...goal });
}

export function withdrawAssignment(client, assignmentId) {
  return callFunction(client, 'withdrawAssignment', { assignmentId });
}

export function markAssignmentReviewed(client, assignmentId) {
  return callFunction(client, 'markAssignmentReviewed', { assignmentId });
}
