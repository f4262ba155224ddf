import { applyAttempt, correctRecordedAt, getTeacherLinkId, UNCOUNTED_ATTEMPT_FIELDS } from '@etudio/domain';
import { saveAssignment } from '../assignments/assignmentRecords.js';
import { recordPractice } from '../assignments/practiceWeeks.js';
import { sendAssignmentNotification } from '../assignments/sendAssignmentNotification.js';
import { readRecord, readUser } from '../core/firestoreRecords.js';

// A phone that reconnects sends many attempts on one assignment, and their transactions contend for it.
const TRANSACTION_OPTIONS = { maxAttempts: 25 };

const EMPTY_RESULT = {
  scoringDeadlineAt: null,
  failureReason: null,
  waveform: null,
  total: null,
  pitch: null,
  rhythm: null,
  tempo: null,
  playedTempoPct: null,
  noteMarks: null,
  ...UNCOUNTED_ATTEMPT_FIELDS,
};

async function readRelatedRecords(db, transaction, { id, studentId, teacherId, assignmentId }) {
  const [attempt, student, assignment, link] = await Promise.all([
    readRecord(db.doc(`attempts/${id}`), transaction),
    readUser(db, studentId, transaction),
    assignmentId && readRecord(db.doc(`assignments/${assignmentId}`), transaction),
    teacherId && readRecord(db.doc(`links/${getTeacherLinkId(teacherId, studentId)}`), transaction),
  ]);
  return { attempt, student, assignment, link };
}

function holdsClaim(claimedAttempt, attempt) {
  return attempt?.state === 'scoring' && attempt.scoringDeadlineAt === claimedAttempt.scoringDeadlineAt;
}

/** Returns the assignment when this attempt met its goal, otherwise null. */
async function writeResult(context, transaction, claimedAttempt, result) {
  const { db } = context;
  const { attempt, student, assignment, link } = await readRelatedRecords(db, transaction, claimedAttempt);
  if (!student || !holdsClaim(claimedAttempt, attempt)) return null;

  const recordedAt = correctRecordedAt(attempt, (assignment ?? student).createdAt);
  const fields = { ...EMPTY_RESULT, ...result, recordedAt: new Date(recordedAt) };
  const finishedAttempt = { ...attempt, ...fields, recordedAt };
  const isPractice = result.state !== 'failed';
  const outcome = isPractice && assignment ? applyAttempt(assignment, finishedAttempt) : null;

  if (isPractice) await recordPractice(db, transaction, { attempt: finishedAttempt, link, timeZone: student.timeZone });
  if (outcome) saveAssignment(context, transaction, outcome.assignment);
  transaction.update(db.doc(`attempts/${attempt.id}`), { ...fields, ...outcome?.attemptFields });
  return outcome?.attemptFields.metGoal ? assignment : null;
}

/**
 * Writes the result, the assignment's summary and the practice week in one transaction, and releases the claim so that
 * a failed attempt can be retried. It does nothing when the claim in `claimedAttempt` is no longer the current one.
 */
export async function finishAttempt(context, claimedAttempt, result) {
  const submittedAssignment = await context.db.runTransaction(
    (transaction) => writeResult(context, transaction, claimedAttempt, result),
    TRANSACTION_OPTIONS,
  );
  if (submittedAssignment) {
    await sendAssignmentNotification(context, 'goalMet', submittedAssignment, claimedAttempt.studentId);
  }
}
