import { usePreventRemove } from '@react-navigation/native';
import { useAudioRecorder } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import useAdapters from '../useAdapters';
import useIsScreenVisible from '../useIsScreenVisible';
import useToast from '../useToast';
import useWakeLock from '../useWakeLock';
import createRecording from './createRecording';
import { RECORDING_OPTIONS } from './recordingOptions';

const MIN_DURATION_SEC = 0.3;

/**
 * Records from the microphone. `phase` is `idle`, `starting`, `recording` or `saving`, and `level` is 0-1.
 *
 * `onFinish` receives `{ uri, durationSec, stopReason }` for each recording that outlasts `leadInSec` and was not
 * canceled. `stopReason` is null after `stop`, or else a key of `stopReasons` in the locale file.
 * Going back ends the recording instead of closing the screen; `onLeave` then receives that navigation action.
 */
export default function useRecorder({ onFinish, onLeave, leadInSec = 0, hasStopToast = true }) {
  const { t } = useTranslation('practice');
  const { files, getFreeDiskBytes } = useAdapters();
  const showToast = useToast();
  const isVisible = useIsScreenVisible();

  const handleStop = useLatestCallback(async ({ uri, durationSec, stopReason }) => {
    if (stopReason === 'canceled' || durationSec < leadInSec + MIN_DURATION_SEC) return files.deleteFile(uri);
    impactAsync();
    if (stopReason && hasStopToast) showToast(t(`stopReasons.${stopReason}`));
    return onFinish({ uri, durationSec, stopReason });
  });

  const recorder = useAudioRecorder(RECORDING_OPTIONS, ({ hasError }) => hasError && recording.stop('recorder-error'));
  const recording = useMemo(
    () => createRecording({ recorder, getFreeDiskBytes, onStop: handleStop }),
    [recorder, getFreeDiskBytes, handleStop],
  );
  const state = useSyncExternalStore(recording.subscribe, recording.getState);
  const isActive = state.phase !== 'idle';

  useWakeLock(isActive);
  useEffect(() => (isVisible ? recording.interrupt : undefined), [recording, isVisible]);
  // Unmounting releases the recorder, and Android then leaves the file without its index.
  usePreventRemove(isActive, async ({ data }) => {
    await recording.stop('screen-closed');
    onLeave?.(data.action);
  });

  function startRecording() {
    // iOS mutes haptics while it records.
    impactAsync();
    return recording.start();
  }

  return {
    ...state,
    start: startRecording,
    stop: () => recording.stop(null),
    cancel: () => recording.stop('canceled'),
  };
}
