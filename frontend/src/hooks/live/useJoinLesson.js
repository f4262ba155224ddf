import { useState } from 'react';
import { acceptLiveSession, startLiveSession } from '../../api/liveSessionService';
import { createId } from '../../utils/ids';
import useMicrophonePermission from '../audio/useMicrophonePermission';
import useAsyncAction from '../useAsyncAction';
import useSession from '../useSession';
import useLiveLesson from './useLiveLesson';

/** Like useAsyncAction, for an `action` that runs only with the microphone permission. Adds `isMicrophoneDenied`. */
function useActionWithMicrophone(action) {
  const microphone = useMicrophonePermission();
  const asyncAction = useAsyncAction(async (...parameters) => {
    if (await microphone.request()) await action(...parameters);
  });
  return { ...asyncAction, isMicrophoneDenied: microphone.isDenied };
}

/** Returns the teacher's action `run(studentId)`, which rings the student and opens the call. */
export function useStartLesson(onStarted) {
  const { client } = useSession();
  const { setCall } = useLiveLesson();
  return useActionWithMicrophone(async (studentId) => {
    setCall(await startLiveSession(client, { sessionId: createId(), studentId }));
    onStarted?.();
  });
}

/** Returns the student's action that joins the ringing session `sessionId`. */
export function useAcceptLesson(sessionId) {
  const { client } = useSession();
  const { setCall } = useLiveLesson();
  const [requestId] = useState(createId);
  return useActionWithMicrophone(async () => setCall(await acceptLiveSession(client, { sessionId, requestId })));
}
