import { roundToDigits } from '../numeric.js';

function describePlayedPitch({ type, expected, played }, { hasFixedPitch }) {
  const playedMidi = type === 'wrongPitch' || type === 'extra' ? Math.round(played.pitch) : expected.midi;
  return hasFixedPitch ? { playedMidi } : { playedMidi, cents: roundToDigits(100 * (played.pitch - playedMidi), 0) };
}

/** Converts verdicts to the stored mark format. A field that does not apply is absent, never undefined. */
export function createMarks(verdicts, profile) {
  return verdicts.map((verdict) => {
    const { type, expected, played, startSec } = verdict;
    return {
      type,
      ...(expected && {
        noteIndex: expected.noteIndex,
        midi: expected.midi,
        referenceTimeSec: roundToDigits(expected.startSec, 3),
      }),
      ...(type !== 'missed' && { attemptTimeSec: roundToDigits(Math.max(0, startSec), 3) }),
      ...(played && describePlayedPitch(verdict, profile)),
    };
  });
}
