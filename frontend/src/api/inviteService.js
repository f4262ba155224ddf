import { OPEN_INVITE_STATUSES } from '@etudio/domain';
import { callFunction } from './clientService';

export function queryOpenInvites(teacherId) {
  const filters = [
    ['teacherId', '==', teacherId],
    ['status', 'in', OPEN_INVITE_STATUSES],
  ];
  return { collection: 'invites', filters };
}

/** Resolves with `{ inviteId, isDelivered }`. The invite exists also when its email could not be sent. */
export function createInvite(client, invite) {
  return callFunction(client, 'createInvite', invite);
}

export function resendInvite(client, inviteId) {
  return callFunction(client, 'resendInvite', { inviteId });
}

export function revokeInvite(client, inviteId) {
  return callFunction(client, 'revokeInvite', { inviteId });
}

/** Resolves with what an invite code or a child's sign-in code is for, and leaves it unused. */
export function previewCode(client, code) {
  return callFunction(client, 'previewCode', { code });
}

export function acceptInviteWithNewAccount(client, acceptance) {
  return callFunction(client, 'acceptInviteWithNewAccount', acceptance);
}

export function acceptInviteWithOwnAccount(client, acceptance) {
  return callFunction(client, 'acceptInviteWithOwnAccount', acceptance);
}
