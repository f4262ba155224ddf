import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queueRecording } from '../../store/queue/queuedRecordings';
import useMicrophonePermission from '../audio/useMicrophonePermission';
import useRecorder from '../audio/useRecorder';
import useSession from '../useSession';
import useToast from '../useToast';

/**
 * Records an attempt on `piece` and queues it. The recorder also runs through the count-in, so that an early first note
 * is whole; a recording that ends within it is dropped. `retrySave` is set while a recording could not be stored.
 */
export default function useAttemptRecorder({ assignment, content, contentId }, { tempoPct, passage, countInSec }) {
  const { t } = useTranslation('practice');
  const showToast = useToast();
  const session = useSession();
  const navigation = useNavigation();
  const microphone = useMicrophonePermission();
  const [unsavedRecording, setUnsavedRecording] = useState(null);
  const isSavedRef = useRef(true);

  async function saveRecording(recording) {
    const attemptId = await queueRecording(session, recording).catch(() => null);
    isSavedRef.current = attemptId !== null;
    setUnsavedRecording(attemptId ? null : recording);
    return attemptId;
  }

  function showResult(attemptId, stopReason = null) {
    if (!attemptId) return;
    const isOnScreen = navigation.isFocused() && stopReason !== 'screen-closed';
    if (isOnScreen) navigation.navigate('Result', { attemptId, stopReason });
    else showToast(t('stopReasons.screen-closed'));
  }

  async function handleFinish({ uri, durationSec, stopReason }) {
    const attempt = {
      studentId: session.userId,
      teacherId: assignment?.teacherId ?? null,
      assignmentId: assignment?.id ?? null,
      contentId,
      durationSec: Math.round(durationSec),
      tempoPct,
      ...passage,
      recordedAt: Date.now(),
    };
    const attemptId = await saveRecording({ uri, title: content.title, attempt });
    showResult(attemptId, stopReason);
  }

  const recorder = useRecorder({
    leadInSec: countInSec,
    hasStopToast: false,
    onFinish: handleFinish,
    onLeave: (action) => isSavedRef.current && navigation.dispatch(action),
  });

  async function startRecording() {
    if (await microphone.request()) await recorder.start();
  }

  return {
    ...recorder,
    start: startRecording,
    isActive: recorder.phase !== 'idle',
    isMicrophoneDenied: microphone.isDenied,
    retrySave: unsavedRecording && (async () => showResult(await saveRecording(unsavedRecording))),
  };
}
