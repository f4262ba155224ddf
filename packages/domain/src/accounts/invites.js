import { z } from 'zod';
import { calendarDateSchema, emailSchema, instrumentSchema, nameSchema } from '../common/fieldSchemas.js';
import { isMinor, isValidBirthDate } from './age.js';

export const INVITE_LIFETIME_DAYS = 14;

/** The statuses of the invites that a teacher still sees. */
export const OPEN_INVITE_STATUSES = ['awaitingApproval', 'pending', 'expired', 'declined'];

const MAX_SENDING_MS = 60_000;

export const invitedStudentSchema = z.object({
  studentName: nameSchema,
  birthDate: calendarDateSchema,
  instrument: instrumentSchema,
});

/** Returns who receives the invite for a student born on `birthDate`: `{ role, emailField }`. */
export function getInviteRecipient(birthDate, today) {
  return birthDate && isMinor(birthDate, today)
    ? { role: 'parent', emailField: 'parentEmail' }
    : { role: 'student', emailField: 'email' };
}

/** Returns the schema of the Invite form, which checks and keeps only the address that the invite goes to. */
export function createInviteFormSchema(today) {
  const getEmailField = ({ birthDate }) => getInviteRecipient(birthDate, today).emailField;
  const createEmailCheck = (field) =>
    z.refine((values) => getEmailField(values) !== field || emailSchema.safeParse(values[field]).success, {
      path: [field],
      error: 'email-invalid',
      when: () => true,
    });

  return invitedStudentSchema
    .extend({
      birthDate: calendarDateSchema.refine((birthDate) => isValidBirthDate(birthDate, today), 'birth-date-invalid'),
      email: z.string(),
      parentEmail: z.string(),
    })
    .check(createEmailCheck('email'), createEmailCheck('parentEmail'))
    .transform((values) => {
      const emailField = getEmailField(values);
      return { ...values, email: null, parentEmail: null, [emailField]: emailSchema.parse(values[emailField]) };
    });
}

/** Returns the status of `invite` at `now`, without waiting for the job that stores `expired`. */
export function getInviteStatus(invite, now) {
  return invite.status === 'pending' && now >= invite.expiresAt ? 'expired' : invite.status;
}

/** Like getInviteStatus, with `sending` or `undelivered` for a pending invite whose email has not gone out. */
export function getInviteDisplayStatus(invite, now) {
  const status = getInviteStatus(invite, now);
  if (status !== 'pending' || invite.delivery === 'sent') return status;
  return invite.delivery === 'sending' && now - invite.sentAt < MAX_SENDING_MS ? 'sending' : 'undelivered';
}

export function canResendInvite(invite) {
  return invite.status === 'pending' || invite.status === 'expired';
}
