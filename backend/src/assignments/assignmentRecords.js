import { calculateAssignmentStatus } from '@etudio/domain';
import { createRefusal } from '../core/errors.js';
import { readRecord } from '../core/firestoreRecords.js';

/** The inverse of convertToRecord. The name of every instant in an assignment ends in `At`. */
function convertInstantsToDates(value, fieldName = '') {
  if (typeof value === 'number' && fieldName.endsWith('At')) return new Date(value);
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([name, field]) => [name, convertInstantsToDates(field, name)]));
}

/** Writes a whole assignment record in `transaction`, with the `status` and `open` that follow from it. */
export function saveAssignment({ db, getNow }, transaction, { id, ...assignment }) {
  const status = calculateAssignmentStatus(assignment, getNow());
  const open = !assignment.reviewedAt && !assignment.withdrawnAt;
  transaction.set(db.doc(`assignments/${id}`), convertInstantsToDates({ ...assignment, status, open }));
}

/** Reads an assignment of the teacher `teacherId` in `transaction`, or throws. */
export async function requireOwnAssignment({ db }, transaction, { assignmentId, teacherId }) {
  const assignment = await readRecord(db.doc(`assignments/${assignmentId}`), transaction);
  if (assignment?.teacherId !== teacherId) {
    const message = `teacher ${teacherId} has no assignment ${assignmentId}`;
    throw createRefusal('permission-denied', 'assignment-unavailable', message);
  }
  return assignment;
}
