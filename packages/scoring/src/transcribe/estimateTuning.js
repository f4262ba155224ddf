import { sum } from 'd3-array';

/**
 * Returns the offset of the items' `pitch` from A = 440 Hz in semitones, -0.5 to 0.5
 * (Dressler and Streich, "Tuning frequency estimation using circular statistics", 2007).
 */
export function estimateTuning(items, getWeight) {
  const sumComponent = (project) => sum(items, (item) => getWeight(item) * project(2 * Math.PI * item.pitch));
  return Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos)) / (2 * Math.PI);
}
