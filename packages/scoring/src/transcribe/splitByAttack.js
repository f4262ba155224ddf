// Repeated notes of one pitch show as dips in the envelope of that pitch's harmonics.
import { max, minIndex, range } from 'd3-array';
import { measureHarmonicLevel } from '../features/spectrogram.js';
import { clampValue, convertToDecibels } from '../numeric.js';

const DIP_RADIUS_FRAMES = 6;
const SLOPE_FRAMES = 20;
const MIN_DIP_DB = 1.5;
const ONSET_RISE_SHARE = 0.05;

/** Returns the highest level reached from `slope[0]` before the envelope falls below it. */
function findSummit(slope) {
  const endIndex = slope.findIndex((level) => level < slope[0]);
  return max(endIndex < 0 ? slope : slope.slice(0, endIndex));
}

function describeDip(levels, index) {
  const bottom = levels[index];
  const rise = levels.slice(index, index + SLOPE_FRAMES);
  const fall = levels.slice(Math.max(0, index - SLOPE_FRAMES), index + 1).reverse();
  const riseDb = convertToDecibels(findSummit(rise) / bottom);
  const fallDb = convertToDecibels(findSummit(fall) / bottom);
  const onsetLevel = bottom + ONSET_RISE_SHARE * (findSummit(rise) - bottom);
  const onsetDelay = rise.findIndex((level) => level >= onsetLevel);
  return {
    startIndex: index + Math.min(DIP_RADIUS_FRAMES, onsetDelay),
    // The rise bounds the depth: an accent needs no fall before it, and a fall alone is a release.
    dipDb: clampValue(Math.sqrt(riseDb * fallDb), 0.6 * riseDb, 1.5 * riseDb),
  };
}

/** Splits a tone at its dips. Returns `{ startIndex, endIndex, dipDb }` for each part, with indexes into `points`. */
export function splitByAttack(points, spectrogram) {
  const levels = points.map(({ frame, pitch }) => measureHarmonicLevel(spectrogram, frame, pitch));
  const isLocalMinimum = (index) =>
    minIndex(levels.slice(index - DIP_RADIUS_FRAMES, index + DIP_RADIUS_FRAMES + 1)) === DIP_RADIUS_FRAMES;
  const dips = range(DIP_RADIUS_FRAMES, levels.length - DIP_RADIUS_FRAMES)
    .filter(isLocalMinimum)
    .map((index) => describeDip(levels, index))
    .filter(({ dipDb }) => dipDb >= MIN_DIP_DB);
  return [{ startIndex: 0, dipDb: 0 }, ...dips].map((attack, index) => ({
    ...attack,
    endIndex: dips[index]?.startIndex ?? points.length,
  }));
}
