import { getInviteStatus, OPEN_INVITE_STATUSES } from '@etudio/domain';
import { createRefusal } from '../../core/errors.js';
import { readRecord, readRecords } from '../../core/firestoreRecords.js';
import { findUserByEmail } from '../authUsers.js';

const REFUSAL_REASONS_BY_STATUS = { accepted: 'invite-used', expired: 'invite-expired' };

const UNSENT_INVITE_FIELDS = {
  studentId: null,
  birthDate: null,
  acceptedBy: null,
  sendCount: 0,
  delivery: null,
  sentAt: null,
  expiresAt: null,
};

export function getInviteReference(db, inviteId) {
  return db.doc(`invites/${inviteId}`);
}

/** An invite to another parent has an approval with the same id, which the child's parents can read. */
export function getApprovalReference(db, inviteId) {
  return db.doc(`parentApprovals/${inviteId}`);
}

/** A repeated request derives the same id, so it creates nothing twice. */
export function deriveInviteId(teacherId, requestId) {
  return `${teacherId}_${requestId}`;
}

export function queryOpenInvites(db, teacherId) {
  return db.collection('invites').where('teacherId', '==', teacherId).where('status', 'in', OPEN_INVITE_STATUSES);
}

/** Adds an invite to `transaction`, or refuses when the teacher has an open one to that email for that student. */
export async function addInvite({ db, getNow }, transaction, { id, ...fields }) {
  const query = queryOpenInvites(db, fields.teacherId).where('email', '==', fields.email);
  const openInvites = await readRecords(query, transaction);
  if (openInvites.some(({ studentName }) => studentName.toLowerCase() === fields.studentName.toLowerCase())) {
    throw createRefusal('already-exists', 'invite-duplicate', 'an open invite has this email and studentName');
  }
  transaction.create(getInviteReference(db, id), { ...UNSENT_INVITE_FIELDS, ...fields, createdAt: new Date(getNow()) });
}

/** Ends an invite that was not accepted, with the `status` revoked or declined. */
export function closeInvite(db, transaction, inviteId, status) {
  transaction.update(getInviteReference(db, inviteId), { status });
  transaction.delete(getApprovalReference(db, inviteId));
}

/** Returns the invite that `accessCode` can accept now, or refuses with the reason that it cannot. */
export async function requireUsableInvite({ db, getNow }, accessCode, transaction) {
  const invite = await readRecord(getInviteReference(db, accessCode.inviteId), transaction);
  const status = invite ? getInviteStatus(invite, getNow()) : 'revoked';
  if (status !== 'pending') {
    const reason = REFUSAL_REASONS_BY_STATUS[status] ?? 'invite-revoked';
    throw createRefusal('failed-precondition', reason, `invite status must be pending, received ${status}`);
  }
  if (accessCode.sendCount !== invite.sendCount) {
    throw createRefusal('failed-precondition', 'code-replaced', 'the invite was sent again with another code');
  }
  return invite;
}

/** Returns the account that has the invite's email, or null. Refuses when that account has another role. */
export async function findInvitedUser(context, invite) {
  const user = await findUserByEmail(context, invite.email);
  if (user && user.role !== invite.role) {
    throw createRefusal('failed-precondition', 'invite-role-conflict', `the account's role must be ${invite.role}`);
  }
  return user;
}
