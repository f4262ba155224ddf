import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { selectIsOnline } from '../../store/connectionSlice';
import { createAppError } from '../../utils/errors';
import useIsScreenVisible from '../useIsScreenVisible';
import useSession from '../useSession';
import useWakeLock from '../useWakeLock';
import createPlayback from './createPlayback';

async function getAudioUri({ mediaCache, store }, mediaId) {
  try {
    return await mediaCache.getUri(mediaId);
  } catch (error) {
    throw selectIsOnline(store.getState()) ? error : createAppError('audio-not-cached', error.message);
  }
}

/**
 * Plays `mediaId`, downloaded at the first `play`, at `rate` with its pitch kept. It stops when another sound starts
 * or the screen is hidden.
 */
export default function usePlayback({ mediaId, rate = 1 }) {
  const session = useSession();
  const isVisible = useIsScreenVisible();
  const playback = useMemo(() => createPlayback(() => getAudioUri(session, mediaId)), [mediaId, session]);
  const { phase, positionSec, error } = useSyncExternalStore(playback.subscribe, playback.getState);
  const isActive = phase !== 'idle';

  useWakeLock(isActive);
  useEffect(() => playback.setRate(rate), [playback, rate]);
  useEffect(() => (isVisible ? playback.pause : undefined), [playback, isVisible]);

  const { play, pause, seek } = playback;
  return { isActive, isLoading: phase === 'loading', positionSec, error, play, pause, seek };
}
