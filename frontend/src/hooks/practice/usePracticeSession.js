import { findBeatNumber, findPickupSec, planCountIn, resolvePassageTimeRange } from '@etudio/domain';
import useMetronome from '../audio/useMetronome';
import { useMediaJson } from '../useMediaFile';
import useAttemptRecorder from './useAttemptRecorder';
import useListening from './useListening';
import usePracticeSettings from './usePracticeSettings';

/** Joins the parts of the Practice screen: its settings, playback, recorder and metronome, and the position in the music. */
export default function usePracticeSession(piece) {
  const notationQuery = useMediaJson(piece.content.notationMediaId);
  const settings = usePracticeSettings(piece);
  const { tempoPct, passage } = settings;
  const timeRange = resolvePassageTimeRange(passage, notationQuery.data);
  const pickupSec = findPickupSec(notationQuery.data?.timeline, passage.barRange);
  const countIn = planCountIn(piece.content, { tempoPct, pickupSec });
  const countInSec = settings.hasCountIn ? countIn.durationSec : 0;

  const listening = useListening(piece, { tempoPct, timeRange });
  const recorder = useAttemptRecorder(piece, { tempoPct, passage, countInSec });
  const isRecording = recorder.phase === 'recording';
  const playedSec = Math.max(0, recorder.elapsedSec - countInSec);
  const isCountingIn = recorder.isActive && recorder.elapsedSec < countInSec;

  function getClickDuration() {
    if (isRecording) return settings.hasMetronome ? Infinity : countInSec;
    const isIdle = !recorder.isActive && !listening.isReferencePlaying && !listening.isLastAttemptPlaying;
    return settings.hasMetronome && isIdle ? Infinity : 0;
  }
  useMetronome({ ...countIn, durationSec: getClickDuration(), isRecording });

  // A recording is not analyzed until it ends, so its position follows the slider's tempo.
  function getRecordingPosition() {
    const timeSec = (timeRange?.startSec ?? 0) + (playedSec * tempoPct) / 100;
    return timeRange && timeSec >= timeRange.endSec ? null : timeSec;
  }

  return {
    notationQuery,
    settings,
    listening,
    recorder: { ...recorder, playedSec },
    countIn: isCountingIn && {
      beatsPerBar: countIn.beatsPerBar,
      beatNumber: isRecording ? findBeatNumber(countIn, recorder.elapsedSec) : 0,
    },
    // At rest the position is the start of the passage, which scrolls it into view.
    currentTimeSec: recorder.isActive ? getRecordingPosition() : (listening.referenceTimeSec ?? timeRange?.startSec),
  };
}
