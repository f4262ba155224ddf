import { useMemo } from 'react';
import { queryAttemptHistory } from '../../api/attemptService';
import useQueuedAttempts from '../practice/useQueuedAttempts';
import usePagedQuery from '../usePagedQuery';
import useSession from '../useSession';

/** Returns the paged attempts of an assignment (null for library practice), after those still waiting on this phone. */
export default function useAttemptHistory({ studentId, assignmentId }) {
  const query = usePagedQuery(queryAttemptHistory(useSession(), { studentId, assignmentId }));
  const queuedAttempts = useQueuedAttempts();

  const data = useMemo(() => {
    const unsentAttempts = queuedAttempts.filter(
      (attempt) => attempt.assignmentId === assignmentId && !query.data?.some(({ id }) => id === attempt.id),
    );
    return unsentAttempts.length > 0 ? [...unsentAttempts.reverse(), ...(query.data ?? [])] : query.data;
  }, [assignmentId, query.data, queuedAttempts]);

  return { ...query, data };
}
