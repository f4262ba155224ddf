import { readCatalogEntry } from '@etudio/catalog';
import { formatCalendarDate } from '@etudio/domain';
import { addDays, addMinutes, min, set, subDays, subMinutes } from 'date-fns';
import { callAs } from '../fixtures/callAs.js';
import { addComment, assignPiece, submitAttempt, withFixedClock } from '../fixtures/homework.js';
import { synthesizePerformance } from '../fixtures/performanceAudio.js';

const ERROR_TYPES = ['wrong', 'late', 'early', 'missed'];
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const DAYS_TO_DUE_DATE = 12;

/** Spreads errors evenly over the passage. A lower count keeps the first positions, so that trouble spots persist. */
function distributeErrors(catalogId, barRange, errorCount) {
  const { notes } = readCatalogEntry(catalogId).notation;
  const isInPassage = ({ bar }) => !barRange || (bar >= barRange.startBar && bar <= barRange.endBar);
  const innerNotes = notes.filter(isInPassage).slice(1, -1);
  const errors = Object.fromEntries(ERROR_TYPES.map((type) => [type, []]));
  for (let errorIndex = 0; errorIndex < errorCount; errorIndex++) {
    const position = ((errorIndex + 1) * GOLDEN_RATIO) % 1;
    const note = innerNotes[Math.floor(position * innerNotes.length)];
    errors[ERROR_TYPES[errorIndex % ERROR_TYPES.length]].push(notes.indexOf(note));
  }
  return errors;
}

/** Returns an afternoon time that differs from day to day and is at least half an hour before `now`. */
function getPracticeTime(now, daysAgo) {
  const afternoon = set(subDays(now, daysAgo), { hours: 16 + (daysAgo % 3), minutes: (40 + 23 * daysAgo) % 60 });
  return min([afternoon, subMinutes(now, 30)]);
}

/** Submits `attempts` in order and returns the record of the last. `target` says what they belong to. */
async function submitAttempts(context, target, { catalogId, barRange, attempts = [] }) {
  let attempt = null;
  for (const [daysAgo, tempoPct, errorCount] of attempts) {
    const errors = distributeErrors(catalogId, barRange, errorCount);
    const audio = synthesizePerformance(catalogId, { tempoPct, barRange, errors });
    const recordedAt = getPracticeTime(context.getNow(), daysAgo);
    attempt = await submitAttempt(context, { ...target, tempoPct, audio, recordedAt });
  }
  return attempt;
}

async function seedAssignment(context, { teacher, student, uploads }, plan) {
  const { contentId, catalogId = contentId } = plan.uploadName ? uploads[plan.uploadName] : plan;
  const dueDay = addDays(context.getNow(), plan.dueInDays);
  const dates = { dueDate: formatCalendarDate(dueDay), assignedAt: subDays(dueDay, DAYS_TO_DUE_DATE) };
  const assignment = await assignPiece(context, { teacher, student, contentId, ...dates, ...plan.goal });
  const performances = { catalogId, barRange: assignment.barRange, attempts: plan.attempts };
  const lastAttempt = await submitAttempts(context, { assignment }, performances);

  const reviewContext = lastAttempt ? withFixedClock(context, addMinutes(lastAttempt.recordedAt, 20)) : context;
  const input = { assignmentId: assignment.id };
  if (plan.comment) await addComment(reviewContext, { assignment, attemptId: lastAttempt.id, text: plan.comment });
  if (plan.isReviewed) await callAs(reviewContext, teacher, 'markAssignmentReviewed', input);
  if (plan.isWithdrawn) await callAs(reviewContext, teacher, 'withdrawAssignment', input);
}

/** Carries out one student's entry of HOMEWORK_PLANS. `uploads` holds `{ contentId, catalogId }` by `uploadName`. */
export async function seedHomework(context, { teacher, student, uploads }, { weeklyGoalDays, assignments }) {
  await callAs(context, teacher, 'setWeeklyGoal', { studentId: student.id, weeklyGoalDays });
  for (const plan of assignments) await seedAssignment(context, { teacher, student, uploads }, plan);
}
