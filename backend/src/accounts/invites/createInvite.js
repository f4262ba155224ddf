import {
  emailSchema,
  getCalendarDate,
  getInviteRecipient,
  idSchema,
  invitedStudentSchema,
  isValidBirthDate,
  resolveTimeZone,
} from '@etudio/domain';
import { createRefusal } from '../../core/errors.js';
import { readRecord, readUser } from '../../core/firestoreRecords.js';
import { addInvite, deriveInviteId, getInviteReference } from './inviteRecords.js';
import { consumeInviteLimits, deliverInvite, renewInvite } from './sendInvite.js';

/** Returns the invite's `{ role, email }`, by the student's age today in the teacher's time zone. */
async function resolveRecipient({ db, getNow }, teacherId, input) {
  const teacher = await readUser(db, teacherId);
  const today = getCalendarDate(getNow(), resolveTimeZone(teacher.timeZone));
  if (!isValidBirthDate(input.birthDate, today)) {
    throw createRefusal('invalid-argument', 'birth-date-invalid', `birthDate must be between 1900 and ${today}`);
  }
  const { role, emailField } = getInviteRecipient(input.birthDate, today);
  if (!input[emailField]) {
    throw createRefusal('invalid-argument', `${role}-email-required`, `${emailField} is required for this birthDate`);
  }
  return { role, email: input[emailField] };
}

export const createInvite = {
  roles: ['teacher'],
  requiresSubscription: true,
  schema: invitedStudentSchema.extend({
    requestId: idSchema,
    email: emailSchema.nullish(),
    parentEmail: emailSchema.nullish(),
  }),
  async handler(context, { caller, input }) {
    const { db } = context;
    const { requestId, studentName, birthDate, instrument } = input;
    const recipient = await resolveRecipient(context, caller.id, input);
    const id = deriveInviteId(caller.id, requestId);
    const invite = { id, teacherId: caller.id, studentName, birthDate, instrument, ...recipient };
    await consumeInviteLimits(context, invite);

    const { earlierInvite, code } = await db.runTransaction(async (transaction) => {
      const storedInvite = await readRecord(getInviteReference(db, id), transaction);
      if (storedInvite) return { earlierInvite: storedInvite };
      await addInvite(context, transaction, invite);
      return { code: renewInvite(context, transaction, invite) };
    });

    if (earlierInvite) return { inviteId: id, isDelivered: earlierInvite.delivery === 'sent' };
    return { inviteId: id, isDelivered: await deliverInvite(context, { invite, code }) };
  },
};
