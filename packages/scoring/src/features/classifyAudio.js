// Classification of a whole recording from its pitch contours. Speech is told from music by pitch stability
// (Carey, Parris and Lloyd-Thomas, "A comparison of features for speech, music discrimination", 1999).
import { range, sort, sum } from 'd3-array';
import { SAMPLE_RATE } from '../decode/decodeAudio.js';
import { calculateRms } from '../numeric.js';
import { convertHzToPitch } from '../pitch.js';
import { computeSpectrogram } from './spectrogram.js';
import { trackContours } from './trackContours.js';

const PITCH_RANGE = { minPitch: 28, maxPitch: 103 };
/** A low speaking voice. */
const RESOLVED_PITCH = 38;
const EXCERPT_LENGTH = 6 * SAMPLE_RATE;
const EXCERPT_COUNT = 3;
/** A fast note, and the periods of a 7, 6 and 5 Hz vibrato. */
const STEADY_LAG_FRAMES = [10, 14, 17, 20];
const MAX_DRIFT_SEMITONES = 0.12;
/** Mains hum and its first harmonics, which lie between the semitones. */
const MAINS_PITCHES = [50, 60, 100, 120, 150, 180].map(convertHzToPitch);
const HUM_SEMITONES = 0.25;
const MIN_STEADY_SHARE = 0.36;
const DECAY_LAG_FRAMES = 8;
/** About 0.25 dB in 80 ms, which is a slow decay for a string. */
const DECAY_RATIO = 0.97;
const MIN_DECAY_SHARE = 0.75;

function trackLoudestExcerpts(samples) {
  const excerpts = range(0, samples.length, EXCERPT_LENGTH).map((start) =>
    samples.subarray(start, start + EXCERPT_LENGTH),
  );
  return sort(excerpts, (excerpt) => -calculateRms(excerpt))
    .slice(0, EXCERPT_COUNT)
    .flatMap((excerpt) => trackContours(computeSpectrogram(excerpt, RESOLVED_PITCH), PITCH_RANGE));
}

/** Returns the share of the pitched sound for which `predicate(contour, index)` holds. */
function measureShare(samples, predicate) {
  const contours = trackLoudestExcerpts(samples);
  const getWeight = (point) => point.amplitude * point.dominance;
  const selectedPoints = contours.flatMap((contour) => contour.filter((_, index) => predicate(contour, index)));
  return sum(selectedPoints, getWeight) / sum(contours.flat(), getWeight) || 0;
}

function isSteadyAt(contour, index) {
  const isLevelWith = (other) => Math.abs(other?.pitch - contour[index].pitch) <= MAX_DRIFT_SEMITONES;
  const isHum = MAINS_PITCHES.some((pitch) => Math.abs(pitch - contour[index].pitch) < HUM_SEMITONES);
  return (
    !isHum && STEADY_LAG_FRAMES.some((lag) => isLevelWith(contour[index - lag]) || isLevelWith(contour[index + lag]))
  );
}

function isDecayingAt(contour, index) {
  const laterAmplitude = contour[index + DECAY_LAG_FRAMES]?.amplitude ?? 0;
  return laterAmplitude < DECAY_RATIO * contour[index].amplitude;
}

/** Returns true if the audio holds pitches up to `maxPitch`. Silence, noise, clicks and speech do not. */
export function containsMusic(samples, { maxPitch } = PITCH_RANGE) {
  const isNoteAt = (contour, index) => contour[index].pitch <= maxPitch + 0.5 && isSteadyAt(contour, index);
  return measureShare(samples, isNoteAt) >= MIN_STEADY_SHARE;
}

/** Returns true if the notes decay from their attack, as struck and plucked notes do. */
export const hasDecayingNotes = (samples) => measureShare(samples, isDecayingAt) >= MIN_DECAY_SHARE;
