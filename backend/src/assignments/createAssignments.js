import { createHash } from 'node:crypto';
import { EMPTY_ATTEMPT_SUMMARY, idSchema, newAssignmentsSchema, pickAssignedContent } from '@etudio/domain';
import { requireReadyContent } from '../content/contentRecords.js';
import { requireTeacherLink } from '../core/access.js';
import { saveAssignment } from './assignmentRecords.js';
import { requireBarRange, requireFutureDueAt } from './goalChecks.js';
import { sendAssignmentNotification } from './sendAssignmentNotification.js';

const ID_LENGTH = 24;

const INITIAL_FIELDS = {
  ...EMPTY_ATTEMPT_SUMMARY,
  latestComment: null,
  startedAt: null,
  submittedAt: null,
  submittedLate: false,
  reviewedAt: null,
  withdrawnAt: null,
  dueReminderSentAt: null,
};

/** A repeated request derives the same ids, so it creates nothing twice. */
function deriveAssignmentId(requestId, link) {
  return createHash('sha256').update(`${link.id}/${requestId}`).digest('hex').slice(0, ID_LENGTH);
}

function buildAssignment({ requestId, link, content, goal }, now) {
  return {
    id: deriveAssignmentId(requestId, link),
    teacherId: link.teacherId,
    teacherName: link.teacherName,
    studentId: link.studentId,
    contentId: content.id,
    content: pickAssignedContent(content),
    ...goal,
    barRange: requireBarRange(goal.barRange, content),
    dueAt: requireFutureDueAt(goal.dueDate, link, now),
    ...INITIAL_FIELDS,
    createdAt: now,
  };
}

export const createAssignments = {
  roles: ['teacher'],
  requiresSubscription: true,
  schema: newAssignmentsSchema.safeExtend({ requestId: idSchema }),
  async handler(context, { caller, input: { requestId, contentId, studentIds, ...goal } }) {
    const { db, getNow } = context;
    const links = await Promise.all([...new Set(studentIds)].map((id) => requireTeacherLink(context, caller.id, id)));
    const assignmentIds = links.map((link) => deriveAssignmentId(requestId, link));

    const newAssignments = await db.runTransaction(async (transaction) => {
      const content = await requireReadyContent(db, { contentId, teacherId: caller.id }, transaction);
      const snapshots = await transaction.getAll(...assignmentIds.map((id) => db.doc(`assignments/${id}`)));
      const unassignedLinks = links.filter((link, index) => !snapshots[index].exists);
      const assignments = unassignedLinks.map((link) => buildAssignment({ requestId, link, content, goal }, getNow()));
      for (const assignment of assignments) saveAssignment(context, transaction, assignment);
      return assignments;
    });

    await Promise.all(
      newAssignments.map((assignment) => sendAssignmentNotification(context, 'newAssignment', assignment, caller.id)),
    );
    return { assignmentIds };
  },
};
