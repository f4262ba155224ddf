import { quantile, range } from 'd3-array';
import { SAMPLE_RATE } from '../decode/decodeAudio.js';
import { calculateRms } from '../numeric.js';
import { containsMusic } from './classifyAudio.js';
import { createSpectrumAnalyzer } from './spectrum.js';

const BLOCK_SEC = 0.04;
/** Voices, claps and most notes have energy in this band. Rumble lies below it, and count-in clicks above it. */
const BAND_HZ = [100, 1500];
const MIN_BAND_RATIO = 0.7;
/** 12 dB above the room. */
const MIN_NOISE_RATIO = 4;
/** The mean magnitude of a bin at about -70 dBFS. */
const MIN_LEVEL = 5e-5;
const MIN_BLOCK_COUNT = 4;

/** Returns false for silence, steady noise or count-in clicks alone, and true for notes, speech or clapping. */
export function containsSignal(samples) {
  const { binHz, computeSpectrum } = createSpectrumAnalyzer(BLOCK_SEC);
  const blocks = range(0, samples.length / SAMPLE_RATE, BLOCK_SEC / 2).map((centerSec) => {
    const magnitudes = computeSpectrum(samples, centerSec);
    const level = calculateRms(magnitudes.subarray(BAND_HZ[0] / binHz, BAND_HZ[1] / binHz));
    return { level, isInBand: level > MIN_BAND_RATIO * calculateRms(magnitudes) };
  });
  const threshold = Math.max(MIN_LEVEL, MIN_NOISE_RATIO * quantile(blocks, 0.2, (block) => block.level));
  const loudBlocks = blocks.filter(({ level, isInBand }) => isInBand && level > threshold);
  return loudBlocks.length >= MIN_BLOCK_COUNT || containsMusic(samples);
}
