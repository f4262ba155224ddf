import { mean, sum } from 'd3-array';
import { scaleToUnit } from '../numeric.js';

const EXTRA_NOTE_WEIGHT = 0.5;
/** Besides its mark, a pause or a restart costs as much as this many mistimed events. */
const STUMBLE_WEIGHT = 2;
/** One error in ten notes gives 85, and one in two gives 35. */
const SEVERITY_EXPONENT = 1.5;
/** An unmarked interval error costs nothing at the first value, and a whole note at the second. */
const UNEVENNESS_SEC = [0.08, 0.3];
/** The tolerance grows in proportion for longer intervals. */
const LONG_INTERVAL_SEC = 0.75;
/** The tempo score is 0 at the first ratio between the played and the requested tempo, and 100 within the second. */
const TEMPO_RATIOS = [1.6, 1.05];

const convertToScore = (errorShare) => Math.round(100 * Math.max(0, 1 - errorShare) ** SEVERITY_EXPONENT);

/** Returns the mean cost per event of stumbles, and of uneven intervals between notes that have no timing mark. */
function measureUnevenness(matches) {
  const total = sum(matches, ({ timing, intervalSec, intervalErrorSec, isStumble }, index) => {
    if (isStumble) return STUMBLE_WEIGHT;
    if (timing !== 'correct' || matches[index - 1]?.timing !== 'correct') return 0;
    return scaleToUnit(Math.abs(intervalErrorSec) / Math.max(1, intervalSec / LONG_INTERVAL_SEC), UNEVENNESS_SEC);
  });
  return total / matches.length;
}

function scoreTempo(matches, tempoPct) {
  const getLogRatio = ({ timeScale }) => Math.abs(Math.log((timeScale * tempoPct) / 100));
  return mean(matches, (match) => scaleToUnit(getLogRatio(match), TEMPO_RATIOS.map(Math.log)));
}

/** Returns `{ pitch, rhythm, tempo }` as integers, 0-100. A score with an error mark is at most 99. */
export function calculateScores({ verdicts, runs, tempoPct }) {
  const countVerdicts = (...types) => verdicts.filter((verdict) => types.includes(verdict.type)).length;
  const noteCount = verdicts.length - countVerdicts('extra');
  const pitchErrorShare =
    (countVerdicts('wrongPitch', 'missed') + EXTRA_NOTE_WEIGHT * countVerdicts('extra')) / noteCount;
  const rhythmErrorShare = countVerdicts('early', 'late', 'missed') / noteCount;
  // A few notes at the right pace do not earn the tempo score of the whole passage.
  const completeness = scaleToUnit(1 - countVerdicts('missed') / noteCount, [0, 0.75]);
  const matches = runs.flat();
  return {
    pitch: Math.min(convertToScore(pitchErrorShare), pitchErrorShare > 0 ? 99 : 100),
    rhythm: Math.min(convertToScore(rhythmErrorShare + measureUnevenness(matches)), rhythmErrorShare > 0 ? 99 : 100),
    tempo: Math.round(100 * completeness * scoreTempo(matches, tempoPct)),
  };
}
