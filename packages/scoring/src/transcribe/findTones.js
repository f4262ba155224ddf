import { sum } from 'd3-array';
import { FRAME_SEC } from '../features/spectrum.js';
import { getProminence } from '../features/trackContours.js';
import { isSamePitch } from '../pitch.js';
import { segmentContour } from './segmentContour.js';

const MAX_DROPOUT_FRAMES = 10;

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

/**
 * Returns `{ pitch, startSec, points, isGlide, weight }` for each stretch of one pitch, in time order.
 * `weight` is its prominent frame count. A tone can hold several repeated notes.
 */
export function findTones(contours, profile) {
  const segments = contours.flatMap((contour) => segmentContour(contour, profile));
  return mergeSegments(segments).map((tone) => ({ ...tone, weight: sum(tone.points, getProminence) }));
}
