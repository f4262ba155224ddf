// Robust tempo as the median of pairwise slopes (Sen, "Estimates of the regression coefficient based on Kendall's tau", 1968).
import { median } from 'd3-array';

const MAX_PAIR_DISTANCE = 4;

/** Returns the attempt seconds per reference second between nearby `matches` of one run. */
export function listTimeScales(matches) {
  return matches.flatMap((from, index) =>
    matches
      .slice(index + 1, index + 1 + MAX_PAIR_DISTANCE)
      .map((to) => (to.played.startSec - from.played.startSec) / (to.expected.startSec - from.expected.startSec)),
  );
}

const LOCAL_RADIUS = 8;

export function estimateLocalTimeScale(run, index) {
  return median(listTimeScales(run.slice(Math.max(0, index - LOCAL_RADIUS), index + LOCAL_RADIUS + 1)));
}
