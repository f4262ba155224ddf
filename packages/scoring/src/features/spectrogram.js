import { clampValue } from '../numeric.js';
import { convertPitchToHz } from '../pitch.js';
import { countFrames, createSpectrumAnalyzer, FRAME_SEC } from './spectrum.js';

/** A Hann window separates adjacent harmonics when it spans more than four periods. */
const PERIODS_PER_WINDOW = 5;
const MIN_WINDOW_SEC = 0.064;
const MAX_WINDOW_SEC = 0.15;
/** Bounds memory. A long window, which only bass instruments need, then covers 2.5 kHz. */
const MAX_BIN_COUNT = 426;
const ENVELOPE_HARMONIC_COUNT = 10;
const VIBRATO_TOLERANCE = 0.02;

/** Returns `{ binHz, frames }`, with the shortest window that resolves the harmonics of `minPitch`. */
export function computeSpectrogram(samples, minPitch) {
  const windowSec = clampValue(PERIODS_PER_WINDOW / convertPitchToHz(minPitch), MIN_WINDOW_SEC, MAX_WINDOW_SEC);
  const { binHz, binCount, computeSpectrum } = createSpectrumAnalyzer(windowSec);
  const frameLength = Math.min(binCount, MAX_BIN_COUNT);
  const magnitudes = new Float32Array(countFrames(samples) * frameLength);
  const frames = Array.from({ length: countFrames(samples) }, (_, frame) => {
    magnitudes.set(computeSpectrum(samples, frame * FRAME_SEC).subarray(0, frameLength), frame * frameLength);
    return magnitudes.subarray(frame * frameLength, (frame + 1) * frameLength);
  });
  return { binHz, frames };
}

/**
 * Returns the combined amplitude of the harmonics of `pitch` in one frame. They add as square roots, close to
 * Stevens's power law of loudness, so that one strong partial's vibrato does not dominate.
 */
export function measureHarmonicLevel({ binHz, frames }, frame, pitch) {
  const magnitudes = frames[frame];
  const fundamentalBin = convertPitchToHz(pitch) / binHz;
  let loudness = Number.EPSILON;
  for (let harmonic = 1; harmonic <= ENVELOPE_HARMONIC_COUNT; harmonic++) {
    const centerBin = harmonic * fundamentalBin;
    const lastBin = Math.min(magnitudes.length - 1, Math.round(centerBin * (1 + VIBRATO_TOLERANCE)));
    let amplitude = 0;
    for (let bin = Math.round(centerBin * (1 - VIBRATO_TOLERANCE)); bin <= lastBin; bin++) {
      amplitude = Math.max(amplitude, magnitudes[bin]);
    }
    loudness += Math.sqrt(amplitude);
  }
  return loudness * loudness;
}
