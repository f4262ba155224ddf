import { useMemo } from 'react';
import { queryAttemptHistory } from '../../api/attemptService';
import usePagedQuery from '../usePagedQuery';
import useQueuedWrites from '../useQueuedWrites';
import useSession from '../useSession';

/** Returns the paged attempts of an assignment (null for library practice), after those still waiting on this phone. */
export default function useAttemptHistory({ studentId, assignmentId }) {
  const query = usePagedQuery(queryAttemptHistory(useSession(), { studentId, assignmentId }));
  const queueEntries = useQueuedWrites('attempt');

  const data = useMemo(() => {
    const queuedAttempts = queueEntries
      .map(({ id, payload }) => ({ ...payload.attempt, id, audioMediaId: id, state: 'uploading' }))
      .filter((attempt) => attempt.assignmentId === assignmentId && !query.data?.some(({ id }) => id === attempt.id));
    return queuedAttempts.length > 0 ? [...queuedAttempts.reverse(), ...(query.data ?? [])] : query.data;
  }, [assignmentId, query.data, queueEntries]);

  return { ...query, data };
}
