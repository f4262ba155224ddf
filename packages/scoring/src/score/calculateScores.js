import { mean } from 'd3-array';
import { scaleToUnit } from '../numeric.js';

export function calculateScores({ verdicts, runs, tempoPct }) {
  const count = (...types) => verdicts.filter((verdict) => types.includes(verdict.type)).length;
  const noteCount = verdicts.length - count('extra');
  const matches = runs.flat();
  const stumbleCount = runs.length - 1 + matches.filter((match) => match.isAfterPause).length;
  const toScore = (share) => Math.floor(100 * Math.max(0, share) ** 1.5 + 1e-9);
  return {
    pitch: toScore(1 - (count('wrongPitch', 'missed') + 0.5 * count('extra')) / noteCount),
    rhythm: toScore(1 - count('early', 'late', 'missed') / noteCount - (2 * stumbleCount) / matches.length),
    tempo: Math.round(
      100 *
        mean(matches, (match) =>
          scaleToUnit(Math.abs(Math.log((match.timeScale * tempoPct) / 100)), [Math.log(1.6), Math.log(1.05)]),
        ),
    ),
  };
}
