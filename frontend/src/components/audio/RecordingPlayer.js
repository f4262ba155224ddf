import { useEffect } from 'react';
import usePlayback from '../../hooks/audio/usePlayback';
import PlayerBar from './PlayerBar';

/** A player bar for `mediaId`, downloaded when it first plays. `autoPlay` plays from `startSec`. */
export default function RecordingPlayer({ mediaId, autoPlay = false, startSec, ...barProps }) {
  const playback = usePlayback({ mediaId });
  const { play } = playback;

  useEffect(() => {
    if (autoPlay) play({ startSec: startSec ?? 0 });
  }, [autoPlay, play, startSec]);

  return <PlayerBar playback={playback} {...barProps} />;
}
