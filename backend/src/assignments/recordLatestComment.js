import { readRecord } from '../core/firestoreRecords.js';
import { saveAssignment } from './assignmentRecords.js';
import { sendAssignmentNotification } from './sendAssignmentNotification.js';

/** Copies a new comment to its assignment and alerts the family. A repeated or out-of-order delivery does nothing. */
export async function recordLatestComment(context, { assignmentId, authorId, text, createdAt }) {
  const commentedAssignment = await context.db.runTransaction(async (transaction) => {
    const assignment = await readRecord(context.db.doc(`assignments/${assignmentId}`), transaction);
    if (!assignment || assignment.latestComment?.createdAt >= createdAt) return null;

    const latestComment = { authorName: assignment.teacherName, text, createdAt };
    saveAssignment(context, transaction, { ...assignment, latestComment });
    return assignment;
  });
  if (commentedAssignment) await sendAssignmentNotification(context, 'comment', commentedAssignment, authorId);
}
