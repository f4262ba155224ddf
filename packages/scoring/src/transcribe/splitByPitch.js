// Note segmentation of a pitch contour by Viterbi decoding of a piecewise-constant pitch
// (after Mauch et al., "Computer-aided melody note transcription using the Tony software", 2015).
import { extent, minIndex, range } from 'd3-array';

const PITCH_STEP = 0.25;
const MAX_FRAME_COST = 1.5;

/** Splits the points of a contour into segments of one pitch each. */
export function splitByPitch(points, changeCost) {
  const [lowest, highest] = extent(points, (point) => point.pitch);
  const pitches = range(lowest, highest + PITCH_STEP, PITCH_STEP);
  const costs = new Float64Array(pitches.length);
  const startIndexes = new Int32Array(pitches.length);
  let bestCost = 0;
  const bestStartIndexes = points.map((point, index) => {
    for (let state = 0; state < pitches.length; state++) {
      if (bestCost + changeCost < costs[state]) {
        costs[state] = bestCost + changeCost;
        startIndexes[state] = index;
      }
      costs[state] += Math.min(MAX_FRAME_COST, Math.abs(point.pitch - pitches[state]));
    }
    const bestState = minIndex(costs);
    bestCost = costs[bestState];
    return startIndexes[bestState];
  });
  const segments = [];
  for (let end = points.length; end > 0; end = bestStartIndexes[end - 1]) {
    segments.push(points.slice(bestStartIndexes[end - 1], end));
  }
  return segments.reverse();
}
