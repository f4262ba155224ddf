import { callFunction } from './clientService';

export function queryParentApprovals(studentId) {
  return { collection: 'parentApprovals', filters: [['studentId', '==', studentId]] };
}

export function queryParentsOfStudent(studentId) {
  const filters = [
    ['studentId', '==', studentId],
    ['kind', '==', 'parent'],
  ];
  return { collection: 'links', filters };
}

export function requestParentInvite(client, { requestId, studentId, email }) {
  return callFunction(client, 'requestParentInvite', { requestId, studentId, email });
}

export function approveParentInvite(client, inviteId) {
  return callFunction(client, 'approveParentInvite', { inviteId });
}

/** Declines a request, or undoes the caller's approval, also after the invited parent has joined. */
export function declineParentInvite(client, inviteId) {
  return callFunction(client, 'declineParentInvite', { inviteId });
}

export function archiveStudent(client, studentId) {
  return callFunction(client, 'archiveStudent', { studentId });
}

export function restoreStudent(client, studentId) {
  return callFunction(client, 'restoreStudent', { studentId });
}

export function createChildToken(client, studentId) {
  return callFunction(client, 'createChildToken', { studentId });
}

export function createChildCode(client, studentId) {
  return callFunction(client, 'createChildCode', { studentId });
}

export function redeemChildCode(client, code) {
  return callFunction(client, 'redeemChildCode', { code });
}

export function signOutChild(client, studentId) {
  return callFunction(client, 'signOutChild', { studentId });
}
