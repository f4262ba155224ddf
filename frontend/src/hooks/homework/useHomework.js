import { sortByUrgency } from '@etudio/domain';
import { differenceInDays } from 'date-fns';
import { useMemo } from 'react';
import useNow from '../useNow';
import { useOpenAssignments, usePastAssignments } from './homeworkQueries';

const REVIEWED_VISIBLE_DAYS = 14;

/** Returns the `query` of a student's open assignments, and `assignments`: those, then the recently reviewed ones. */
export default function useHomework(studentId) {
  const query = useOpenAssignments(studentId);
  const pastAssignments = usePastAssignments(studentId).data;
  const now = useNow();

  const assignments = useMemo(() => {
    if (!query.data) return [];
    const openIds = query.data.map(({ id }) => id);
    const recentlyReviewed = (pastAssignments ?? []).filter(
      ({ id, reviewedAt }) =>
        reviewedAt && differenceInDays(now, reviewedAt) < REVIEWED_VISIBLE_DAYS && !openIds.includes(id),
    );
    return [...sortByUrgency(query.data), ...recentlyReviewed];
  }, [now, pastAssignments, query.data]);

  return { query, assignments };
}
