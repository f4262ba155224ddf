/**
 * Returns the `{ startSec, endSec }` of written bars in the reference. Where repeats give several ways from `startBar`
 * to `endBar`, it is the first of the shortest, as in the scoring engine. It is null for bars that the piece lacks.
 */
export function findPassageTimeRange(timeline, { startBar, endBar }) {
  let startIndex = null;
  let shortestSpan = null;
  timeline.forEach(({ bar }, index) => {
    // A bar that a repeat sign splits can have two entries in a row.
    if (bar === startBar && timeline[index - 1]?.bar !== bar) startIndex = index;
    if (bar !== endBar || timeline[index + 1]?.bar === bar || startIndex === null) return;
    const span = timeline.slice(startIndex, index + 1);
    if (!shortestSpan || span.length < shortestSpan.length) shortestSpan = span;
  });
  return shortestSpan && { startSec: shortestSpan[0].startSec, endSec: shortestSpan.at(-1).endSec };
}

/** Returns the time range of a `{ barRange, timeRange }` passage, or null for the whole piece. */
export function resolvePassageTimeRange({ barRange, timeRange }, notation) {
  return barRange && notation?.timeline ? findPassageTimeRange(notation.timeline, barRange) : (timeRange ?? null);
}

/** Returns null for a range that covers the whole piece, which is then played with its repeats. */
export function normalizeBarRange(barRange, { firstBar, lastBar }) {
  return barRange.startBar <= firstBar && barRange.endBar >= lastBar ? null : barRange;
}

/** Returns null for a range that covers the whole reference. */
export function normalizeTimeRange(timeRange, durationSec) {
  return timeRange.startSec <= 0 && timeRange.endSec >= durationSec ? null : timeRange;
}

/** Returns the range after a tap on `bar`: a first tap selects one bar, and a second extends the range to it. */
export function extendBarRange(barRange, bar) {
  if (!barRange || barRange.startBar !== barRange.endBar) return { startBar: bar, endBar: bar };
  return { startBar: Math.min(barRange.startBar, bar), endBar: Math.max(barRange.endBar, bar) };
}

/** Returns whether a note starts in the passage. One without notes cannot be scored. */
export function hasNotesInPassage(passage, notation) {
  const timeRange = resolvePassageTimeRange(passage, notation);
  return (
    !timeRange || notation.notes.some(({ startSec }) => startSec >= timeRange.startSec && startSec < timeRange.endSec)
  );
}

export function isSamePassage(first, second) {
  return (
    first.barRange?.startBar === second.barRange?.startBar &&
    first.barRange?.endBar === second.barRange?.endBar &&
    first.timeRange?.startSec === second.timeRange?.startSec &&
    first.timeRange?.endSec === second.timeRange?.endSec
  );
}
