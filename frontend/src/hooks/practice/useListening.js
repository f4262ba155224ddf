import { alignAttemptTimes } from '@etudio/domain';
import { useEffect, useMemo } from 'react';
import usePlayback from '../audio/usePlayback';
import usePieceAttempts from './usePieceAttempts';

/**
 * The Practice screen's two playbacks: the reference at `tempoPct`, looped within `timeRange` when there is one, and the
 * last attempt. `referenceTimeSec` is where either one is in the music, or null.
 */
export default function useListening(piece, { tempoPct, timeRange }) {
  const [lastAttempt = piece.assignment?.latestAttempt] = usePieceAttempts(piece);
  const alignment = useMemo(() => lastAttempt && alignAttemptTimes(lastAttempt), [lastAttempt]);
  const reference = usePlayback({ mediaId: piece.content.referenceMediaId, rate: tempoPct / 100 });
  const attemptPlayback = usePlayback({ mediaId: lastAttempt?.audioMediaId });
  const { startSec = 0, endSec } = timeRange ?? {};

  useEffect(() => reference.pause, [reference.pause, startSec, endSec]);

  function getReferenceTime() {
    if (reference.isActive) return reference.positionSec;
    return attemptPlayback.isActive && alignment ? alignment.toReferenceTime(attemptPlayback.positionSec) : null;
  }

  return {
    isReferencePlaying: reference.isActive,
    isLastAttemptPlaying: attemptPlayback.isActive,
    isLoading: reference.isLoading || attemptPlayback.isLoading,
    hasLastAttempt: Boolean(lastAttempt),
    referenceTimeSec: getReferenceTime(),
    error: reference.error ?? attemptPlayback.error,
    toggleReference: () =>
      reference.isActive ? reference.pause() : reference.play({ startSec, endSec, isLooping: Boolean(timeRange) }),
    toggleLastAttempt: () =>
      attemptPlayback.isActive ? attemptPlayback.pause() : attemptPlayback.play({ startSec: 0 }),
  };
}
