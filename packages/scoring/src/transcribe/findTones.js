import { max, min, range, sum } from 'd3-array';
import { measureHarmonicLevel } from '../features/spectrogram.js';
import { FRAME_SEC } from '../features/spectrum.js';
import { scaleToUnit, sliceByStart } from '../numeric.js';
import { isHarmonicallyRelated, isOctaveApart, isSamePitch } from '../pitch.js';
import { segmentContour } from './segmentContour.js';

const MAX_DROPOUT_FRAMES = 10;
const MIN_CRACK_FRAMES = 5;
const MAX_CRACK_FRAMES = 20;
const NO_DIP_RATIO = 0.8;
const PROMINENT_DOMINANCE = [0.05, 0.5];
/** Octave errors are more often upward, so the upper of two related tones must be this much stronger to be the note. */
const UPPER_TONE_FACTOR = 2;
const OVERLAP_SHARE = 0.7;
/** The harmonics of one note start and end up to this far apart. */
const OVERLAP_MARGIN_FRAMES = 8;

/** Returns 0-1: how clearly a contour point stands out as one of the notes in its frame. */
export const getProminence = (point) => scaleToUnit(point.dominance, PROMINENT_DOMINANCE);

function appendSegment(tone, { pitch, isGlide, points }) {
  if (points.length > tone.points.length) tone.pitch = pitch;
  tone.isGlide &&= isGlide;
  for (let frame = tone.points.at(-1).frame + 1; frame <= points.at(-1).frame; frame++) {
    tone.points.push({ frame, pitch: tone.pitch, amplitude: 0, dominance: 0 });
  }
  for (const point of points) {
    const index = point.frame - tone.points[0].frame;
    if (point.dominance > tone.points[index].dominance) tone.points[index] = point;
  }
}

function mergeSegments(segments) {
  const tones = [];
  let openTones = [];
  for (const segment of segments.toSorted((a, b) => a.points[0].frame - b.points[0].frame)) {
    const firstFrame = segment.points[0].frame;
    openTones = openTones.filter((tone) => firstFrame - tone.points.at(-1).frame <= MAX_DROPOUT_FRAMES);
    const tone = openTones.find((openTone) => isSamePitch(openTone, segment));
    if (tone) {
      appendSegment(tone, segment);
    } else {
      tones.push({ ...segment, startSec: firstFrame * FRAME_SEC });
      openTones.push(tones.at(-1));
    }
  }
  return tones;
}

/** A wind note can start in the wrong octave for a moment. Unlike a leap, this leaves no dip in its harmonics. */
function isCrackedAttack(first, second, spectrogram) {
  const { frame } = second.points[0];
  const leadFrameCount = frame - first.points[0].frame;
  if (!isOctaveApart(first, second) || leadFrameCount < MIN_CRACK_FRAMES || first.points.at(-1).frame < frame - 2)
    return false;
  if (sum(first.points, getProminence) > Math.min(MAX_CRACK_FRAMES, sum(second.points, getProminence))) return false;
  const levels = range(frame - MIN_CRACK_FRAMES, Math.min(frame + MAX_CRACK_FRAMES, second.points.at(-1).frame)).map(
    (index) => measureHarmonicLevel(spectrogram, index, second.pitch),
  );
  return min(levels.slice(0, 2 * MIN_CRACK_FRAMES)) > NO_DIP_RATIO * max(levels.slice(MIN_CRACK_FRAMES));
}

function joinCrackedAttack(tone, tones, spectrogram) {
  const attack = sliceByStart(tones, tone.startSec - MAX_CRACK_FRAMES * FRAME_SEC, tone.startSec).find((other) =>
    isCrackedAttack(other, tone, spectrogram),
  );
  if (!attack) return tone;
  const attackPoints = attack.points
    .filter(({ frame }) => frame < tone.points[0].frame)
    .map((point) => ({ ...point, pitch: tone.pitch }));
  return { ...tone, attack, points: [...attackPoints, ...tone.points] };
}

/** Returns the one of two harmonically related tones that is an octave error of the other, if either is. */
function findOctaveError(a, b) {
  const [lower, upper] = a.pitch < b.pitch ? [a, b] : [b, a];
  const [weak, strong] = upper.weight < UPPER_TONE_FACTOR * lower.weight ? [upper, lower] : [lower, upper];
  const firstFrame = strong.points[0].frame - OVERLAP_MARGIN_FRAMES;
  const lastFrame = strong.points.findLast((point) => getProminence(point) > 0.5)?.frame + OVERLAP_MARGIN_FRAMES;
  const overlap = weak.points.filter(({ frame }) => frame >= firstFrame && frame <= lastFrame);
  return sum(overlap, getProminence) >= OVERLAP_SHARE * weak.weight ? weak : undefined;
}

/** Returns `{ points, isDoubtful }` for each stretch of one pitch. A tone can hold several repeated notes. */
export function findTones(contours, spectrogram, profile) {
  const segments = contours.flatMap((contour) => segmentContour(contour, profile));
  const tones = mergeSegments(segments).map((tone) => ({ ...tone, weight: sum(tone.points, getProminence) }));
  const octaveErrors = new Set(
    tones.flatMap((tone) =>
      sliceByStart(tones, tone.startSec, tone.points.at(-1).frame * FRAME_SEC)
        .filter((other) => isHarmonicallyRelated(tone, other))
        .map((other) => findOctaveError(tone, other)),
    ),
  );
  const joinedTones = tones.map((tone) => ({
    ...joinCrackedAttack(tone, tones, spectrogram),
    isDoubtful: tone.isGlide || octaveErrors.has(tone),
  }));
  const attackPoints = new Set(joinedTones.filter((tone) => !tone.isDoubtful).map((tone) => tone.attack?.points));
  return joinedTones.map(({ points, isDoubtful }) => ({ points, isDoubtful: isDoubtful || attackPoints.has(points) }));
}
