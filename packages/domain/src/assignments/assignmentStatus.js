import { isGoalMet } from './goal.js';

/** Returns the status of an assignment record at `now`. No later attempt or edit reopens a submitted or reviewed one. */
export function calculateAssignmentStatus(assignment, now) {
  if (assignment.reviewedAt) return 'reviewed';
  if (assignment.withdrawnAt) return assignment.status;
  if (assignment.submittedAt || isGoalMet(assignment)) return 'submitted';
  if (now > assignment.dueAt) return 'overdue';
  return assignment.startedAt || assignment.attemptCount > 0 ? 'inProgress' : 'assigned';
}
