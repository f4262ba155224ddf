// Multiple-F0 estimation by iterative harmonic summation and cancellation, with a spectral smoothness constraint
// (Klapuri, "Multiple fundamental frequency estimation based on harmonicity and spectral smoothness", 2003).
// This is the engine's innermost loop, so a candidate is evaluated without allocating.
import { convertHzToPitch, convertPitchToHz } from '../pitch.js';

/** Phone microphones and small instrument bodies attenuate fundamentals below this frequency. */
export const LOW_CUTOFF_HZ = 220;
const MISSING_FUNDAMENTAL_FACTOR = 0.75;
const HARMONIC_COUNT = 18;
/** A third of a semitone. */
const FREQUENCY_TOLERANCE = 0.02;
const DUPLICATE_TOLERANCE = 0.005;
/** -34 dB from the first estimate. The search ends there. */
const MIN_RELATIVE_SALIENCE = 0.02;
/** Candidates are the strongest peaks, each taken as one of the first harmonics. */
const SEED_PEAK_COUNT = 4;
const MAX_SEED_HARMONIC = 6;

const createWeights = (decay) => Float64Array.from({ length: HARMONIC_COUNT + 1 }, (_, harmonic) => harmonic ** -decay);

/** The upper harmonics of a chord's notes coincide, so the lower ones count most. A plucked spectrum is uneven. */
export const CHORD_MODEL = { maxPitchCount: 8, weights: createWeights(0.7), maxNeighborRatio: 6 };
/** A bowed chord and the reverberation of the previous note. Flat weights tolerate a weak fundamental. */
export const MELODY_MODEL = { maxPitchCount: 4, weights: createWeights(0.3), maxNeighborRatio: 3 };

/** The output of matchHarmonics, indexed by harmonic number. An absent harmonic has amplitude 0. */
const harmonicAmplitudes = new Float64Array(HARMONIC_COUNT + 2);
const harmonicPeakIndexes = new Int32Array(HARMONIC_COUNT + 2);

/** Each match updates the spacing, which follows the stretched harmonics of a stiff string. */
function matchHarmonics(peaks, fundamentalHz) {
  for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) harmonicAmplitudes[harmonic] = 0;
  let spacingHz = fundamentalHz;
  for (let index = 0; index < peaks.length; index++) {
    const { frequencyHz, amplitude } = peaks[index];
    const ratio = frequencyHz / spacingHz;
    const harmonic = (ratio + 0.5) | 0;
    if (harmonic > HARMONIC_COUNT) break;
    const tolerance = FREQUENCY_TOLERANCE * Math.min(harmonic, MAX_SEED_HARMONIC);
    if (Math.abs(ratio - harmonic) > tolerance || amplitude < harmonicAmplitudes[harmonic]) continue;
    harmonicAmplitudes[harmonic] = amplitude;
    harmonicPeakIndexes[harmonic] = index;
    if (harmonic > 2) spacingHz = (spacingHz + frequencyHz / harmonic) / 2;
  }
}

/** Returns the peaks that are harmonics of `fundamentalHz`, indexed by harmonic number, with null where none is. */
export function collectPartials(peaks, fundamentalHz) {
  matchHarmonics(peaks, fundamentalHz);
  const partials = [];
  for (let harmonic = 0; harmonic <= HARMONIC_COUNT; harmonic++) {
    partials.push(harmonicAmplitudes[harmonic] > 0 ? peaks[harmonicPeakIndexes[harmonic]] : null);
  }
  return partials;
}

/** A partial counts only as far as its neighbors support it, so a subharmonic of a real note scores nothing. */
function calculateSalience(peaks, fundamentalHz, { weights, maxNeighborRatio }) {
  matchHarmonics(peaks, fundamentalHz);
  let salience = Math.sqrt(harmonicAmplitudes[1]);
  for (let harmonic = 2; harmonic <= HARMONIC_COUNT; harmonic++) {
    if (harmonicAmplitudes[harmonic] === 0) continue;
    // A clarinet's low register has odd harmonics only.
    const oddNeighbor = harmonic % 2 === 1 ? harmonicAmplitudes[harmonic - 2] : 0;
    const support = Math.max(harmonicAmplitudes[harmonic - 1], harmonicAmplitudes[harmonic + 1], oddNeighbor);
    salience += weights[harmonic] * Math.sqrt(Math.min(harmonicAmplitudes[harmonic], maxNeighborRatio * support));
  }
  const lacksFundamental = harmonicAmplitudes[1] === 0 && fundamentalHz >= LOW_CUTOFF_HZ;
  return (lacksFundamental ? MISSING_FUNDAMENTAL_FACTOR * salience : salience) ** 2;
}

/** Returns the strongest peaks by insertion, which avoids sorting all of them. */
function selectSeeds(peaks) {
  const seeds = [];
  for (const peak of peaks) {
    let index = Math.min(seeds.length, SEED_PEAK_COUNT);
    for (; index > 0 && seeds[index - 1].amplitude < peak.amplitude; index--) seeds[index] = seeds[index - 1];
    seeds[index] = peak;
  }
  return seeds.slice(0, SEED_PEAK_COUNT);
}

function listCandidates(peaks, minHz, maxHz) {
  const candidates = [];
  for (const seed of selectSeeds(peaks)) {
    for (let harmonic = 1; harmonic <= MAX_SEED_HARMONIC; harmonic++) {
      const fundamentalHz = seed.frequencyHz / harmonic;
      if (fundamentalHz < minHz) break;
      if (fundamentalHz <= maxHz && !includesFrequency(candidates, fundamentalHz)) candidates.push(fundamentalHz);
    }
  }
  return candidates;
}

function includesFrequency(frequencies, frequencyHz) {
  for (let index = 0; index < frequencies.length; index++) {
    if (Math.abs(frequencies[index] - frequencyHz) < DUPLICATE_TOLERANCE * frequencies[index]) return true;
  }
  return false;
}

function describePartials(partials, salience) {
  let weightedHz = 0;
  let totalWeight = 0;
  let energy = 0;
  for (let harmonic = 1; harmonic < partials.length; harmonic++) {
    if (!partials[harmonic]) continue;
    const { frequencyHz, amplitude } = partials[harmonic];
    weightedHz += (amplitude * frequencyHz) / harmonic;
    totalWeight += amplitude;
    energy += amplitude * amplitude;
  }
  return { pitch: convertHzToPitch(weightedHz / totalWeight), salience, amplitude: Math.sqrt(energy), partials };
}

function estimateStrongestPitch(peaks, candidates, model, minSalience) {
  let bestHz = 0;
  let bestSalience = minSalience;
  for (let index = 0; index < candidates.length; index++) {
    const salience = calculateSalience(peaks, candidates[index], model);
    if (salience <= bestSalience) continue;
    bestHz = candidates[index];
    bestSalience = salience;
  }
  return bestHz > 0 ? describePartials(collectPartials(peaks, bestHz), bestSalience) : null;
}

/** Returns each pitch as `{ pitch, salience, amplitude, partials }`. `salience` is proportional to the signal level. */
export function estimatePitches(peaks, { minPitch, maxPitch }, model) {
  const minHz = convertPitchToHz(minPitch - 0.5);
  const maxHz = convertPitchToHz(maxPitch + 0.5);
  const estimates = [];
  let residualPeaks = peaks;
  while (estimates.length < model.maxPitchCount) {
    const minSalience = MIN_RELATIVE_SALIENCE * (estimates[0]?.salience ?? 0);
    const estimate = estimateStrongestPitch(
      residualPeaks,
      listCandidates(residualPeaks, minHz, maxHz),
      model,
      minSalience,
    );
    if (!estimate) break;
    estimates.push(estimate);
    residualPeaks = residualPeaks.filter((peak) => !estimate.partials.includes(peak));
  }
  return estimates;
}
