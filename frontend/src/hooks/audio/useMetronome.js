import { findNextBeatIndex } from '@etudio/domain';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect, useSyncExternalStore } from 'react';
import beatSound from '../../../assets/sounds/beat.wav';
import downbeatSound from '../../../assets/sounds/downbeat.wav';
import useIsScreenVisible from '../useIsScreenVisible';
import useWakeLock from '../useWakeLock';
import { audioSuspension, PLAYBACK_MODE } from './audioSession';
import { PLAYER_OPTIONS, seekExactly } from './createPlayback';

/** Returns a player that rewinds after each click, so that the next one does not wait for a seek. */
function useClickPlayer(sound) {
  const player = useAudioPlayer(sound, PLAYER_OPTIONS);
  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (!didJustFinish) return;
      // Android would play again after the seek.
      player.pause();
      seekExactly(player, 0);
    });
    return () => subscription.remove();
  }, [player]);
  return player;
}

async function ignoreSessionFailure(action) {
  try {
    await action();
  } catch {
    // iOS refuses the audio session during a phone call, and the metronome is silent until the call ends.
  }
}

/**
 * Clicks every `beatSec` for `durationSec` (0 for silence, Infinity for no end), with an accent on each downbeat.
 * It starts again on a downbeat when `isRecording` becomes true. Every beat is timed from the first, so a late timer
 * delays one click and never the ones after it.
 */
export default function useMetronome({ beatSec, beatsPerBar, durationSec, isRecording }) {
  const beatPlayer = useClickPlayer(beatSound);
  const downbeatPlayer = useClickPlayer(downbeatSound);
  const { isSuspended } = useSyncExternalStore(audioSuspension.subscribe, audioSuspension.getState);
  const isRunning = useIsScreenVisible() && !isSuspended && durationSec > 0;

  useWakeLock(isRunning);
  useEffect(() => {
    if (!isRunning) return undefined;
    // Outside a recording the first click waits one beat, so that dragging the tempo slider makes no burst of clicks.
    const startTimeMs = performance.now() + (isRecording ? 0 : 1000 * beatSec);
    const getElapsedSec = () => (performance.now() - startTimeMs) / 1000;
    let timer = null;

    function scheduleBeat(beatIndex) {
      if (beatIndex * beatSec >= durationSec) return;
      timer = setTimeout(() => playBeat(beatIndex), 1000 * (beatIndex * beatSec - getElapsedSec()));
    }

    function playBeat(beatIndex) {
      const player = beatIndex % beatsPerBar === 0 ? downbeatPlayer : beatPlayer;
      ignoreSessionFailure(() => player.play());
      scheduleBeat(findNextBeatIndex({ beatIndex, beatSec, elapsedSec: getElapsedSec() }));
    }

    if (!isRecording) ignoreSessionFailure(() => setAudioModeAsync(PLAYBACK_MODE));
    scheduleBeat(0);
    return () => clearTimeout(timer);
  }, [beatPlayer, beatSec, beatsPerBar, downbeatPlayer, durationSec, isRecording, isRunning]);
}
