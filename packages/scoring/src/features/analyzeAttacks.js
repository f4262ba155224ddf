// The spectrum after each attack, compared with the sound that was already ringing
// (after Ewert, Wang, Müller and Sandler, "Score-informed identification of missing and extra notes", 2016).
import { detectOnsets } from './detectOnsets.js';
import { findPeaks } from './findPeaks.js';
import { createSpectrumAnalyzer } from './spectrum.js';

/** Each spectrum uses the longest of these windows that fits between two attacks. */
const WINDOW_SECS = [0.08, 0.11, 0.15, 0.2];
/** -54 dB, for the softest note of a chord. */
const MIN_RELATIVE_AMPLITUDE = 0.002;
const ATTACK_SEC = 0.01;
/** The earlier window overlaps the attack with its tail, where a Hann window has almost no weight. */
const BEFORE_SHARE = 0.35;
/** A finger or damper silences a string about this long before it sounds again. */
const DAMPING_SEC = 0.02;
const SUSTAIN_SECS = [0.02, 0.08];
/** A much weaker neighbor does not shorten an attack's windows. */
const MIN_NEIGHBOR_STRENGTH = 0.15;
const NEIGHBOR_SEARCH_COUNT = 20;
const MAX_NOTE_SEC = 2;
/** A first-order high-pass filter against rumble and the resonance of the instrument's body. */
const EMPHASIS_HZ = 120;

function measureGap(onset, neighbors) {
  const neighbor = neighbors.find(({ strength }) => strength > MIN_NEIGHBOR_STRENGTH * onset.strength);
  return Math.min(MAX_NOTE_SEC, Math.abs((neighbor?.startSec ?? Infinity) - onset.startSec));
}

function findAttackPeaks(samples, { startSec, durationSec, previousGapSec }, analyzers) {
  const [shortest] = analyzers;
  const after = analyzers.findLast(({ windowSec }) => windowSec <= durationSec) ?? shortest;
  const before = analyzers.findLast(({ windowSec }) => windowSec <= previousGapSec) ?? shortest;
  const peaks = findPeaks(
    after.computeSpectrum(samples, startSec + ATTACK_SEC + after.windowSec / 2),
    after.binHz,
    MIN_RELATIVE_AMPLITUDE,
  );
  const measurePeaks = ({ computeSpectrum, binHz }, offsetSec) => {
    const magnitudes = computeSpectrum(samples, startSec + offsetSec);
    return peaks.map((peak) => magnitudes[Math.round(peak.frequencyHz / binHz)] || Number.EPSILON);
  };
  const ringing = measurePeaks(before, -BEFORE_SHARE * before.windowSec);
  const damped = measurePeaks(shortest, -DAMPING_SEC);
  const [early, late] = SUSTAIN_SECS.map((offsetSec) => measurePeaks(shortest, offsetSec));
  return peaks.map(({ frequencyHz, amplitude, magnitude }, index) => ({
    frequencyHz,
    amplitude: (amplitude * frequencyHz) / Math.hypot(frequencyHz, EMPHASIS_HZ),
    gain: magnitude / Math.min(ringing[index], damped[index]),
    sustain: late[index] / early[index],
  }));
}

/**
 * Returns `{ startSec, durationSec, strength, peaks }` for each attack. A peak's `gain` is its amplitude ratio across
 * the attack, and its `sustain` the share of it that remains 60 ms later.
 */
export function analyzeAttacks(samples) {
  const analyzers = WINDOW_SECS.map(createSpectrumAnalyzer);
  return detectOnsets(samples).map((onset, index, onsets) => {
    const durationSec = measureGap(onset, onsets.slice(index + 1, index + NEIGHBOR_SEARCH_COUNT));
    const previousGapSec = measureGap(onset, onsets.slice(Math.max(0, index - NEIGHBOR_SEARCH_COUNT), index).reverse());
    const attack = { ...onset, durationSec, previousGapSec };
    return { ...attack, peaks: findAttackPeaks(samples, attack, analyzers) };
  });
}
