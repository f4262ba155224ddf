import { useEffect } from 'react';
import usePlayback from '../../hooks/audio/usePlayback';
import PlayerBar from './PlayerBar';

/** A player bar for `mediaId`, downloaded when it first plays, or for a local `uri`. `autoPlay` plays from `startSec`. */
export default function RecordingPlayer({ mediaId, uri, autoPlay = false, startSec, ...barProps }) {
  const playback = usePlayback({ mediaId, uri });
  const { play } = playback;

  useEffect(() => {
    if (autoPlay) play({ startSec: startSec ?? 0 });
  }, [autoPlay, play, startSec]);

  return <PlayerBar playback={playback} {...barProps} />;
}
