import { median } from 'd3-array';

const NEIGHBOR_COUNT = 3;
const TIMING_TOLERANCE_SEC = 0.11;
const PAUSE_SEC = 1;

export function judgeTiming(run) {
  const deviations = run.map((match, index) => {
    const getDeviation = (other) =>
      match.played.startSec -
      other.played.startSec -
      match.timeScale * (match.expected.startSec - other.expected.startSec);
    const before = run.slice(Math.max(0, index - NEIGHBOR_COUNT), index).map(getDeviation);
    const after = run.slice(index + 1, index + 1 + NEIGHBOR_COUNT).map(getDeviation);
    const isAfterPause = before.at(-1) > PAUSE_SEC;
    return {
      isAfterPause,
      deviationSec: median([...before, ...after].filter((value) => Math.abs(value) < PAUSE_SEC)) ?? 0,
    };
  });
  return run.map((match, index) => ({
    ...match,
    ...deviations[index],
    isMistimed: Math.abs(deviations[index].deviationSec) > TIMING_TOLERANCE_SEC,
  }));
}
