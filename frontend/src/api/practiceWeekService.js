import { callFunction } from './clientService';
import { filterByStudent } from './documentService';

// Bounds the reads of a home. A longer streak is shown as "at least".
export const MAX_PRACTICE_WEEK_COUNT = 30;

export function queryPracticeWeeks(viewer, studentId) {
  return {
    collection: 'practiceWeeks',
    filters: filterByStudent(viewer, studentId),
    order: ['weekStart', 'desc'],
    maxCount: MAX_PRACTICE_WEEK_COUNT,
  };
}

export function setWeeklyGoal(client, studentId, weeklyGoalDays) {
  return callFunction(client, 'setWeeklyGoal', { studentId, weeklyGoalDays });
}
