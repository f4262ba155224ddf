import { alignAttemptTimes, findSection, locateMark } from '@etudio/domain';
import { useMemo, useState } from 'react';
import usePlayback from '../audio/usePlayback';

const MOMENT_LEAD_SEC = 1;
const MOMENT_TAIL_SEC = 1.5;

/**
 * Plays an attempt or its reference, at the attempt's tempo. `source` is `attempt` or `reference`, and `currentTimeSec`
 * the position in the reference. Switching keeps the bar, or plays the selected mark again in the other recording.
 */
export default function useComparedPlayback(attempt, content, notation) {
  const [source, setSource] = useState('attempt');
  const [selectedMark, setSelectedMark] = useState(null);
  const alignment = useMemo(() => alignAttemptTimes(attempt), [attempt]);
  const playbacks = {
    attempt: usePlayback({ mediaId: attempt.audioMediaId }),
    reference: usePlayback({ mediaId: content.referenceMediaId, rate: attempt.tempoPct / 100 }),
  };
  const playback = playbacks[source];
  const referenceTimeSec =
    source === 'reference' ? playback.positionSec : alignment?.toReferenceTime(playback.positionSec);

  function playMark(mark, markSource) {
    const times = locateMark(mark, alignment);
    const timeSec = markSource === 'attempt' ? times.attemptTimeSec : times.referenceTimeSec;
    playbacks[markSource].play({ startSec: Math.max(0, timeSec - MOMENT_LEAD_SEC), endSec: timeSec + MOMENT_TAIL_SEC });
  }

  function findMatchingPosition(newSource) {
    if (!alignment) return playbacks[newSource].positionSec;
    const startSec = notation?.timeline ? findSection(notation, referenceTimeSec).startSec : referenceTimeSec;
    return newSource === 'reference' ? startSec : alignment.toAttemptTime(startSec);
  }

  function switchSource(newSource) {
    if (newSource === source) return;
    setSource(newSource);
    if (selectedMark) playMark(selectedMark, newSource);
    else if (playback.isActive) playbacks[newSource].play({ startSec: findMatchingPosition(newSource) });
    else playbacks[newSource].seek(findMatchingPosition(newSource));
  }

  function selectMark(mark) {
    setSelectedMark(mark);
    playMark(mark, source);
  }

  function resumePlayback() {
    setSelectedMark(null);
    playback.play();
  }

  return {
    source,
    switchSource,
    selectedMark,
    selectMark,
    alignment,
    playback: { ...playback, play: resumePlayback },
    attemptPositionSec: selectedMark
      ? locateMark(selectedMark, alignment).attemptTimeSec
      : playbacks.attempt.positionSec,
    // A passage keeps its position at rest, which scrolls it into view.
    currentTimeSec: playback.isActive || attempt.barRange || attempt.timeRange ? referenceTimeSec : null,
  };
}
