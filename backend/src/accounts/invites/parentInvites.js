// Inviting another parent of a child: the teacher asks, a parent approves, and only then does the email go out.
import { emailSchema, idSchema } from '@etudio/domain';
import { z } from 'zod';
import { requireParentLink, requireTeacherLink } from '../../core/access.js';
import { createRefusal } from '../../core/errors.js';
import { readRecord } from '../../core/firestoreRecords.js';
import { findUserByEmail } from '../authUsers.js';
import { revokeChildSessions } from '../childAccess.js';
import { unlinkParent } from '../familyLinks.js';
import { addInvite, closeInvite, deriveInviteId, getApprovalReference, getInviteReference } from './inviteRecords.js';
import { consumeInviteLimits, deliverInvite, renewInvite } from './sendInvite.js';

export const requestParentInvite = {
  roles: ['teacher'],
  requiresSubscription: true,
  schema: z.object({ requestId: idSchema, studentId: idSchema, email: emailSchema }),
  async handler(context, { caller, input: { requestId, studentId, email } }) {
    const { db, getNow } = context;
    const link = await requireTeacherLink(context, caller.id, studentId);
    if (!link.isChild) throw createRefusal('failed-precondition', 'not-allowed', `student ${studentId} is an adult`);
    await consumeInviteLimits(context, { teacherId: caller.id, email });
    const user = await findUserByEmail(context, email);
    if (user && Object.hasOwn(link.parentNames, user.id)) {
      throw createRefusal('already-exists', 'already-parent', `email belongs to a parent of ${studentId}`);
    }

    const id = deriveInviteId(caller.id, requestId);
    const { teacherId, teacherName, studentName, instrument } = link;
    const sharedFields = { teacherId, studentId, studentName, email };
    await db.runTransaction(async (transaction) => {
      if (await readRecord(getInviteReference(db, id), transaction)) return;
      const invite = { id, ...sharedFields, role: 'parent', instrument, status: 'awaitingApproval' };
      await addInvite(context, transaction, invite);
      const approval = { ...sharedFields, teacherName, approvedBy: null, acceptedBy: null };
      transaction.create(getApprovalReference(db, id), { ...approval, createdAt: new Date(getNow()) });
    });
    return { inviteId: id };
  },
};

async function requireApproval(context, transaction, { inviteId, parentId }) {
  const approval = await readRecord(getApprovalReference(context.db, inviteId), transaction);
  if (!approval) throw createRefusal('failed-precondition', 'invite-closed', `invite ${inviteId} has no approval`);
  await requireParentLink(context, parentId, approval.studentId);
  return approval;
}

export const approveParentInvite = {
  roles: ['parent'],
  schema: z.object({ inviteId: idSchema }),
  async handler(context, { caller, input: { inviteId } }) {
    const { db } = context;
    const renewal = await db.runTransaction(async (transaction) => {
      const approval = await requireApproval(context, transaction, { inviteId, parentId: caller.id });
      const invite = await readRecord(getInviteReference(db, inviteId), transaction);
      if (approval.approvedBy) return { invite, code: null };
      transaction.update(getApprovalReference(db, inviteId), { approvedBy: caller.id });
      return { invite, code: renewInvite(context, transaction, invite) };
    });
    return { isDelivered: renewal.code ? await deliverInvite(context, renewal) : renewal.invite.delivery === 'sent' };
  },
};

/** The approval is deleted last, so that an interrupted removal can be repeated. */
async function removeApprovedParent(context, { id, studentId, approvedBy, acceptedBy }) {
  const { db } = context;
  await unlinkParent(db, { parentId: acceptedBy, studentId });
  // The removed parent's phone may hold the child's profile.
  await revokeChildSessions(context, studentId);

  // Whoever the removed parent approved can now be removed by the caller.
  const approvals = db.collection('parentApprovals').where('studentId', '==', studentId);
  const { docs } = await approvals.where('approvedBy', '==', acceptedBy).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ approvedBy })));
  await getApprovalReference(db, id).delete();
}

export const declineParentInvite = {
  roles: ['parent'],
  schema: z.object({ inviteId: idSchema }),
  async handler(context, { caller, input: { inviteId } }) {
    const declinedApproval = await context.db.runTransaction(async (transaction) => {
      const approval = await requireApproval(context, transaction, { inviteId, parentId: caller.id });
      if (approval.approvedBy && approval.approvedBy !== caller.id) {
        throw createRefusal('permission-denied', 'not-approver', `invite ${inviteId} was approved by another parent`);
      }
      if (!approval.acceptedBy) closeInvite(context.db, transaction, inviteId, 'declined');
      return approval;
    });
    if (declinedApproval.acceptedBy) await removeApprovedParent(context, declinedApproval);
  },
};
