import { calculateAssignmentStatus } from '../assignments/index.js';
import { getCalendarDate, getWeekStart } from '../common/calendar.js';
import { resolveTimeZone } from '../common/resolveTimeZone.js';

/** Returns the Monday of the week that contains `instant` in a student's `timeZone`. */
export function getStudentWeekStart(instant, timeZone) {
  return getWeekStart(getCalendarDate(instant, resolveTimeZone(timeZone)));
}

function hasPracticedThisWeek({ lastPracticedAt, studentTimeZone }, now) {
  if (lastPracticedAt === null) return false;
  return getStudentWeekStart(lastPracticedAt, studentTimeZone) >= getStudentWeekStart(now, studentTimeZone);
}

export function compareByStudentName(first, second) {
  return first.studentName.localeCompare(second.studentName);
}

/** Returns a teacher's `links` by student name, each with `reviewCount`, `overdueCount` and `hasPracticedThisWeek`. */
export function summarizeStudents(links, openAssignments, now) {
  const statusesByStudentId = new Map(links.map((link) => [link.studentId, []]));
  for (const assignment of openAssignments) {
    statusesByStudentId.get(assignment.studentId)?.push(calculateAssignmentStatus(assignment, now));
  }
  const countStatus = (link, status) =>
    statusesByStudentId.get(link.studentId).filter((other) => other === status).length;
  return links
    .map((link) => ({
      ...link,
      reviewCount: countStatus(link, 'submitted'),
      overdueCount: countStatus(link, 'overdue'),
      hasPracticedThisWeek: hasPracticedThisWeek(link, now),
    }))
    .sort(compareByStudentName);
}

/** Returns the submitted assignments, the one that has waited longest first. */
export function listAssignmentsToReview(assignments) {
  return assignments
    .filter((assignment) => assignment.status === 'submitted')
    .sort((first, second) => first.submittedAt - second.submittedAt);
}

/** Returns open assignments in the order to practice them: unfinished ones by due date, then those with a met goal. */
export function sortByUrgency(assignments) {
  const getRank = (assignment) => (assignment.status === 'submitted' ? 1 : 0);
  return [...assignments].sort((first, second) => getRank(first) - getRank(second) || first.dueAt - second.dueAt);
}
