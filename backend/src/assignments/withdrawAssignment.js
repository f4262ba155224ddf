import { idSchema } from '@etudio/domain';
import { z } from 'zod';
import { readRecords } from '../core/firestoreRecords.js';
import { requireOwnAssignment, saveAssignment } from './assignmentRecords.js';

function saveAsWithdrawn(context, transaction, assignment) {
  saveAssignment(context, transaction, { ...assignment, withdrawnAt: assignment.withdrawnAt ?? context.getNow() });
}

export const withdrawAssignment = {
  roles: ['teacher'],
  schema: z.object({ assignmentId: idSchema }),
  handler(context, { caller, input: { assignmentId } }) {
    return context.db.runTransaction(async (transaction) => {
      const assignment = await requireOwnAssignment(context, transaction, { assignmentId, teacherId: caller.id });
      saveAsWithdrawn(context, transaction, assignment);
    });
  },
};

/** Withdraws every open assignment that `teacherId` gave to `studentId`. */
export function withdrawOpenAssignments(context, { teacherId, studentId }) {
  const query = context.db
    .collection('assignments')
    .where('teacherId', '==', teacherId)
    .where('studentId', '==', studentId)
    .where('open', '==', true);
  return context.db.runTransaction(async (transaction) => {
    for (const assignment of await readRecords(query, transaction)) saveAsWithdrawn(context, transaction, assignment);
  });
}
