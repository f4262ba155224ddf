import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import usePreference from '../usePreference';
import useSession from '../useSession';

/** Returns true, with a haptic, the first time that the student sees the finished attempt that met their goal. */
export default function useGoalCelebration(attempt) {
  const { role } = useSession();
  const [wasCelebrated, setWasCelebrated] = usePreference(`celebrated:${attempt.id}`, false);
  const [isCelebrating] = useState(attempt.metGoal && role === 'student' && !wasCelebrated);

  useEffect(() => {
    if (!isCelebrating) return;
    setWasCelebrated(true);
    notificationAsync(NotificationFeedbackType.Success);
  }, [isCelebrating, setWasCelebrated]);

  return isCelebrating;
}
