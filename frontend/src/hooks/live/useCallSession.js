import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { endLiveSession, queryLiveSession } from '../../api/liveSessionService';
import useLiveQuery from '../useLiveQuery';
import useSession from '../useSession';

/**
 * Follows the session of a call. Returns `{ session, peerName, endReason, endCall }`, where `endReason` is null until the
 * server closes the session or this phone calls `endCall(reason)`.
 */
export default function useCallSession(initialSession) {
  const { client, role } = useSession();
  const session = useLiveQuery(queryLiveSession(initialSession.id)).data ?? initialSession;
  const [localEndReason, setLocalEndReason] = useState(null);

  const endCall = useLatestCallback((reason) => {
    setLocalEndReason(reason);
    // The microphone closes without waiting for the network. If this request is lost, the session expires.
    endLiveSession(client, { sessionId: session.id, hasFailed: reason !== 'hungUp' }).catch(() => {});
  });

  const peerName = role === 'teacher' ? session.studentName : session.teacherName;
  return { session, peerName, endReason: localEndReason ?? session.endReason, endCall };
}
