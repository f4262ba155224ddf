import { roundToDigits } from '../numeric.js';

/** At up to 130 bytes each, the marks stay under 900 KB, inside Firestore's limit of 1 MiB for a document. */
export const MAX_MARK_COUNT = 6500;

function describePlayedPitch({ type, expected, played }, { hasFixedPitch }) {
  let playedMidi = type === 'wrongPitch' || type === 'extra' ? Math.round(played.pitch) : expected.midi;
  // A recorded reference note can itself lie between two semitones.
  if (type === 'wrongPitch' && playedMidi === expected.midi) playedMidi += Math.sign(played.pitch - expected.pitch);
  return hasFixedPitch ? { playedMidi } : { playedMidi, cents: roundToDigits(100 * (played.pitch - playedMidi), 0) };
}

function createMark(verdict, profile) {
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
}

/** Drops evenly spaced correct verdicts until at most MAX_MARK_COUNT remain. */
function limitVerdicts(verdicts) {
  if (verdicts.length <= MAX_MARK_COUNT) return verdicts;
  const correctVerdicts = verdicts.filter((verdict) => verdict.type === 'correct');
  const dropShare = (verdicts.length - MAX_MARK_COUNT) / correctVerdicts.length;
  const dropped = new Set(
    correctVerdicts.filter((_, index) => Math.ceil((index + 1) * dropShare) > Math.ceil(index * dropShare)),
  );
  return verdicts.filter((verdict) => !dropped.has(verdict)).slice(0, MAX_MARK_COUNT);
}

/** Converts verdicts to the stored mark format. A field that does not apply is absent, never undefined. */
export const createMarks = (verdicts, profile) =>
  limitVerdicts(verdicts).map((verdict) => createMark(verdict, profile));
