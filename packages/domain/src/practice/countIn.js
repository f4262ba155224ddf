// For a teacher's recording that has no tempo or meter.
const DEFAULT_BPM = 90;
const DEFAULT_BEATS_PER_BAR = 4;

// A pickup is a whole number of these subdivisions of a beat, which removes the rounding in its stored duration.
const SUBDIVISIONS_PER_BEAT = 12;

/** Returns the whole beats per minute of a piece at `tempoPct`: 80 for 100 bpm at 80%. */
export function scaleBpm(bpm, tempoPct) {
  return Math.round((bpm * tempoPct) / 100);
}

/** Returns the length of the pickup with which a passage starts, in reference seconds, or 0 when it has none. */
export function findPickupSec(timeline, barRange) {
  const startsWithPickup = timeline?.[0].bar === 0 && (!barRange || barRange.startBar === 0);
  return startsWithPickup ? timeline[0].endSec - timeline[0].startSec : 0;
}

/**
 * Returns the `{ beatSec, beatsPerBar, durationSec }` of the count-in: one full bar, and then the beats that lead to a
 * pickup. In 3/4 with a one-beat pickup it counts "1 2 3 1 2".
 */
export function planCountIn(content, { tempoPct, pickupSec = 0 }) {
  const referenceBeatSec = 60 / (content.bpm ?? DEFAULT_BPM);
  const beatsPerBar = content.beatsPerBar ?? DEFAULT_BEATS_PER_BAR;
  const pickupBeats = Math.round((SUBDIVISIONS_PER_BEAT * pickupSec) / referenceBeatSec) / SUBDIVISIONS_PER_BEAT;
  const beatCount = pickupBeats > 0 ? 2 * beatsPerBar - pickupBeats : beatsPerBar;
  const beatSec = (referenceBeatSec * 100) / tempoPct;
  return { beatSec, beatsPerBar, durationSec: beatCount * beatSec };
}

/** Returns the number of the beat within its bar, from 1, `elapsedSec` after the first downbeat. */
export function findBeatNumber({ beatSec, beatsPerBar }, elapsedSec) {
  return (Math.floor(elapsedSec / beatSec) % beatsPerBar) + 1;
}

/** Returns the beat to click after `beatIndex`. Beats that passed while the timer was stalled are skipped. */
export function findNextBeatIndex({ beatIndex, beatSec, elapsedSec }) {
  return Math.max(beatIndex, Math.round(elapsedSec / beatSec)) + 1;
}
