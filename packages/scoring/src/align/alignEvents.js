import { bisector, least } from 'd3-array';
import { isProbable } from '../evidence.js';
import { clampValue } from '../numeric.js';
import { searchAlignment } from './searchAlignment.js';
import { estimateLocalTimeScale, estimateTimeScale } from './timeScale.js';

const MIN_TIME_SCALE = 0.25;
const MAX_TIME_SCALE = 5;
const playedBisector = bisector((match) => match.played.startSec);

function splitRuns(matches, defaultScale) {
  const runs = [];
  for (const match of matches) {
    if (match.isJump || runs.length === 0) runs.push([]);
    // Two weak onsets match by chance, and would pull the tempo toward the one that the search assumed.
    if (isProbable(match.expected) || isProbable(match.played)) runs.at(-1).push(match);
  }
  return runs
    .filter((run) => run.length > 0)
    .map((run) =>
      run.map((match, index) => ({ ...match, timeScale: estimateLocalTimeScale(run, index) ?? defaultScale })),
    );
}

const measureSpan = (events) => events.findLast(isProbable)?.startSec - events.find(isProbable)?.startSec;

/**
 * Returns `{ runs, timeScale }`. A run is the matches between two jumps, each with its local `timeScale`.
 * The first search assumes a constant tempo, and the last follows the tempo curve that the first one found.
 */
export function alignEvents(expectedEvents, playedEvents, requestedScale) {
  const spanRatio = measureSpan(playedEvents) / measureSpan(expectedEvents) || requestedScale;
  const constantScales = [requestedScale, clampValue(spanRatio, MIN_TIME_SCALE, MAX_TIME_SCALE)];
  const drafts = constantScales.map((scale) => searchAlignment(expectedEvents, playedEvents, () => scale));
  const tempoCurve = splitRuns(least(drafts, (draft) => draft.cost).matches, requestedScale).flat();
  const getTimeScale = (playedSec) =>
    tempoCurve[playedBisector.center(tempoCurve, playedSec)]?.timeScale ?? requestedScale;
  const runs = splitRuns(searchAlignment(expectedEvents, playedEvents, getTimeScale).matches, requestedScale);
  return { runs, timeScale: estimateTimeScale(runs) ?? requestedScale };
}
