// A pitch is a fractional MIDI number: 69 is 440 Hz, and 69.5 a quarter tone higher.

/** Just over a quarter tone, so that a note between two semitones is out of tune and not wrong. */
const PITCH_TOLERANCE = 0.62;
/** Harmonics 2 to 8, in semitones above the fundamental. */
const OVERTONE_INTERVALS = [2, 3, 4, 5, 6, 7, 8].map((harmonic) => 12 * Math.log2(harmonic));

export const convertHzToPitch = (frequencyHz) => 69 + 12 * Math.log2(frequencyHz / 440);

export const convertPitchToHz = (pitch) => 440 * Math.exp((Math.LN2 * (pitch - 69)) / 12);

/** Returns the distance in semitones between two objects that have a `pitch`. */
export const measureInterval = (a, b) => Math.abs(a.pitch - b.pitch);

export const isSamePitch = (a, b) => measureInterval(a, b) <= PITCH_TOLERANCE;

export const isOctaveApart = (a, b) => Math.abs(measureInterval(a, b) - 12) <= PITCH_TOLERANCE;

export function isOvertoneOf(upper, lower) {
  const interval = upper.pitch - lower.pitch;
  return interval > 11 && OVERTONE_INTERVALS.some((overtone) => Math.abs(interval - overtone) <= PITCH_TOLERANCE);
}

export const isHarmonicallyRelated = (a, b) => isOvertoneOf(a, b) || isOvertoneOf(b, a);
