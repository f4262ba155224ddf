import { bisector, sum } from 'd3-array';

const startBisector = bisector((item) => item.startSec);

export const clampValue = (value, min, max) => Math.min(max, Math.max(min, value));

/** Maps `value` linearly to 0-1, with 0 at `range[0]` and 1 at `range[1]`, and clamps the result. */
export const scaleToUnit = (value, range) => clampValue((value - range[0]) / (range[1] - range[0]), 0, 1);

/** Adding 0 turns -0, which JSON cannot hold, into 0. */
export const roundToDigits = (value, digitCount) => Math.round(value * 10 ** digitCount) / 10 ** digitCount + 0;

export const convertToDecibels = (amplitudeRatio) => 20 * Math.log10(amplitudeRatio);

/** Applies scaleToUnit to `amplitudeRatio` in decibels. */
export const scaleDecibels = (amplitudeRatio, rangeDb) => scaleToUnit(convertToDecibels(amplitudeRatio), rangeDb);

export function calculateRms(samples) {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index] * samples[index];
  return Math.sqrt(energy / samples.length) || 0;
}

/** Returns the items whose `startSec` is in [fromSec, toSec). `items` must be sorted by `startSec`. */
export function sliceByStart(items, fromSec, toSec) {
  return items.slice(startBisector.left(items, fromSec), startBisector.left(items, toSec));
}

export function sliceAround(items, { startSec }, radiusSec) {
  return sliceByStart(items, startSec - radiusSec, startSec + radiusSec);
}

export function calculateWeightedMedian(items, getValue, getWeight) {
  const sortedItems = items.toSorted((a, b) => getValue(a) - getValue(b));
  let remainingWeight = sum(items, getWeight) / 2;
  for (const item of sortedItems) {
    remainingWeight -= getWeight(item);
    if (remainingWeight <= 0) return getValue(item);
  }
  return undefined;
}
