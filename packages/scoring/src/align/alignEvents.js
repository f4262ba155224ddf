import { bisector, least, median, sum } from 'd3-array';
import { clampValue } from '../numeric.js';
import { searchAlignment } from './searchAlignment.js';
import { estimateLocalTimeScale, listTimeScales } from './timeScale.js';

const playedBisector = bisector((match) => match.played.startSec);

function splitRuns(matches, defaultScale) {
  const runs = [];
  for (const match of matches) {
    if (match.isJump || runs.length === 0) runs.push([]);
    runs.at(-1).push(match);
  }
  return runs.map((run) =>
    run.map((match, index) => ({ ...match, timeScale: estimateLocalTimeScale(run, index) ?? defaultScale })),
  );
}

function measureSpan(events) {
  const clearEvents = events.filter((event) => event.confidence >= 0.5);
  return clearEvents.at(-1)?.startSec - clearEvents[0]?.startSec;
}

export function alignEvents(expectedEvents, playedEvents, requestedScale) {
  const spanScale = clampValue(measureSpan(playedEvents) / measureSpan(expectedEvents) || requestedScale, 0.25, 5);
  const first = least(
    [requestedScale, spanScale].map((scale) => searchAlignment(expectedEvents, playedEvents, () => scale)),
    (alignment) => alignment.cost,
  );
  const guide = splitRuns(first.matches, requestedScale).flat();
  const { matches, pathCost } = searchAlignment(
    expectedEvents,
    playedEvents,
    (playedSec) => guide[playedBisector.center(guide, playedSec)]?.timeScale ?? requestedScale,
  );
  const runs = splitRuns(matches, requestedScale);
  return {
    runs,
    timeScale: median(runs.flatMap(listTimeScales)) ?? requestedScale,
    mismatch: pathCost / sum(playedEvents, (event) => event.confidence),
  };
}
