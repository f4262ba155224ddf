import { median, sum } from 'd3-array';
import { calculateWeightedMedian } from '../numeric.js';
import { isSamePitch, measureInterval } from '../pitch.js';
import { splitByPitch } from './splitByPitch.js';

// The cost of a pitch change in semitone-frames. It exceeds the gain from following half a cycle of vibrato.
const INSTRUMENT_CHANGE_COST = 4;
const VOICE_CHANGE_COST = 10;
const INFLECTION_CHANGE_COST = 2.5;
const MAX_GLIDE_FRAMES = 20;
const MIN_GLIDE_SEMITONES = 0.5;
/** A start that is off by less than a semitone, and short beside the rest, is the note settling. */
const MAX_SETTLING_SEMITONES = 0.85;
const MAX_SETTLING_SHARE = 0.6;

const getPitch = (point) => point.pitch;

export function measurePitch(points) {
  return calculateWeightedMedian(points, getPitch, (point) => point.amplitude * point.dominance);
}

/** A scoop or a portamento is short and moves through its pitch without holding it. */
function isGlide(points) {
  if (points.length > MAX_GLIDE_FRAMES) return false;
  const halfLength = Math.ceil(points.length / 2);
  const drift = median(points.slice(-halfLength), getPitch) - median(points.slice(0, halfLength), getPitch);
  return Math.abs(drift) > MIN_GLIDE_SEMITONES;
}

const createSegment = (points) => ({ pitch: measurePitch(points), isGlide: isGlide(points), points });

function isScoopInto(first, second) {
  const maxFrameCount = Math.min(MAX_GLIDE_FRAMES, MAX_SETTLING_SHARE * sum(second.points, (point) => point.dominance));
  return (
    first.isGlide || (first.points.length <= maxFrameCount && measureInterval(first, second) < MAX_SETTLING_SEMITONES)
  );
}

/** Returns the brief departures from a segment's pitch, which are either vibrato or quick notes. */
function findInflections(segment) {
  return splitByPitch(segment.points, INFLECTION_CHANGE_COST)
    .map((points) => ({ pitch: measurePitch(points), isGlide: true, points }))
    .filter((inflection) => !isSamePitch(inflection, segment));
}

/** Returns `{ pitch, isGlide, points }` for each held pitch of `contour`, and for the inflections inside them. */
export function segmentContour(contour, { isVoice }) {
  const segments = [];
  for (const points of splitByPitch(contour, isVoice ? VOICE_CHANGE_COST : INSTRUMENT_CHANGE_COST)) {
    const segment = createSegment(points);
    const previous = segments.at(-1);
    const isContinuation =
      previous && (isSamePitch(previous, segment) || (segments.length === 1 && isScoopInto(previous, segment)));
    segments.push(isContinuation ? createSegment(segments.pop().points.concat(points)) : segment);
  }
  return [...segments, ...segments.flatMap(findInflections)];
}
