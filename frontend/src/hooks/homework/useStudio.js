import { listAssignmentsToReview, summarizeStudents } from '@etudio/domain';
import { useMemo } from 'react';
import { queryStudioAssignments } from '../../api/assignmentService';
import useLiveQuery from '../useLiveQuery';
import useNow from '../useNow';
import useQueuedWrites from '../useQueuedWrites';
import useSession from '../useSession';
import { useStudentLinks } from './homeworkQueries';

/** Returns the teacher's `students` with their counts, the `assignmentsToReview`, and the `queries` behind both. */
export default function useStudio() {
  const links = useStudentLinks();
  const assignments = useLiveQuery(queryStudioAssignments(useSession().userId));
  const queuedReviews = useQueuedWrites('review');
  const now = useNow();

  const overview = useMemo(() => {
    if (!links.data || !assignments.data) return { isLoaded: false, students: [], assignmentsToReview: [] };
    const reviewedIds = queuedReviews.map((entry) => entry.payload.assignmentId);
    const openAssignments = assignments.data.filter(({ id }) => !reviewedIds.includes(id));
    return {
      isLoaded: true,
      students: summarizeStudents(links.data, openAssignments, now),
      assignmentsToReview: listAssignmentsToReview(openAssignments),
    };
  }, [assignments.data, links.data, now, queuedReviews]);

  return { ...overview, queries: [links, assignments] };
}
