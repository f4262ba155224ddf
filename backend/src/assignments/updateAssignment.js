import {
  applyAttempt,
  assignmentGoalSchema,
  EMPTY_ATTEMPT_SUMMARY,
  idSchema,
  UNCOUNTED_ATTEMPT_FIELDS,
} from '@etudio/domain';
import { requireTeacherLink } from '../core/access.js';
import { createRefusal } from '../core/errors.js';
import { readRecords } from '../core/firestoreRecords.js';
import { requireOwnAssignment, saveAssignment } from './assignmentRecords.js';
import { requireBarRange, requireFutureDueAt } from './goalChecks.js';

const RECORDING_FIELDS = ['audioMediaId', 'durationSec', 'tempoPct', 'barRange', 'timeRange', 'recordedAt'];
const RESULT_FIELDS = ['waveform', 'total', 'playedTempoPct', ...Object.keys(UNCOUNTED_ATTEMPT_FIELDS)];

async function readFinishedAttempts(db, transaction, assignmentId) {
  const query = db
    .collection('attempts')
    .where('assignmentId', '==', assignmentId)
    .where('state', 'in', ['scored', 'unscored'])
    .select(...RECORDING_FIELDS, ...RESULT_FIELDS);
  const attempts = await readRecords(query, transaction);
  return attempts.sort((first, second) => first.recordedAt - second.recordedAt);
}

/** Applies every attempt again, because the goal tempo and the bars decide which of them count. */
async function recountAttempts(db, transaction, editedAssignment) {
  let assignment = { ...editedAssignment, ...EMPTY_ATTEMPT_SUMMARY };
  for (const attempt of await readFinishedAttempts(db, transaction, assignment.id)) {
    const outcome = applyAttempt(assignment, attempt);
    const attemptFields = { ...outcome.attemptFields, metGoal: attempt.metGoal || outcome.attemptFields.metGoal };
    const hasChanged = Object.entries(attemptFields).some(([field, value]) => attempt[field] !== value);
    if (hasChanged) transaction.update(db.doc(`attempts/${attempt.id}`), attemptFields);
    assignment = outcome.assignment;
  }
  return assignment;
}

function buildDueFields(assignment, { dueDate, link }, now) {
  if (dueDate === assignment.dueDate) return {};
  const dueAt = requireFutureDueAt(dueDate, link, now);
  return { dueAt, dueReminderSentAt: null, submittedLate: false };
}

export const updateAssignment = {
  roles: ['teacher'],
  requiresSubscription: true,
  schema: assignmentGoalSchema.safeExtend({ assignmentId: idSchema }),
  handler(context, { caller, input: { assignmentId, ...goal } }) {
    return context.db.runTransaction(async (transaction) => {
      const assignment = await requireOwnAssignment(context, transaction, { assignmentId, teacherId: caller.id });
      if (assignment.withdrawnAt) {
        throw createRefusal('failed-precondition', 'assignment-withdrawn', `assignment ${assignmentId} is withdrawn`);
      }
      const link = await requireTeacherLink(context, caller.id, assignment.studentId);
      const editedAssignment = {
        ...assignment,
        ...goal,
        ...buildDueFields(assignment, { dueDate: goal.dueDate, link }, context.getNow()),
        barRange: requireBarRange(goal.barRange, assignment.content),
      };
      saveAssignment(context, transaction, await recountAttempts(context.db, transaction, editedAssignment));
    });
  },
};
