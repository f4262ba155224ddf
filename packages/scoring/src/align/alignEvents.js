import { bisector } from 'd3-array';
import { isProbable } from '../evidence.js';
import { clampValue } from '../numeric.js';
import { searchAlignment } from './searchAlignment.js';
import { estimateLocalTimeScale, estimateTimeScale } from './timeScale.js';

const MIN_TIME_SCALE = 0.25;
const MAX_TIME_SCALE = 5;
const SAME_TEMPO_TOLERANCE = 0.05;
const OTHER_TEMPO_COST = 1;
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

/** Returns the better matches of two: at the requested tempo, and at the tempo that the total duration implies. */
function searchAtConstantTempo(expectedEvents, playedEvents, requestedScale) {
  const spanRatio = measureSpan(playedEvents) / measureSpan(expectedEvents) || requestedScale;
  const spanScale = clampValue(spanRatio, MIN_TIME_SCALE, MAX_TIME_SCALE);
  const requested = searchAlignment(expectedEvents, playedEvents, () => requestedScale);
  if (Math.abs(spanScale / requestedScale - 1) < SAME_TEMPO_TOLERANCE) return requested.matches;
  const implied = searchAlignment(expectedEvents, playedEvents, () => spanScale);
  return implied.cost + OTHER_TEMPO_COST < requested.cost ? implied.matches : requested.matches;
}

/**
 * Returns `{ runs, timeScale }`. A run is the matches between two jumps, each with its local `timeScale`.
 * The first search assumes a constant tempo, and the last follows the tempo curve that the first one found.
 */
export function alignEvents(expectedEvents, playedEvents, requestedScale) {
  const tempoCurve = splitRuns(
    searchAtConstantTempo(expectedEvents, playedEvents, requestedScale),
    requestedScale,
  ).flat();
  const getTimeScale = (playedSec) =>
    tempoCurve[playedBisector.center(tempoCurve, playedSec)]?.timeScale ?? requestedScale;
  const runs = splitRuns(searchAlignment(expectedEvents, playedEvents, getTimeScale).matches, requestedScale);
  return { runs, timeScale: estimateTimeScale(runs) ?? requestedScale };
}
