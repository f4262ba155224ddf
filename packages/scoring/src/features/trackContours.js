// Pitch contours: frame-wise pitch estimates linked by continuity in time and pitch
// (Salamon and Gómez, "Melody extraction from polyphonic music signals using pitch contour characteristics", 2012).
import { least, max } from 'd3-array';
import { clampValue, convertPitchToHz } from '../numeric.js';
import { estimatePitches } from './estimatePitches.js';
import { findPeaks } from './findPeaks.js';
import { countFrames, createSpectrumAnalyzer, FRAME_SEC } from './spectrum.js';

/** A double stop and the reverberation of the previous note. */
const PITCHES_PER_FRAME = 3;
const MIN_RELATIVE_SALIENCE = 0.02;
/** A Hann window separates adjacent harmonics when it spans more than four periods. */
const PERIODS_PER_WINDOW = 5;
const MIN_WINDOW_SEC = 0.064;
const MAX_WINDOW_SEC = 0.15;
const MAX_STEP_SEMITONES = 0.7;
const MAX_GAP_FRAMES = 3;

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
export function trackContours(samples, pitchRange) {
  const windowSec = PERIODS_PER_WINDOW / convertPitchToHz(pitchRange.minPitch);
  const { binHz, computeSpectrum } = createSpectrumAnalyzer(clampValue(windowSec, MIN_WINDOW_SEC, MAX_WINDOW_SEC));
  const contours = [];
  let activeContours = [];
  for (let frame = 0; frame < countFrames(samples); frame++) {
    const peaks = findPeaks(computeSpectrum(samples, frame * FRAME_SEC), binHz);
    const estimates = estimatePitches(peaks, pitchRange, PITCHES_PER_FRAME);
    const maxSalience = max(estimates, (estimate) => estimate.salience);
    activeContours = activeContours.filter((contour) => frame - contour.at(-1).frame <= MAX_GAP_FRAMES);
    for (const { pitch, amplitude, salience } of estimates) {
      const point = { frame, pitch, amplitude, dominance: salience / maxSalience };
      if (point.dominance < MIN_RELATIVE_SALIENCE) continue;
      const contour = findContinuedContour(activeContours, point);
      if (!contour) {
        activeContours.push([point]);
        contours.push(activeContours.at(-1));
      } else if (contour.at(-1).frame < frame) {
        extendContour(contour, point);
      }
    }
  }
  return contours;
}
