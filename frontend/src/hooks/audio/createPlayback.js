import { createAudioPlayer } from 'expo-audio';
import createObservableState from '../../utils/createObservableState';
import { createAppError } from '../../utils/errors';
import { acquireAudioSession, PLAYBACK_MODE, releaseAudioSession } from './audioSession';

// Without keepAudioSessionActive, a player that stops deactivates the iOS session under the recorder.
export const PLAYER_OPTIONS = { keepAudioSessionActive: true, updateInterval: 100 };

/** Without tolerances, iOS seeks to whichever position is cheapest. */
export function seekExactly(player, positionSec) {
  return player.seekTo(positionSec, 0, 0);
}

/**
 * Plays the file that `getUri` resolves to. A native player exists only while it sounds, because both platforms resume
 * a paused one when the app returns to the foreground, and a recording's file moves once it is uploaded.
 */
export default function createPlayback(getUri) {
  const state = createObservableState({ phase: 'idle', positionSec: 0, error: null });
  let rate = 1;
  let activeRun = null;

  function pausePlayback() {
    if (!activeRun) return;
    const { player, subscription, endTimer } = activeRun;
    activeRun = null;
    clearTimeout(endTimer);
    subscription?.remove();
    player?.pause();
    player?.remove();
    player?.release();
    releaseAudioSession(pausePlayback);
    state.update({ phase: 'idle' });
  }

  function failRun(run, error) {
    if (run !== activeRun) return;
    pausePlayback();
    state.update({ error });
  }

  async function playFrom(run, positionSec) {
    clearTimeout(run.endTimer);
    run.phase = 'seeking';
    state.update({ positionSec });
    try {
      await seekExactly(run.player, positionSec);
      if (run !== activeRun) return;
      run.phase = 'starting';
      setRate(rate);
      run.player.play();
      state.update({ phase: 'playing' });
    } catch (error) {
      failRun(run, createAppError('playback-failed', error.message));
    }
  }

  function handleEnd(run) {
    if (run.isLooping) {
      playFrom(run, run.startSec);
    } else {
      pausePlayback();
      state.update({ positionSec: run.endSec ? run.startSec : 0 });
    }
  }

  function handleProgress(run, status) {
    // The system pauses a player for a phone call, and on iOS for unplugged headphones.
    if (run.phase === 'playing' && !status.playing && !status.isBuffering && run.player.paused) {
      pausePlayback();
      return;
    }
    if (status.playing) run.phase = 'playing';
    // Status updates are too far apart to end a range on the beat.
    clearTimeout(run.endTimer);
    if (run.endSec) run.endTimer = setTimeout(() => handleEnd(run), (1000 * (run.endSec - status.currentTime)) / rate);
    state.update({ positionSec: status.currentTime });
  }

  function handleStatus(run, status) {
    if (status.error) {
      failRun(run, createAppError('playback-failed', status.error));
    } else if (run.phase === 'loading') {
      if (status.isLoaded) playFrom(run, run.startSec);
    } else if (run.phase !== 'seeking') {
      if (status.didJustFinish) handleEnd(run);
      else handleProgress(run, status);
    }
  }

  /** Plays from `startSec` to `endSec` or the end of the file. It never rejects: a failure is the state's `error`. */
  async function startPlayback({ startSec = state.getState().positionSec, endSec = null, isLooping = false } = {}) {
    pausePlayback();
    const run = { phase: 'loading', startSec, endSec, isLooping };
    activeRun = run;
    state.update({ phase: 'loading', positionSec: startSec, error: null });
    try {
      const [uri] = await Promise.all([getUri(), acquireAudioSession(PLAYBACK_MODE, pausePlayback)]);
      if (run !== activeRun) return;
      run.player = createAudioPlayer(uri, PLAYER_OPTIONS);
      run.subscription = run.player.addListener('playbackStatusUpdate', (status) => handleStatus(run, status));
      if (run.player.isLoaded) await playFrom(run, startSec);
    } catch (error) {
      failRun(run, error);
    }
  }

  function seekToPosition(positionSec) {
    if (activeRun) startPlayback({ startSec: positionSec });
    else state.update({ positionSec });
  }

  function setRate(newRate) {
    rate = newRate;
    // The quality `low` drops pitch correction on iOS.
    if (activeRun && activeRun.phase !== 'loading') activeRun.player.setPlaybackRate(rate, 'high');
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    play: startPlayback,
    pause: pausePlayback,
    seek: seekToPosition,
    setRate,
  };
}
