import { millisecondsInHour } from 'date-fns/constants';
import { readRecords } from '../core/firestoreRecords.js';
import { saveAssignment } from './assignmentRecords.js';
import { sendAssignmentNotification } from './sendAssignmentNotification.js';

const PAGE_SIZE = 100;
// dueAt is the end of the student's day, so a reminder goes out between 16:00 and 21:00 on the day before.
const MAX_REMINDER_LEAD_MS = 32 * millisecondsInHour;
const MIN_REMINDER_LEAD_MS = 27 * millisecondsInHour;

function queryUnfinishedAssignments(db) {
  return db.collection('assignments').where('open', '==', true).where('status', 'in', ['assigned', 'inProgress']);
}

/** Saves every result of `query` with `changes`, and returns them. Saving must remove an assignment from `query`. */
async function saveQueryResults(context, query, changes) {
  const page = await context.db.runTransaction(async (transaction) => {
    const assignments = await readRecords(query.limit(PAGE_SIZE), transaction);
    for (const assignment of assignments) saveAssignment(context, transaction, { ...assignment, ...changes });
    return assignments;
  });
  return page.length < PAGE_SIZE ? page : [...page, ...(await saveQueryResults(context, query, changes))];
}

export async function markOverdueAssignments(context, now) {
  const query = queryUnfinishedAssignments(context.db).where('dueAt', '<', new Date(now));
  await saveQueryResults({ ...context, getNow: () => now }, query, {});
}

export async function sendDueReminders(context, now) {
  const query = queryUnfinishedAssignments(context.db)
    .where('dueReminderSentAt', '==', null)
    .where('dueAt', '>', new Date(now + MIN_REMINDER_LEAD_MS))
    .where('dueAt', '<=', new Date(now + MAX_REMINDER_LEAD_MS));
  const assignments = await saveQueryResults(context, query, { dueReminderSentAt: now });
  await Promise.all(assignments.map((assignment) => sendAssignmentNotification(context, 'dueTomorrow', assignment)));
}
