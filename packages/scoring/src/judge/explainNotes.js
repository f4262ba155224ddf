// The acoustic reasons why a correct performance and its transcription differ. Each one withholds an error mark.
import { isCertain, isProbable, PROBABLE_CONFIDENCE, STRONG_PRESENCE } from '../evidence.js';
import { sliceAround, sliceByStart } from '../numeric.js';
import {
  convertPitchToHz,
  isHarmonicallyRelated,
  isOctaveApart,
  isOvertoneOf,
  isSamePitch,
  measureInterval,
} from '../pitch.js';
import { ONSET_RADIUS_SEC, SPREAD_CHORD_SEC } from './locateNotes.js';

const MAX_HELD_SEC = 12;
const ON_TIME_SEC = 0.06;
const WEAK_ATTACK_CONFIDENCE = 0.1;
const RELEASE_SEC = 0.05;
/** Below C3, a phone records little of a note beyond the harmonics that it shares with the chord above it. */
const BASS_PITCH = 48;
/** Below middle C, a weak fundamental makes the octave of a note unreliable. */
const RELIABLE_OCTAVE_PITCH = 60;
const MAX_INFLECTION_SEC = 0.22;
const MAX_INFLECTION_SEMITONES = 1.6;
/** A repetition this fast can leave no dip in a sustained tone. */
const LEGATO_REPEAT_SEC = 0.4;

const getEndSec = ({ startSec, durationSec }) => startSec + durationSec;

/** Returns the targets that sound at `timeSec` or are about to. A struck note counts only around its attack. */
function listSoundingTargets({ targets, profile }, timeSec) {
  const fromSec = timeSec - (profile.isStruck ? SPREAD_CHORD_SEC : MAX_HELD_SEC);
  return sliceByStart(targets, fromSec, timeSec + SPREAD_CHORD_SEC).filter(
    (target) =>
      (isProbable(target.note) || !profile.isStruck) &&
      timeSec < Math.max(target.startSec + SPREAD_CHORD_SEC, getEndSec(target) - RELEASE_SEC),
  );
}

/** An expected note cannot be heard apart from another note whose harmonics it shares. */
export function isMasked(target, { targets, playedNotes }) {
  const { note } = target;
  const chord = sliceAround(targets, target, ONSET_RADIUS_SEC).filter(
    (other) => other.played && isProbable(other.note),
  );
  const soundingNotes = [
    ...chord.map((other) => other.note),
    ...sliceAround(playedNotes, target, ONSET_RADIUS_SEC).filter(isProbable),
  ];
  return (
    soundingNotes.some((other) => isOvertoneOf(note, other)) ||
    (note.pitch < BASS_PITCH && chord.some((other) => isOvertoneOf(other.note, note)))
  );
}

/** A short low note cannot be told from a string that rings a semitone away: the two must beat at least twice. */
export function isUnresolved(target, { targets, profile }) {
  const countBeats = ({ note }) =>
    target.durationSec * Math.abs(convertPitchToHz(note.pitch) - convertPitchToHz(target.note.pitch));
  const isRinging = (other) => isProbable(other.note) && getEndSec(other) > target.startSec + RELEASE_SEC;
  const neighbors = profile.isStruck
    ? sliceByStart(targets, target.startSec - MAX_HELD_SEC, target.startSec + ONSET_RADIUS_SEC)
    : [];
  return neighbors.some((other) => isRinging(other) && !isSamePitch(other.note, target.note) && countBeats(other) < 2);
}

/** The expected pitch sounds on from an earlier attack, and a new attack is uncertain or too quick to detect. */
export function isHeldOver(target, { playedNotes, profile }) {
  const middleSec = target.startSec + target.durationSec / 2;
  const isAttackRequired = isCertain(target.note) && !profile.isVoice && !profile.hasChords;
  const heldSec = isAttackRequired ? LEGATO_REPEAT_SEC : MAX_HELD_SEC;
  const candidates = profile.isStruck
    ? sliceAround(playedNotes, target, SPREAD_CHORD_SEC).filter(isProbable)
    : sliceByStart(playedNotes, target.startSec - heldSec, middleSec).filter((played) => getEndSec(played) > middleSec);
  return candidates.some((played) => played.presence >= STRONG_PRESENCE && isSamePitch(played, target.note));
}

/** A mistimed match has another possible onset, on time: a weak attack, or the start of a singer's scoop. */
export function isOnsetAmbiguous({ note, match }, { playedNotes, profile }) {
  if (profile.isStruck || match.isStumble) return false;
  const isRepeat = !isCertain(match.played) || !isCertain(match.expected);
  // Any consonant inside a sung note looks like a repetition.
  if (profile.isVoice && isRepeat) return true;

  const onTimeNotes = sliceAround(playedNotes, { startSec: match.played.startSec - match.delaySec }, ON_TIME_SEC);
  const minConfidence = isRepeat ? WEAK_ATTACK_CONFIDENCE : PROBABLE_CONFIDENCE;
  const isAttack = (played) => played.presence >= STRONG_PRESENCE && played.confidence >= minConfidence;
  if (onTimeNotes.some((played) => isSamePitch(played, note) && isAttack(played))) return true;

  const canBeScoop = profile.isVoice && match.delaySec > 0 && match.delaySec < MAX_INFLECTION_SEC;
  const isScoop = (played) => isProbable(played) && measureInterval(played, note) < MAX_INFLECTION_SEMITONES;
  return canBeScoop && onTimeNotes.some(isScoop);
}

export function isOctaveUncertain(target, played, { profile }) {
  if (target.note.pitch < BASS_PITCH && isOvertoneOf(played, target.note)) return true;
  return isOctaveApart(target.note, played) && (profile.isVoice || target.note.pitch < RELIABLE_OCTAVE_PITCH);
}

/** A sustained note's harmonic became stronger than its fundamental. */
export function isOvertoneOfHeldNote(played, context) {
  if (context.profile.isStruck) return false;
  const isSource = (other) =>
    other.presence >= STRONG_PRESENCE &&
    isOvertoneOf(played, other) &&
    getEndSec(other) > played.startSec - RELEASE_SEC;
  return (
    listSoundingTargets(context, played.startSec - ONSET_RADIUS_SEC).some(({ note }) => isOvertoneOf(played, note)) &&
    sliceByStart(context.playedNotes, played.startSec - MAX_HELD_SEC, played.startSec).some(isSource)
  );
}

/** Returns the expected notes that start with `played` and are its fundamental or its overtone. */
export function listRelatedNotes(played, { targets }) {
  return sliceAround(targets, played, ONSET_RADIUS_SEC)
    .map((target) => target.note)
    .filter((note) => isProbable(note) && isHarmonicallyRelated(played, note));
}

/** A recorded reference has the pitch at full level there, so its transcription may have lost a repeated strike. */
export function isSoundingInReference(played, { targets, profile }) {
  const isAtFullLevel = (target) => target.played === played && target.note.presence === 1;
  return profile.isStruck && sliceAround(targets, played, SPREAD_CHORD_SEC).some(isAtFullLevel);
}

/** The played note is a fragment, a harmonic or a singer's inflection of an expected note. */
export function isPartOfExpectedNote(played, context) {
  const { isStruck, isVoice } = context.profile;
  const isInflectionOf = (note) =>
    isVoice && played.durationSec <= MAX_INFLECTION_SEC && measureInterval(played, note) < MAX_INFLECTION_SEMITONES;
  const isPartOf = ({ note }) =>
    isSamePitch(played, note) || isInflectionOf(note) || (!isStruck && isOvertoneOf(played, note));
  return listRelatedNotes(played, context).length > 0 || listSoundingTargets(context, played.startSec).some(isPartOf);
}
