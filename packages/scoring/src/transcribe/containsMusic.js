// Speech/music discrimination by pitch stability: a note holds its pitch, and a spoken syllable glides.
import { mean, sum } from 'd3-array';
import { trackContours } from '../features/trackContours.js';

const FULL_RANGE = { minPitch: 33, maxPitch: 108 };
/** About one vibrato cycle, so that the mean pitch of a window does not depend on vibrato. */
const WINDOW_FRAMES = 8;
const MAX_DRIFT_SEMITONES = 0.2;
const MIN_STEADY_SHARE = 0.3;

export function measureSteadyShare(samples) {
  const contours = trackContours(samples, FULL_RANGE);
  let steady = 0;
  for (const contour of contours) {
    const isSteady = new Uint8Array(contour.length);
    for (let index = WINDOW_FRAMES; index + WINDOW_FRAMES <= contour.length; index++) {
      const before = mean(contour.slice(index - WINDOW_FRAMES, index), (point) => point.pitch);
      const after = mean(contour.slice(index, index + WINDOW_FRAMES), (point) => point.pitch);
      if (Math.abs(before - after) < MAX_DRIFT_SEMITONES) isSteady.fill(1, index - 2, index + 2);
    }
    steady += sum(contour, (point, index) => isSteady[index] * point.amplitude ** 2);
  }
  return steady / sum(contours.flat(), (point) => point.amplitude ** 2);
}

export const containsMusic = (samples) => measureSteadyShare(samples) >= MIN_STEADY_SHARE;
