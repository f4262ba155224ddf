import { useCallback, useMemo, useState } from 'react';
import useLiveLesson, { LiveLessonContext } from '../../hooks/live/useLiveLesson';
import useRingingSessions from '../../hooks/live/useRingingSessions';
import useSession from '../../hooks/useSession';
import CallScreen from '../../screens/shared/CallScreen';

function IncomingCallListener() {
  const { setCall } = useLiveLesson();
  useRingingSessions((session) => setCall({ session, room: null }));
  return null;
}

/** Holds the phone's one call, and shows it above `children`. */
export default function LiveLessonProvider({ children }) {
  const { role } = useSession();
  const [call, setCall] = useState(null);
  const value = useMemo(() => ({ call, setCall }), [call]);
  const closeCall = useCallback(() => setCall(null), []);
  return (
    <LiveLessonContext value={value}>
      {children}
      {(role === 'student' || role === 'parent') && <IncomingCallListener />}
      {call && <CallScreen key={call.session.id} call={call} onClose={closeCall} />}
    </LiveLessonContext>
  );
}
