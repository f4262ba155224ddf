import { max, range } from 'd3-array';
import { SAMPLE_RATE } from '../decode/decodeAudio.js';
import { calculateRms, roundToDigits } from '../numeric.js';

const WAVEFORM_LENGTH = 48;
/** -60 dBFS. A quieter recording is not scaled up to full height. */
const MIN_FULL_SCALE_RMS = 0.001;

/** Returns the duration and 48 RMS levels, 0-100, relative to the loudest of them. */
export function summarizeAudio(samples) {
  const segmentLength = samples.length / WAVEFORM_LENGTH;
  const levels = range(WAVEFORM_LENGTH).map((index) =>
    calculateRms(samples.subarray(index * segmentLength, (index + 1) * segmentLength)),
  );
  const fullScale = Math.max(max(levels), MIN_FULL_SCALE_RMS);
  return {
    durationSec: roundToDigits(samples.length / SAMPLE_RATE, 3),
    waveform: levels.map((level) => Math.round((100 * level) / fullScale)),
  };
}
