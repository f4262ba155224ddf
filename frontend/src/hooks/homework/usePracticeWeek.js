import { addCalendarDays, findStreak, getStudentWeekStart, getWeeklyGoalDays, summarizeWeek } from '@etudio/domain';
import { useMemo } from 'react';
import { MAX_PRACTICE_WEEK_COUNT, queryPracticeWeeks } from '../../api/practiceWeekService';
import useLiveQuery from '../useLiveQuery';
import useNow from '../useNow';
import useSession from '../useSession';

/**
 * Returns the current week of a student with its goal and streak, or null until it is known.
 * `teacherLinks` are the student's links that the viewer may read.
 */
export default function usePracticeWeek(studentId, teacherLinks) {
  const weeks = useLiveQuery(queryPracticeWeeks(useSession(), studentId)).data;
  const currentWeekStart = getStudentWeekStart(useNow(), teacherLinks?.[0]?.studentTimeZone);

  return useMemo(() => {
    if (!weeks || !teacherLinks) return null;
    const goalDays = getWeeklyGoalDays(teacherLinks);
    const { weekCount, firstWeekStart } = findStreak(weeks, { currentWeekStart, goalDays });
    const mayBeLonger =
      weeks.length === MAX_PRACTICE_WEEK_COUNT && addCalendarDays(firstWeekStart, -7) <= weeks.at(-1).weekStart;
    return { ...summarizeWeek(weeks, currentWeekStart), goalDays, streak: { weekCount, mayBeLonger } };
  }, [currentWeekStart, teacherLinks, weeks]);
}
