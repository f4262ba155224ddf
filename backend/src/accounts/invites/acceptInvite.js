import { accessCodeSchema, idSchema, newAccountSchema, timeZoneSchema } from '@etudio/domain';
import { z } from 'zod';
import { requireParentLink } from '../../core/access.js';
import { createRefusal } from '../../core/errors.js';
import { requireAccessCode } from '../accessCodes.js';
import { buildUserFields } from '../accountRecords.js';
import { withNewAuthUser, withUnusedEmail } from '../authUsers.js';
import { findInvitedUser, getInviteReference, requireUsableInvite } from './inviteRecords.js';
import { linkInvitedUser } from './linkInvitedUser.js';

const acceptanceSchema = z.object({ code: accessCodeSchema, hasConsent: z.boolean().default(false) });

async function readAcceptance(context, { input: { code, hasConsent }, ipAddress }) {
  const accessCode = await requireAccessCode(context, { code, kind: 'invite', ipAddress });
  const invite = await requireUsableInvite(context, accessCode);
  const existingUser = await findInvitedUser(context, invite);
  if (invite.role === 'parent' && !hasConsent) {
    throw createRefusal('invalid-argument', 'consent-required', 'hasConsent must be true to accept for a child');
  }
  return { accessCode, invite, existingUser };
}

/** Uses the invite and writes every document in one transaction, so that a failure leaves the invite usable. */
function commitAcceptance(context, { accessCode, user, newUserFields, childId }) {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    const invite = await requireUsableInvite(context, accessCode, transaction);
    const studentId = await linkInvitedUser(context, transaction, { invite, user, childId });
    if (newUserFields) transaction.create(db.doc(`users/${user.id}`), newUserFields);
    transaction.update(getInviteReference(db, invite.id), { status: 'accepted', acceptedBy: user.id, studentId });
    return studentId;
  });
}

/** Returns the student's id. A child's Auth user is created first when neither the invite nor the parent names one. */
function completeAcceptance(context, invite, acceptance) {
  const needsNewChild = invite.role === 'parent' && !invite.studentId && !acceptance.childId;
  if (!needsNewChild) return commitAcceptance(context, acceptance);
  return withNewAuthUser(context, { role: 'student' }, (childId) =>
    commitAcceptance(context, { ...acceptance, childId }),
  );
}

export const acceptInviteWithNewAccount = {
  isPublic: true,
  schema: acceptanceSchema.extend({ ...newAccountSchema.shape, timeZone: timeZoneSchema }),
  async handler(context, request) {
    const { accessCode, invite } = await readAcceptance(context, request);
    const { name, password, timeZone } = request.input;
    const { role, email } = invite;

    async function saveUser(userId) {
      // Signed first, so that a failure to sign leaves the invite usable.
      const customToken = await context.auth.createCustomToken(userId);
      const newUserFields = buildUserFields({ role, name, email, timeZone }, context.getNow());
      if (role === 'student') newUserFields.birthDate = invite.birthDate;
      const user = { id: userId, ...newUserFields };
      const studentId = await completeAcceptance(context, invite, { accessCode, user, newUserFields });
      return { customToken, userId, studentId };
    }

    return withUnusedEmail(context, email, () =>
      withNewAuthUser(context, { role, email, password, emailVerified: true }, saveUser),
    );
  },
};

export const acceptInviteWithOwnAccount = {
  roles: ['student', 'parent'],
  schema: acceptanceSchema.extend({ childId: idSchema.nullish() }),
  async handler(context, request) {
    const { accessCode, invite, existingUser } = await readAcceptance(context, request);
    const { caller, input } = request;
    if (existingUser?.id !== caller.id) {
      throw createRefusal('permission-denied', 'invite-other-account', `the invite is not for user ${caller.id}`);
    }
    if (input.childId) await requireParentLink(context, caller.id, input.childId);

    const acceptance = { accessCode, user: existingUser, childId: input.childId };
    return { studentId: await completeAcceptance(context, invite, acceptance) };
  },
};
