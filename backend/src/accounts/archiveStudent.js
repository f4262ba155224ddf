import { getTeacherLinkId, idSchema } from '@etudio/domain';
import { z } from 'zod';
import { withdrawOpenAssignments } from '../assignments/withdrawAssignment.js';
import { createRefusal } from '../core/errors.js';
import { readRecord, readRecords } from '../core/firestoreRecords.js';
import { closeInvite, queryOpenInvites } from './invites/inviteRecords.js';

/** Returns the link between a teacher and a student, active or archived, or throws. */
async function requireLink(db, teacherId, studentId) {
  const link = await readRecord(db.doc(`links/${getTeacherLinkId(teacherId, studentId)}`));
  if (!link) throw createRefusal('permission-denied', 'not-linked', `teacher ${teacherId} has no link to ${studentId}`);
  return link;
}

/** Deactivates a teacher's link, and ends its open assignments and parent invites. It can be repeated. */
export async function archiveLink(context, { id, teacherId, studentId }) {
  const { db } = context;
  await db.runTransaction(async (transaction) => {
    const invites = await readRecords(queryOpenInvites(db, teacherId).where('studentId', '==', studentId), transaction);
    for (const invite of invites) closeInvite(db, transaction, invite.id, 'revoked');
    transaction.update(db.doc(`links/${id}`), { active: false });
  });
  await withdrawOpenAssignments(context, { teacherId, studentId });
}

export const archiveStudent = {
  roles: ['teacher'],
  schema: z.object({ studentId: idSchema }),
  async handler(context, { caller, input }) {
    await archiveLink(context, await requireLink(context.db, caller.id, input.studentId));
  },
};

export const restoreStudent = {
  roles: ['teacher'],
  schema: z.object({ studentId: idSchema }),
  async handler({ db }, { caller, input }) {
    const link = await requireLink(db, caller.id, input.studentId);
    await db.doc(`links/${link.id}`).update({ active: true });
  },
};
