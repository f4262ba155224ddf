// Onset detection by log-magnitude spectral flux with a maximum filter
// (Böck and Widmer, "Maximum filter vibrato suppression for onset detection", 2013).
import { max, median, quantile, range } from 'd3-array';
import { countFrames, createSpectrumAnalyzer, FRAME_SEC } from './spectrum.js';

const FLUX_WINDOW_SEC = 0.042;
const LAG_FRAMES = 2;
/** The logarithm is linear below this fraction of the recording's loud partials, which suppresses noise. */
const COMPRESSION_KNEE = 0.007;
const LEVEL_STRIDE_FRAMES = 10;
/** Attacks less than 50 ms apart are heard as one chord. */
const PEAK_RADIUS_FRAMES = 5;
const BASELINE_RADIUS_FRAMES = 15;
const BASELINE_FACTOR = 1.5;
const MIN_FLUX = 0.3;

function measureLoudLevel(samples, { computeSpectrum }) {
  const frames = range(0, countFrames(samples), LEVEL_STRIDE_FRAMES);
  return quantile(frames, 0.95, (frame) => max(computeSpectrum(samples, frame * FRAME_SEC)));
}

function computeFlux(samples) {
  const analyzer = createSpectrumAnalyzer(FLUX_WINDOW_SEC);
  const knee = COMPRESSION_KNEE * measureLoudLevel(samples, analyzer) + 1e-7;
  const history = range(LAG_FRAMES + 1).map(() => new Float32Array(analyzer.binCount));
  const weights = Float32Array.from({ length: analyzer.binCount }, (_, bin) => 1 / Math.sqrt(Math.max(bin, 10)));
  const flux = new Float32Array(countFrames(samples));
  for (let frame = 0; frame < flux.length; frame++) {
    const current = history[frame % history.length];
    const previous = history[(frame + 1) % history.length];
    current.set(analyzer.computeSpectrum(samples, frame * FRAME_SEC));
    for (let bin = 2; bin < current.length - 1; bin++) {
      const before = Math.max(previous[bin - 1], previous[bin], previous[bin + 1]);
      if (current[bin] > before) flux[frame] += weights[bin] * Math.log((current[bin] + knee) / (before + knee));
    }
  }
  return flux;
}

/** Returns `{ startSec, strength }` for each attack, in time order. */
export function detectOnsets(samples) {
  const flux = computeFlux(samples);
  const sliceAround = (frame, radius) => flux.subarray(Math.max(0, frame - radius), frame + radius + 1);
  return range(flux.length)
    .filter((frame) => flux[frame] > MIN_FLUX && flux[frame] === max(sliceAround(frame, PEAK_RADIUS_FRAMES)))
    .map((frame) => ({
      startSec: frame * FRAME_SEC,
      strength: flux[frame] - BASELINE_FACTOR * median(sliceAround(frame, BASELINE_RADIUS_FRAMES)),
    }))
    .filter((onset) => onset.strength > MIN_FLUX);
}
