import { addCalendarDays } from '../common/calendar.js';
import { DEFAULT_WEEKLY_GOAL_DAYS } from '../common/limits.js';

const DAYS_PER_WEEK = 7;

function sumField(records, field) {
  return records.reduce((sum, record) => sum + record[field], 0);
}

/** Adds up one week of a student's `practiceWeeks` records, which are split by teacher. */
export function summarizeWeek(practiceWeeks, weekStart) {
  const records = practiceWeeks.filter((week) => week.weekStart === weekStart);
  const dayTotals = records.flatMap((week) => Object.values(week.days));
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addCalendarDays(weekStart, dayIndex);
    return { date, isPracticed: records.some((week) => date in week.days) };
  });
  return {
    days,
    practicedDayCount: days.filter((day) => day.isPracticed).length,
    attemptCount: sumField(dayTotals, 'attemptCount'),
    durationSec: sumField(dayTotals, 'durationSec'),
  };
}

/** Returns the highest weekly goal among a student's active teacher links. */
export function getWeeklyGoalDays(teacherLinks) {
  const goals = teacherLinks.filter((link) => link.active).map((link) => link.weeklyGoalDays);
  return goals.length > 0 ? Math.max(...goals) : DEFAULT_WEEKLY_GOAL_DAYS;
}

function isWeekGoalMet(practiceWeeks, weekStart, currentGoalDays) {
  const teacherGoals = practiceWeeks
    .filter((week) => week.weekStart === weekStart && week.teacherId !== null)
    .map((week) => week.goalDays);
  const goalDays = teacherGoals.length > 0 ? Math.max(...teacherGoals) : currentGoalDays;
  return summarizeWeek(practiceWeeks, weekStart).practicedDayCount >= goalDays;
}

/**
 * Returns `{ weekCount, firstWeekStart }` for the consecutive weeks that met their goal. The current week adds to the
 * streak once it meets the goal, and does not end it before. A week of library practice alone uses `goalDays`.
 */
export function findStreak(practiceWeeks, { currentWeekStart, goalDays }) {
  let weekCount = isWeekGoalMet(practiceWeeks, currentWeekStart, goalDays) ? 1 : 0;
  let firstWeekStart = currentWeekStart;
  while (isWeekGoalMet(practiceWeeks, addCalendarDays(firstWeekStart, -DAYS_PER_WEEK), goalDays)) {
    firstWeekStart = addCalendarDays(firstWeekStart, -DAYS_PER_WEEK);
    weekCount += 1;
  }
  return { weekCount, firstWeekStart };
}
