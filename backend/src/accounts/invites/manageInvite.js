import { canResendInvite, idSchema } from '@etudio/domain';
import { z } from 'zod';
import { createRefusal } from '../../core/errors.js';
import { readRecord } from '../../core/firestoreRecords.js';
import { closeInvite, getInviteReference } from './inviteRecords.js';
import { consumeInviteLimits, deliverInvite, renewInvite } from './sendInvite.js';

async function requireOwnInvite(db, { inviteId, teacherId }, transaction) {
  const invite = await readRecord(getInviteReference(db, inviteId), transaction);
  if (invite?.teacherId !== teacherId) {
    throw createRefusal('not-found', 'not-found', `teacher ${teacherId} has no invite ${inviteId}`);
  }
  return invite;
}

function createClosedRefusal(invite) {
  return createRefusal('failed-precondition', 'invite-closed', `invite ${invite.id} is ${invite.status}`);
}

export const resendInvite = {
  roles: ['teacher'],
  requiresSubscription: true,
  schema: z.object({ inviteId: idSchema }),
  async handler(context, { caller, input: { inviteId } }) {
    const { db } = context;
    const inviteKey = { inviteId, teacherId: caller.id };
    await consumeInviteLimits(context, await requireOwnInvite(db, inviteKey));

    const renewal = await db.runTransaction(async (transaction) => {
      const invite = await requireOwnInvite(db, inviteKey, transaction);
      if (!canResendInvite(invite)) throw createClosedRefusal(invite);
      return { invite, code: renewInvite(context, transaction, invite) };
    });
    if (!(await deliverInvite(context, renewal))) {
      throw createRefusal('unavailable', 'invite-undelivered', `the email of invite ${inviteId} was not sent`);
    }
  },
};

export const revokeInvite = {
  roles: ['teacher'],
  schema: z.object({ inviteId: idSchema }),
  handler({ db }, { caller, input: { inviteId } }) {
    return db.runTransaction(async (transaction) => {
      const invite = await requireOwnInvite(db, { inviteId, teacherId: caller.id }, transaction);
      if (invite.status === 'accepted') throw createClosedRefusal(invite);
      closeInvite(db, transaction, inviteId, 'revoked');
    });
  },
};
