import { callFunction } from './clientService';

// The server removes every recording before it answers.
const DELETION_TIMEOUT_MS = 300_000;

export function requestPasswordReset(client, email) {
  return callFunction(client, 'requestPasswordReset', { email });
}

/** Resolves with `{ deletedUserIds }`: the caller, and each child who had no other parent. */
export function deleteAccount(client) {
  return callFunction(client, 'deleteAccount', {}, DELETION_TIMEOUT_MS);
}

export function deleteChildAccount(client, studentId) {
  return callFunction(client, 'deleteChildAccount', { studentId }, DELETION_TIMEOUT_MS);
}

/** Resolves with `{ isDeleted }`. It needs no credentials. */
export function getAccountStatus(client, userId) {
  return callFunction(client, 'getAccountStatus', { userId });
}
