// Multiple-F0 estimation by iterative harmonic summation and cancellation, with a spectral smoothness constraint
// (Klapuri, "Multiple fundamental frequency estimation based on harmonicity and spectral smoothness", 2003).
import { convertHzToPitch, convertPitchToHz } from '../pitch.js';

const HARMONIC_COUNT = 18;
const createWeights = (decay) => Array.from({ length: HARMONIC_COUNT + 1 }, (_, harmonic) => harmonic ** -decay);
/** The upper harmonics of a chord's notes coincide, so the lower ones count most. A plucked spectrum is uneven. */
export const CHORD_MODEL = { maxPitchCount: 8, weights: createWeights(0.7), maxNeighborRatio: 6 };
/** A bowed chord and the reverberation of the previous note. Flat weights tolerate a weak fundamental. */
export const MELODY_MODEL = { maxPitchCount: 4, weights: createWeights(0.3), maxNeighborRatio: 3 };
const NO_PARTIALS = Array.from({ length: HARMONIC_COUNT + 2 }, () => null);
/** A third of a semitone. */
const FREQUENCY_TOLERANCE = 0.02;
/** Phone microphones and small instrument bodies attenuate fundamentals below this frequency. */
export const LOW_CUTOFF_HZ = 220;
const DUPLICATE_TOLERANCE = 0.005;
/** -34 dB. The search ends at the first estimate that is weaker than this beside the first one. */
const MIN_RELATIVE_SALIENCE = 0.02;
const SEED_PEAK_COUNT = 4;
const MAX_SEED_HARMONIC = 6;
const MISSING_FUNDAMENTAL_FACTOR = 0.75;

/** Returns the peaks indexed by harmonic number. Each match updates the spacing, which follows a stiff string's stretch. */
export function collectPartials(peaks, fundamentalHz) {
  const partials = NO_PARTIALS.slice();
  let spacingHz = fundamentalHz;
  for (const peak of peaks) {
    const ratio = peak.frequencyHz / spacingHz;
    const harmonic = Math.floor(ratio + 0.5);
    if (harmonic > HARMONIC_COUNT) break;
    const deviation = Math.abs(ratio - harmonic);
    if (harmonic === 0 || deviation > FREQUENCY_TOLERANCE * Math.min(harmonic, MAX_SEED_HARMONIC)) continue;
    if (partials[harmonic] && partials[harmonic].amplitude > peak.amplitude) continue;
    partials[harmonic] = peak;
    if (harmonic > 2) spacingHz = (spacingHz + peak.frequencyHz / harmonic) / 2;
  }
  return partials;
}

const getAmplitude = (partial) => (partial ? partial.amplitude : 0);

/** A partial counts only as far as its neighbors support it, so a subharmonic of a real note scores nothing. */
function calculateSalience(partials, fundamentalHz, { weights, maxNeighborRatio }) {
  let salience = Math.sqrt(getAmplitude(partials[1]));
  for (let harmonic = 2; harmonic <= HARMONIC_COUNT; harmonic++) {
    if (!partials[harmonic]) continue;
    const { amplitude } = partials[harmonic];
    // A clarinet's low register has odd harmonics only.
    const oddNeighbor = harmonic % 2 === 1 ? getAmplitude(partials[harmonic - 2]) : 0;
    const support = Math.max(getAmplitude(partials[harmonic - 1]), getAmplitude(partials[harmonic + 1]), oddNeighbor);
    salience += weights[harmonic] * Math.sqrt(Math.min(amplitude, maxNeighborRatio * support));
  }
  return partials[1] || fundamentalHz < LOW_CUTOFF_HZ ? salience : MISSING_FUNDAMENTAL_FACTOR * salience;
}

/** Returns the strongest peaks by insertion, which is several times faster than sorting all of them. */
function selectSeeds(peaks) {
  const seeds = [];
  for (const peak of peaks) {
    let index = Math.min(seeds.length, SEED_PEAK_COUNT);
    for (; index > 0 && seeds[index - 1].amplitude < peak.amplitude; index--) seeds[index] = seeds[index - 1];
    seeds[index] = peak;
  }
  return seeds.slice(0, SEED_PEAK_COUNT);
}

function findBestCandidate(peaks, minHz, maxHz, model) {
  const triedHz = [];
  let best = { salience: 0, partials: null };
  for (const seed of selectSeeds(peaks)) {
    for (let harmonic = 1; harmonic <= MAX_SEED_HARMONIC; harmonic++) {
      const fundamentalHz = seed.frequencyHz / harmonic;
      if (fundamentalHz < minHz || fundamentalHz > maxHz) continue;
      if (triedHz.some((otherHz) => Math.abs(otherHz - fundamentalHz) < DUPLICATE_TOLERANCE * otherHz)) continue;
      triedHz.push(fundamentalHz);
      const partials = collectPartials(peaks, fundamentalHz);
      const salience = calculateSalience(partials, fundamentalHz, model);
      if (salience > best.salience) best = { salience, partials };
    }
  }
  return best;
}

function describeCandidate({ salience, partials }) {
  let weightedHz = 0;
  let totalWeight = 0;
  let energy = 0;
  partials.forEach((partial, harmonic) => {
    if (!partial) return;
    weightedHz += (partial.amplitude * partial.frequencyHz) / harmonic;
    totalWeight += partial.amplitude;
    energy += partial.amplitude ** 2;
  });
  return {
    pitch: convertHzToPitch(weightedHz / totalWeight),
    salience: salience ** 2,
    amplitude: Math.sqrt(energy),
    partials,
  };
}

/** Returns each pitch as `{ pitch, salience, amplitude }`. Both measures are proportional to the signal level. */
export function estimatePitches(peaks, { minPitch, maxPitch }, model) {
  const minHz = convertPitchToHz(minPitch - 0.5);
  const maxHz = convertPitchToHz(maxPitch + 0.5);
  const estimates = [];
  let residualPeaks = peaks;
  while (estimates.length < model.maxPitchCount) {
    const candidate = findBestCandidate(residualPeaks, minHz, maxHz, model);
    if (!candidate.partials || candidate.salience ** 2 < MIN_RELATIVE_SALIENCE * estimates[0]?.salience) break;
    estimates.push(describeCandidate(candidate));
    residualPeaks = residualPeaks.filter((peak) => !candidate.partials.includes(peak));
  }
  return estimates;
}
