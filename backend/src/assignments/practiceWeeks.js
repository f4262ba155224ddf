import { DEFAULT_WEEKLY_GOAL_DAYS, getCalendarDate, getWeekStart, resolveTimeZone } from '@etudio/domain';
import { readRecord } from '../core/firestoreRecords.js';

/**
 * Reads the practice week that contains `instant` in `timeZone`. Returns `{ reference, week, calendarDate }`, where
 * `week` is null until the student has practiced in it. A null `teacherId` selects library practice.
 */
export async function readPracticeWeek(db, transaction, { studentId, teacherId, instant, timeZone }) {
  const calendarDate = getCalendarDate(instant, resolveTimeZone(timeZone));
  const reference = db.doc(`practiceWeeks/${studentId}_${teacherId ?? 'self'}_${getWeekStart(calendarDate)}`);
  return { reference, week: await readRecord(reference, transaction), calendarDate };
}

/** Adds a finished attempt to its practice week and to its teacher link, which is null for library practice. */
export async function recordPractice(db, transaction, { attempt, link, timeZone }) {
  const { studentId, teacherId, recordedAt } = attempt;
  const selector = { studentId, teacherId, instant: recordedAt, timeZone };
  const { reference, week, calendarDate } = await readPracticeWeek(db, transaction, selector);
  const { attemptCount = 0, durationSec = 0 } = week?.days[calendarDate] ?? {};
  const day = { attemptCount: attemptCount + 1, durationSec: durationSec + attempt.durationSec };

  transaction.set(reference, {
    studentId,
    teacherId,
    weekStart: getWeekStart(calendarDate),
    goalDays: week?.goalDays ?? link?.weeklyGoalDays ?? DEFAULT_WEEKLY_GOAL_DAYS,
    days: { ...week?.days, [calendarDate]: day },
  });
  if (link && recordedAt > (link.lastPracticedAt ?? 0)) {
    transaction.update(db.doc(`links/${link.id}`), { lastPracticedAt: new Date(recordedAt) });
  }
}
