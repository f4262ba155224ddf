import { bisector, sum } from 'd3-array';

const startBisector = bisector((item) => item.startSec);

export const clampValue = (value, min, max) => Math.min(max, Math.max(min, value));

/** Maps `value` linearly to 0-1, with 0 at `zeroAt` and 1 at `oneAt`, and clamps the result. */
export const scaleToUnit = (value, [zeroAt, oneAt]) => clampValue((value - zeroAt) / (oneAt - zeroAt), 0, 1);

export const roundToDigits = (value, digitCount) => Math.round(value * 10 ** digitCount) / 10 ** digitCount + 0;

export const convertToDecibels = (amplitudeRatio) => 20 * Math.log10(amplitudeRatio);

/** Returns the pitch as a fractional MIDI number: 440 Hz is 69. */
export const convertHzToPitch = (frequencyHz) => 69 + 12 * Math.log2(frequencyHz / 440);

export const convertPitchToHz = (pitch) => 440 * 2 ** ((pitch - 69) / 12);

/** Returns the items whose `startSec` is in [fromSec, toSec). `items` must be sorted by `startSec`. */
export function sliceByStart(items, fromSec, toSec) {
  return items.slice(startBisector.left(items, fromSec), startBisector.left(items, toSec));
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
