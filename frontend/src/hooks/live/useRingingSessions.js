import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { watchQuery } from '../../api/documentService';
import { queryRingingSessions } from '../../api/liveSessionService';
import useMemberFilter from '../useMemberFilter';
import useSession from '../useSession';

/** Calls `onRing` once for each session that rings for the student, or for a child of the parent. */
export default function useRingingSessions(onRing) {
  const { client } = useSession();
  const { data: memberFilter } = useMemberFilter();
  const queryKey = memberFilter && JSON.stringify(queryRingingSessions(memberFilter));
  const reportedIdsRef = useRef(new Set());

  const reportNewSessions = useLatestCallback((sessions) => {
    for (const session of sessions.filter(({ id }) => !reportedIdsRef.current.has(id))) {
      reportedIdsRef.current.add(session.id);
      onRing(session);
    }
  });

  // useLiveQuery would start from the cache, and ring for a call that ended while the app was closed.
  useEffect(() => {
    if (!queryKey) return undefined;
    // The listener is refused only when the account or a link is removed, which leaves nothing to ring for.
    return watchQuery(client, JSON.parse(queryKey), { onData: reportNewSessions, onError: () => {} });
  }, [client, queryKey, reportNewSessions]);
}
