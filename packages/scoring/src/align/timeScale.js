// The time scale is attempt seconds per reference second. It is estimated as the median of pairwise slopes, which
// ignores pauses and mistimed notes (Sen, "Estimates of the regression coefficient based on Kendall's tau", 1968).
import { median } from 'd3-array';

const MAX_PAIR_DISTANCE = 4;
const LOCAL_RADIUS = 8;

function listSlopes(matches) {
  return matches.flatMap((from, index) =>
    matches
      .slice(index + 1, index + 1 + MAX_PAIR_DISTANCE)
      .map((to) => (to.played.startSec - from.played.startSec) / (to.expected.startSec - from.expected.startSec)),
  );
}

/** Returns the time scale of all `runs`, or undefined if none has two matches. */
export const estimateTimeScale = (runs) => median(runs.flatMap(listSlopes));

export function estimateLocalTimeScale(run, index) {
  return estimateTimeScale([run.slice(Math.max(0, index - LOCAL_RADIUS), index + LOCAL_RADIUS + 1)]);
}
