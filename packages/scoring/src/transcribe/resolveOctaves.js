// The pitch tracker follows the wrong octave of a note whose fundamental fades or whose attack is unstable
// (after the octave error removal of Salamon and Gómez, 2012).
import { max, min, range, sum } from 'd3-array';
import { measureHarmonicLevel } from '../features/spectrogram.js';
import { FRAME_SEC } from '../features/spectrum.js';
import { getProminence } from '../features/trackContours.js';
import { sliceByStart } from '../numeric.js';
import { isHarmonicallyRelated, isOctaveApart } from '../pitch.js';

/** Octave errors are more often upward, so the upper of two tones must be this much stronger to be the note. */
const UPPER_TONE_FACTOR = 2;
const OVERLAP_SHARE = 0.7;
/** The harmonics of one note start and end up to this far apart. */
const OVERLAP_MARGIN_FRAMES = 8;
const MIN_TRANSIENT_FRAMES = 5;
const MAX_TRANSIENT_FRAMES = 20;
const MAX_TRANSIENT_GAP_FRAMES = 2;
const NO_DIP_RATIO = 0.8;

/** Returns the one of two harmonically related tones that is an octave error of the other, if either is. */
function findOctaveError(a, b) {
  const [lower, upper] = a.pitch < b.pitch ? [a, b] : [b, a];
  const [weak, strong] = upper.weight < UPPER_TONE_FACTOR * lower.weight ? [upper, lower] : [lower, upper];
  const firstFrame = strong.points[0].frame - OVERLAP_MARGIN_FRAMES;
  const lastFrame = strong.points.findLast((point) => getProminence(point) > 0.5)?.frame + OVERLAP_MARGIN_FRAMES;
  const overlap = weak.points.filter(({ frame }) => frame >= firstFrame && frame <= lastFrame);
  return sum(overlap, getProminence) >= OVERLAP_SHARE * weak.weight ? weak : undefined;
}

function listOctaveErrors(tones) {
  return tones.flatMap((tone) =>
    sliceByStart(tones, tone.startSec, tone.points.at(-1).frame * FRAME_SEC)
      .filter((other) => isHarmonicallyRelated(tone, other))
      .map((other) => findOctaveError(tone, other)),
  );
}

/** A wind note can start in the wrong octave for a moment. Unlike a leap, this leaves no dip in its harmonics. */
function isAttackTransient(transient, tone, spectrogram) {
  const { frame } = tone.points[0];
  const isBrief = transient.weight <= Math.min(MAX_TRANSIENT_FRAMES, tone.weight);
  const startsBefore = transient.points[0].frame <= frame - MIN_TRANSIENT_FRAMES;
  const reachesTone = transient.points.at(-1).frame >= frame - MAX_TRANSIENT_GAP_FRAMES;
  if (!(isOctaveApart(transient, tone) && isBrief && startsBefore && reachesTone)) return false;

  const endFrame = Math.min(frame + MAX_TRANSIENT_FRAMES, tone.points.at(-1).frame);
  const frames = range(frame - MIN_TRANSIENT_FRAMES, endFrame);
  const levels = frames.map((index) => measureHarmonicLevel(spectrogram, index, tone.pitch));
  return min(levels.slice(0, 2 * MIN_TRANSIENT_FRAMES)) > NO_DIP_RATIO * max(levels.slice(MIN_TRANSIENT_FRAMES));
}

function prependTransient(tone, transient) {
  const transientPoints = transient?.points.filter(({ frame }) => frame < tone.points[0].frame) ?? [];
  return [...transientPoints.map((point) => ({ ...point, pitch: tone.pitch })), ...tone.points];
}

/** Returns `{ points, isDoubtful }` for each tone. A doubtful tone is a glide or part of another note. */
export function resolveOctaves(tones, spectrogram) {
  const doubtfulTones = new Set([...tones.filter((tone) => tone.isGlide), ...listOctaveErrors(tones)]);
  const transientByTone = new Map();
  for (const tone of tones.filter((candidate) => !doubtfulTones.has(candidate))) {
    const earlierTones = sliceByStart(tones, tone.startSec - MAX_TRANSIENT_FRAMES * FRAME_SEC, tone.startSec);
    const transient = earlierTones.find((other) => isAttackTransient(other, tone, spectrogram));
    transientByTone.set(tone, transient);
    doubtfulTones.add(transient);
  }
  return tones.map((tone) => ({
    points: prependTransient(tone, transientByTone.get(tone)),
    isDoubtful: doubtfulTones.has(tone),
  }));
}
