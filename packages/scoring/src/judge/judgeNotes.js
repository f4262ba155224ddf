// Score-informed verdicts: the written note is presumed played, and only clear evidence marks it otherwise
// (after Benetos, Klapuri and Dixon, "Score-informed transcription for automatic piano tutoring", 2012).
import { greatest, least } from 'd3-array';
import { isCertain, isProbable } from '../evidence.js';
import { sliceAround } from '../numeric.js';
import { isSamePitch, measureInterval } from '../pitch.js';
import {
  isHeldOver,
  isMasked,
  isOctaveUncertain,
  isOnsetAmbiguous,
  isOvertoneOfHeldNote,
  isPartOfExpectedNote,
  isSoundingInReference,
  isUnresolved,
  listRelatedNotes,
} from './explainNotes.js';
import { locateNotes, ONSET_RADIUS_SEC, SPREAD_CHORD_SEC } from './locateNotes.js';

/** An absent note and a new one beside it confirm each other, so a substitute needs less than an extra note does. */
const MIN_SUBSTITUTE_CONFIDENCE = 0.25;
/** A substitute overrules a trace of the expected pitch only if it is adjacent and this much clearer. */
const OVERRULE_MARGIN = 0.6;
const ADJACENT_SEMITONES = 2.6;
const SLIP_SEMITONES = 4.5;
const MIN_MISSED_CONFIDENCE = 0.8;
const MIN_TIMING_SIMILARITY = 0.5;
const MIN_EVENT_SIMILARITY = 0.4;
/** A weaker trace in a recorded reference is an overtone or a ringing string, and accounts for no new note. */
const MIN_CLAIM_CONFIDENCE = 0.15;

/** Returns the Set of played notes that no expected note accounts for. */
function findUnclaimedNotes(context) {
  const { targets, playedNotes } = context;
  const claimingTargets = targets.filter(({ note }) => note.confidence > MIN_CLAIM_CONFIDENCE);
  const claimedNotes = new Set(claimingTargets.map((target) => target.played));
  return new Set(
    playedNotes.filter(
      (played) =>
        played.confidence >= MIN_SUBSTITUTE_CONFIDENCE &&
        !claimedNotes.has(played) &&
        !isOvertoneOfHeldNote(played, context),
    ),
  );
}

function canSubstitute(target, candidate, context) {
  const { note, played, match } = target;
  const interval = measureInterval(note, candidate);
  if (isSamePitch(note, candidate)) return false;
  const isIndependent = listRelatedNotes(candidate, context).every((related) => related === note);
  if (played && !target.isShared) {
    return (
      interval < ADJACENT_SEMITONES &&
      candidate.confidence > played.confidence + OVERRULE_MARGIN &&
      (isIndependent || played.presence < 1)
    );
  }
  if (interval < ADJACENT_SEMITONES) return true;
  if (!isCertain(candidate)) return false;
  return interval < SLIP_SEMITONES || (isIndependent && match?.similarity <= MIN_EVENT_SIMILARITY);
}

function judgeTarget(target, unclaimedNotes, context) {
  const { note, played, match } = target;
  const candidates = sliceAround(context.playedNotes, target, ONSET_RADIUS_SEC).filter((other) =>
    unclaimedNotes.has(other),
  );
  const clearest = greatest(candidates, (candidate) => candidate.confidence);
  const isInOtherOctave = !played && clearest && isOctaveUncertain(target, clearest, context);
  const substitute = least(
    candidates.filter((candidate) => canSubstitute(target, candidate, context)),
    (candidate) => measureInterval(note, candidate) - candidate.confidence,
  );
  if (substitute && !isInOtherOctave) return { type: 'wrongPitch', played: substitute, startSec: substitute.startSec };

  const isAbsent =
    !played && !isInOtherOctave && ![isMasked, isUnresolved, isHeldOver].some((isHidden) => isHidden(target, context));
  if (isAbsent) return { type: 'missed' };
  const isMistimed =
    match?.similarity > MIN_TIMING_SIMILARITY && match.timing !== 'correct' && !isOnsetAmbiguous(target, context);
  const type = isMistimed ? match.timing : 'correct';
  return { type, played, startSec: played?.startSec ?? target.startSec };
}

/** A doubtful note of a recorded reference can be a fragment of the previous one, whose error is already marked. */
function isReportable({ type, expected }, index, verdicts) {
  if (type === 'correct' || isCertain(expected)) return true;
  const previous = verdicts[index - 1];
  if (previous && previous.type !== 'correct' && isSamePitch(previous.expected, expected)) return false;
  return type !== 'missed' || expected.confidence >= MIN_MISSED_CONFIDENCE;
}

/** Sounds before the first note and after the last, such as tuning or playing on, are not part of the attempt. */
function listExtraNotes(unclaimedNotes, runs, context) {
  const playedEvents = runs.flatMap((run) => run.map((match) => match.played)).filter(isProbable);
  const fromSec = playedEvents[0].startSec - ONSET_RADIUS_SEC;
  const toSec = playedEvents.at(-1).startSec + SPREAD_CHORD_SEC;
  return [...unclaimedNotes].filter(
    (played) =>
      isCertain(played) &&
      played.startSec > fromSec &&
      played.startSec < toSec &&
      !isPartOfExpectedNote(played, context) &&
      !isSoundingInReference(played, context),
  );
}

/**
 * Returns verdicts `{ type, expected, played, startSec }`, the expected notes in order and then the extra ones.
 * Of a bar played twice, the second time counts. A note that is doubtful in the reference and absent gets no verdict.
 */
export function judgeNotes({ expectedNotes, playedNotes, runs, profile }) {
  const targets = locateNotes({ expectedNotes, playedNotes, runs, profile });
  const context = { targets, playedNotes, profile };
  const unclaimedNotes = findUnclaimedNotes(context);
  const verdictByNote = new Map(expectedNotes.filter(isProbable).map((note) => [note, { type: 'missed' }]));
  for (const target of targets.filter(({ note }) => isProbable(note))) {
    const verdict = judgeTarget(target, unclaimedNotes, context);
    unclaimedNotes.delete(verdict.played);
    if (verdict.type !== 'missed') verdictByNote.set(target.note, verdict);
  }
  return [
    ...Array.from(verdictByNote, ([expected, verdict]) => ({ expected, ...verdict })).filter(isReportable),
    ...listExtraNotes(unclaimedNotes, runs, context).map((played) => ({
      type: 'extra',
      played,
      startSec: played.startSec,
    })),
  ];
}
