// Each onset is compared with the times that its neighbors predict at the local tempo, so that the overall pace and
// a gradual change of it are not rhythm errors (after Repp, "Sensorimotor synchronization", 2005).
import { median, min, quantile } from 'd3-array';
import { isProbable } from '../evidence.js';
import { clampValue } from '../numeric.js';

const NEIGHBOR_COUNT = 4;
/** A sixteenth note at 120 bpm. */
const MIN_TOLERANCE_SEC = 0.125;
/** For playing or singing whose onsets all scatter. */
const MAX_TOLERANCE_SEC = 0.17;
const SCATTER_FACTOR = 5;
/** The just-noticeable error grows with the interval. */
const INTERVAL_TOLERANCE = 0.12;
const SIDE_SHARE = 0.6;
const MIN_SHIFT_SEC = 0.25;
const MIN_SHIFT_SHARE = 0.3;
const PAUSE_SEC = 1;

const hasClearOnset = (match) => isProbable(match.expected) && isProbable(match.played);

const measureExpectedInterval = (match, other) => match.timeScale * (match.expected.startSec - other.expected.startSec);

/** Returns how many seconds later `match` is than `other` predicts. */
const measureDelay = (match, other) =>
  match.played.startSec - other.played.startSec - measureExpectedInterval(match, other);

function compareWithNeighbors(match, index, matches) {
  const before = matches.slice(Math.max(0, index - NEIGHBOR_COUNT), index).reverse();
  const after = matches.slice(index + 1, index + 1 + NEIGHBOR_COUNT);
  const [delaysBefore, delaysAfter] = [before, after].map((side) => side.map((other) => measureDelay(match, other)));
  return {
    match,
    delaysBefore,
    delaysAfter,
    delaySec: median([...delaysBefore, ...delaysAfter].filter((delay) => Math.abs(delay) < PAUSE_SEC)) ?? 0,
    intervalSec: index > 0 ? measureExpectedInterval(match, before[0]) : 0,
    nearestSec: min([...before, ...after], (other) => Math.abs(measureExpectedInterval(match, other))) ?? 0,
  };
}

/** One event is off the beat that the events on both sides of it keep. */
function isDisplaced({ delaySec, delaysBefore, delaysAfter, nearestSec }, toleranceSec) {
  const isConfirmedBy = (delays) =>
    delays.slice(0, 2).some((delay) => delay * Math.sign(delaySec) > SIDE_SHARE * MIN_TOLERANCE_SEC);
  return (
    Math.abs(delaySec) > Math.max(toleranceSec, INTERVAL_TOLERANCE * nearestSec) &&
    isConfirmedBy(delaysBefore) &&
    isConfirmedBy(delaysAfter)
  );
}

/** The beat itself moved, as it does after a pause, a skipped rest or a miscounted long note. */
function isShifted({ delaysBefore, intervalSec }) {
  const limitSec = clampValue(MIN_SHIFT_SHARE * intervalSec, MIN_SHIFT_SEC, PAUSE_SEC);
  const delays = [median(delaysBefore), ...delaysBefore.slice(0, 2)];
  return delays.every((delay) => delay * Math.sign(delaysBefore[0]) > limitSec);
}

function classifyTiming(comparison, toleranceSec) {
  const getType = (delaySec) => (delaySec < 0 ? 'early' : 'late');
  if (isShifted(comparison)) return getType(comparison.delaysBefore[0]);
  return isDisplaced(comparison, toleranceSec) ? getType(comparison.delaySec) : 'correct';
}

/** Returns a Map from each match with a clear onset to its `{ timing, intervalSec, intervalErrorSec, isStumble }`. */
function judgeRun(run) {
  const comparisons = run.filter(hasClearOnset).map(compareWithNeighbors);
  const scatterSec = quantile(comparisons, 0.6, ({ delaySec }) => Math.abs(delaySec));
  const toleranceSec = clampValue(SCATTER_FACTOR * scatterSec, MIN_TOLERANCE_SEC, MAX_TOLERANCE_SEC);
  return new Map(
    comparisons.map((comparison) => {
      const { match, delaySec, intervalSec, delaysBefore } = comparison;
      return [
        match,
        {
          timing: classifyTiming(comparison, toleranceSec),
          delaySec,
          intervalSec,
          intervalErrorSec: delaysBefore[0] ?? 0,
          isStumble: delaysBefore[0] > PAUSE_SEC,
        },
      ];
    }),
  );
}

/** Adds `timing` ('correct', 'early' or 'late'), `intervalSec`, `intervalErrorSec` and `isStumble` to each match. */
export function judgeTiming(runs) {
  return runs.map((run, runIndex) => {
    const judgments = judgeRun(run);
    const matches = run.map((match) => ({
      ...match,
      timing: 'correct',
      intervalSec: 0,
      intervalErrorSec: 0,
      ...judgments.get(match),
    }));
    const isRestart = run[0].expected.startSec <= runs[runIndex - 1]?.at(-1).expected.startSec;
    return isRestart ? matches.with(0, { ...matches[0], timing: 'late', isStumble: true }) : matches;
  });
}
