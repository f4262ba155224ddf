import { INVITE_LIFETIME_DAYS } from '@etudio/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { warn } from 'firebase-functions/logger';
import { readUser } from '../../core/firestoreRecords.js';
import { consumeRateLimit } from '../../core/rateLimit.js';
import { createAccessCode } from '../accessCodes.js';
import { buildInviteEmail } from '../emails/inviteEmail.js';
import { getInviteReference } from './inviteRecords.js';

const TEACHER_LIMIT = { name: 'invitesByTeacher', maxCount: 100, windowMs: millisecondsInDay };
const RECIPIENT_LIMIT = { name: 'invitesToRecipient', maxCount: 10, windowMs: millisecondsInDay };

export async function consumeInviteLimits(context, { teacherId, email }) {
  await consumeRateLimit(context, RECIPIENT_LIMIT, `${teacherId}/${email}`);
  await consumeRateLimit(context, TEACHER_LIMIT, teacherId);
}

/** Makes `invite` pending for a full lifetime with a new code, which replaces any earlier one. Returns the code. */
export function renewInvite(context, transaction, { id, sendCount: previousSendCount = 0 }) {
  const now = context.getNow();
  const sendCount = previousSendCount + 1;
  transaction.update(getInviteReference(context.db, id), {
    status: 'pending',
    sendCount,
    delivery: 'sending',
    sentAt: new Date(now),
    expiresAt: new Date(now + INVITE_LIFETIME_DAYS * millisecondsInDay),
  });
  return createAccessCode(context, transaction, { kind: 'invite', inviteId: id, sendCount });
}

async function trySendingEmail({ mailer }, email, inviteId) {
  try {
    await mailer.sendEmail(email);
    return true;
  } catch (error) {
    warn(`the email of invite ${inviteId} was not sent: ${error.message}`);
    return false;
  }
}

/** Emails `code`, records the outcome for the teacher, and returns whether the SMTP server accepted the email. */
export async function deliverInvite(context, { invite, code }) {
  const { db, invitePageUrl } = context;
  const teacher = await readUser(db, invite.teacherId);
  const email = buildInviteEmail({ invite, teacherName: teacher.name, code, invitePageUrl });
  const isDelivered = await trySendingEmail(context, email, invite.id);
  await getInviteReference(db, invite.id).update({ delivery: isDelivered ? 'sent' : 'failed' });
  return isDelivered;
}
