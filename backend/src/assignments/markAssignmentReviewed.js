import { idSchema } from '@etudio/domain';
import { z } from 'zod';
import { requireOwnAssignment, saveAssignment } from './assignmentRecords.js';

export const markAssignmentReviewed = {
  roles: ['teacher'],
  schema: z.object({ assignmentId: idSchema }),
  handler(context, { caller, input: { assignmentId } }) {
    return context.db.runTransaction(async (transaction) => {
      const assignment = await requireOwnAssignment(context, transaction, { assignmentId, teacherId: caller.id });
      saveAssignment(context, transaction, { ...assignment, reviewedAt: assignment.reviewedAt ?? context.getNow() });
    });
  },
};
