import { useEffect } from 'react';
import usePlayback from '../../hooks/audio/usePlayback';
import PlayerBar from './PlayerBar';

/** A player bar for `mediaId`, which is downloaded when it first plays, or for a local `uri`. */
export default function RecordingPlayer({ mediaId, uri, autoPlay = false, ...barProps }) {
  const playback = usePlayback({ mediaId, uri });
  const { play } = playback;

  useEffect(() => {
    if (autoPlay) play();
  }, [autoPlay, play]);

  return <PlayerBar playback={playback} {...barProps} />;
}
