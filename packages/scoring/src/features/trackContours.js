// Pitch contours: frame-wise pitch estimates linked by continuity in time and pitch
// (Salamon and Gómez, "Melody extraction from polyphonic music signals using pitch contour characteristics", 2012).
import { least, max } from 'd3-array';
import { scaleToUnit } from '../numeric.js';
import { estimatePitches, MELODY_MODEL } from './estimatePitches.js';
import { findPeaks } from './findPeaks.js';

/** -46 dB. A weaker partial is masked by the strongest one. */
const MIN_RELATIVE_AMPLITUDE = 0.005;
const MAX_STEP_SEMITONES = 0.6;
const MIN_CONTOUR_FRAMES = 4;
const PROMINENT_DOMINANCE = [0.05, 0.5];
const MAX_GAP_FRAMES = 3;

/** Returns 0-1: how clearly a contour point stands out as one of the notes in its frame. */
export const getProminence = (point) => scaleToUnit(point.dominance, PROMINENT_DOMINANCE);

function extendContour(contour, point) {
  const lastPoint = contour.at(-1);
  for (let frame = lastPoint.frame + 1; frame < point.frame; frame++) {
    contour.push({ ...lastPoint, frame, dominance: 0 });
  }
  contour.push(point);
}

function findContinuedContour(contours, point) {
  const getStep = (contour) => Math.abs(contour.at(-1).pitch - point.pitch);
  const reachable = contours.filter((contour) => getStep(contour) <= MAX_STEP_SEMITONES);
  return least(reachable, (contour) => getStep(contour) - contour.at(-1).dominance);
}

/**
 * Returns contours, each an array of `{ frame, pitch, amplitude, dominance }` for consecutive frames.
 * `dominance` is the salience relative to the frame's strongest pitch, 0-1.
 */
export function trackContours({ binHz, frames }, pitchRange) {
  const contours = [];
  let activeContours = [];
  for (let frame = 0; frame < frames.length; frame++) {
    const peaks = findPeaks(frames[frame], binHz, MIN_RELATIVE_AMPLITUDE);
    const estimates = estimatePitches(peaks, pitchRange, MELODY_MODEL);
    const maxSalience = max(estimates, (estimate) => estimate.salience);
    activeContours = activeContours.filter((contour) => frame - contour.at(-1).frame <= MAX_GAP_FRAMES);
    for (const { pitch, amplitude, salience } of estimates) {
      const point = { frame, pitch, amplitude, dominance: salience / maxSalience };
      const contour = findContinuedContour(activeContours, point);
      if (!contour) {
        activeContours.push([point]);
        contours.push(activeContours.at(-1));
      } else if (contour.at(-1).frame < frame) {
        extendContour(contour, point);
      }
    }
  }
  return contours.filter((contour) => contour.length >= MIN_CONTOUR_FRAMES);
}
