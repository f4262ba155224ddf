import { MIN_TEMPO_PCT } from '../common/limits.js';
import { findSection, PIANO_ROLL_SECTION_SEC } from './sections.js';

const DRILL_SLOWDOWN_PCT = 20;

/** Pairs a bar with the one played after it, or with the one before it at a repeat sign or the end of the passage. */
function chooseDrillBars({ timeline }, section, barRange) {
  const { bar } = section;
  const index = timeline.indexOf(section);
  if (timeline[index + 1]?.bar === bar + 1 && bar !== barRange?.endBar) return { startBar: bar, endBar: bar + 1 };
  if (timeline[index - 1]?.bar === bar - 1 && bar !== barRange?.startBar) return { startBar: bar - 1, endBar: bar };
  return { startBar: bar, endBar: bar };
}

function chooseDrillTimes({ durationSec }, timeSec) {
  return {
    startSec: Math.max(0, Math.floor(timeSec - PIANO_ROLL_SECTION_SEC / 2)),
    endSec: Math.ceil(Math.min(durationSec, timeSec + PIANO_ROLL_SECTION_SEC)),
  };
}

/** Returns the `{ barRange, timeRange, tempoPct }` at which to practice the music at a reference time of `attempt`. */
export function planDrill(attempt, notation, timeSec) {
  const section = findSection(notation, timeSec);
  return {
    barRange: notation.timeline ? chooseDrillBars(notation, section, attempt.barRange) : null,
    timeRange: notation.timeline ? null : chooseDrillTimes(notation, timeSec),
    tempoPct: Math.max(MIN_TEMPO_PCT, attempt.tempoPct - DRILL_SLOWDOWN_PCT),
  };
}
