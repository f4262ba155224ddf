// A piano roll has no bars, so it is divided into sections of about a bar or two.
export const PIANO_ROLL_SECTION_SEC = 4;

// Marks store times to the millisecond, so the first note of a bar can lie just before the bar's start.
const ROUNDING_TOLERANCE_SEC = 0.002;

/** Returns the `{ bar, startSec, endSec }` that holds a reference time. On a piano roll, `bar` is null. */
export function findSection({ timeline }, timeSec) {
  if (timeline) return timeline.findLast(({ startSec }) => startSec <= timeSec + ROUNDING_TOLERANCE_SEC) ?? timeline[0];
  const startSec = PIANO_ROLL_SECTION_SEC * Math.floor(timeSec / PIANO_ROLL_SECTION_SEC);
  return { bar: null, startSec, endSec: startSec + PIANO_ROLL_SECTION_SEC };
}
