import { createHash } from 'node:crypto';
import { EMPTY_ATTEMPT_SUMMARY, idSchema, newAssignmentsSchema, pickAssignedContent } from '@etudio/domain';
import { requireTeacherLink } from '../core/access.js';
import { createRefusal } from '../core/errors.js';
import { readRecord } from '../core/firestoreRecords.js';
import { isInLibrary } from '../media/mediaAccess.js';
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

async function requireAssignableContent(db, transaction, { contentId, teacherId }) {
  const content = await readRecord(db.doc(`content/${contentId}`), transaction);
  if (!content || content.archived || !isInLibrary(content, teacherId)) {
    const message = `content ${contentId} is not in the library of teacher ${teacherId}`;
    throw createRefusal('not-found', 'content-unavailable', message);
  }
  if (content.processing !== 'ready') {
    const message = `processing of content ${contentId} must be ready, received ${content.processing}`;
    throw createRefusal('failed-precondition', 'content-not-ready', message);
  }
  return content;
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
      const content = await requireAssignableContent(db, transaction, { contentId, teacherId: caller.id });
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
