// An unaccompanied singer chooses the octave, and has no fixed tuning: it starts off and drifts
// (Mauch, Frieler and Dixon, "Intonation in unaccompanied singing", 2014).
import { bisector, cross, greatest, median, rollup, sum } from 'd3-array';
import { isProbable } from '../evidence.js';

const OCTAVE_SHIFTS = [0, -12, 12, -24, 24];
const SEMITONE_SHIFTS = [0, -1, 1];
/** Another key must fit this much better than the written one. */
const OTHER_KEY_FACTOR = 1.4;
const DRIFT_RADIUS_NOTES = 7;
/** A larger deviation is a wrong note, and does not move the tuning. */
const MAX_DRIFT_SEMITONES = 0.8;

const startBisector = bisector((item) => item.startSec);

function computePitchShares(notes) {
  const probableNotes = notes.filter(isProbable);
  return rollup(
    probableNotes,
    (group) => group.length / probableNotes.length,
    (note) => Math.round(note.pitch),
  );
}

/** Transposes `playedNotes` by whole octaves and at most one semitone, to fit the pitches of `expectedNotes`. */
export function transposeToReference(playedNotes, expectedNotes) {
  const [playedShares, expectedShares] = [playedNotes, expectedNotes].map(computePitchShares);
  const measureOverlap = (shift) =>
    sum(playedShares, ([midi, share]) => Math.min(share, expectedShares.get(midi + shift) ?? 0));
  const [octaves, semitones] = greatest(
    cross(OCTAVE_SHIFTS, SEMITONE_SHIFTS),
    (shifts) => measureOverlap(sum(shifts)) / (shifts[1] === 0 ? 1 : OTHER_KEY_FACTOR),
  );
  return playedNotes.map((note) => ({ ...note, pitch: note.pitch + octaves + semitones }));
}

/** Subtracts from each pitch the median deviation of the nearby matched notes. */
export function removeDrift(playedNotes, runs) {
  const deviations = runs
    .flat()
    .map(({ played, expected }) => ({ startSec: played.startSec, semitones: played.pitch - expected.pitch }))
    .filter(({ semitones }) => Math.abs(semitones) < MAX_DRIFT_SEMITONES);
  if (deviations.length < DRIFT_RADIUS_NOTES) return playedNotes;
  return playedNotes.map((note) => {
    const index = startBisector.center(deviations, note.startSec);
    const nearby = deviations.slice(Math.max(0, index - DRIFT_RADIUS_NOTES), index + DRIFT_RADIUS_NOTES + 1);
    return { ...note, pitch: note.pitch - median(nearby, ({ semitones }) => semitones) };
  });
}
