// Event-level score following with insertions, deletions, repeats and skips, decoded by Viterbi beam search
// (after Nakamura, Nakamura and Sagayama, "Real-time audio-to-score alignment of music performances containing
// errors and arbitrary repeats and skips", 2016). Time is linear in the number of played events.
import { cumsum, least } from 'd3-array';
import { measureSimilarity } from './comparePitches.js';

// Costs are in units of one missed or extra event.
const MISMATCH_COST = 1.3;
const WEAK_ONSET_COST = 0.4;
const MAX_TIMING_COST = 0.8;
const TIMING_WEIGHT = 0.25;
const JUMP_COST = 2.5;
const UNPLAYED_COST = 0.2;
const TIMING_JITTER_SEC = 0.05;
const TEMPO_JITTER = 0.1;
const BEAM_WIDTH = 24;
const MAX_MISSED_WEIGHT = 3.5;
const MAX_STEP_EVENTS = 16;
const JUMP_RADIUS_EVENTS = 100;

function calculateTimingCost(playedSec, expectedSec) {
  const deviation = (playedSec - expectedSec) / (TIMING_JITTER_SEC + TEMPO_JITTER * expectedSec);
  return Math.min(MAX_TIMING_COST, TIMING_WEIGHT * Math.log1p(deviation ** 2));
}

function listMatches(lastMatch) {
  const matches = [];
  for (let match = lastMatch; match.previous; match = match.previous) {
    matches.push({
      expected: match.expected,
      played: match.played,
      similarity: match.similarity,
      isJump: match.isJump,
    });
  }
  return matches.reverse();
}

/**
 * Returns `{ cost, matches }`. A match is `{ expected, played, similarity, isJump }`, in played order.
 * `getTimeScale(playedSec)` gives the attempt seconds per reference second.
 */
export function searchAlignment(expectedEvents, playedEvents, getTimeScale) {
  const weightBefore = cumsum([0, ...expectedEvents.map((event) => event.confidence)]);
  const sumWeightBetween = (fromIndex, toIndex) => Math.max(0, weightBefore[toIndex] - weightBefore[fromIndex + 1]);
  let beam = [{ cost: 0, match: { index: -1, previous: null } }];

  for (const played of playedEvents) {
    const timeScale = getTimeScale(played.startSec);
    const arrivals = new Map();
    const offer = (index, cost, previous, isJump) => {
      if (!(arrivals.get(index)?.cost <= cost)) arrivals.set(index, { cost, previous, isJump });
    };
    for (const { cost, match } of beam) {
      const endIndex = Math.min(expectedEvents.length, match.index + 1 + MAX_STEP_EVENTS);
      for (let index = match.index + 1; index < endIndex; index++) {
        const missedWeight = sumWeightBetween(match.index, index);
        if (missedWeight > MAX_MISSED_WEIGHT) break;
        const timingCost = match.previous
          ? calculateTimingCost(
              played.startSec - match.played.startSec,
              timeScale * (expectedEvents[index].startSec - match.expected.startSec),
            )
          : 0;
        offer(index, cost + missedWeight + timingCost, match, false);
      }
    }
    if (played.confidence >= 0.5) {
      const [{ cost, match }] = beam;
      const endIndex = Math.min(expectedEvents.length, match.index + JUMP_RADIUS_EVENTS);
      for (let index = Math.max(0, match.index - JUMP_RADIUS_EVENTS); index < endIndex; index++) {
        if (expectedEvents[index].confidence >= 0.5)
          offer(index, cost + JUMP_COST + UNPLAYED_COST * sumWeightBetween(match.index, index), match, true);
      }
    }
    const hypotheses = beam.map(({ cost, match }) => ({ cost: cost + played.confidence, match }));
    for (const [index, { cost, previous, isJump }] of arrivals) {
      const expected = expectedEvents[index];
      const similarity = measureSimilarity(expected, played);
      const matchCost =
        MISMATCH_COST * (1 - similarity) + WEAK_ONSET_COST * Math.abs(expected.confidence - played.confidence);
      hypotheses.push({ cost: cost + matchCost, match: { index, previous, expected, played, similarity, isJump } });
    }
    beam = hypotheses.sort((a, b) => a.cost - b.cost).slice(0, BEAM_WIDTH);
  }

  const getFinalCost = ({ cost, match }) => {
    const remainingWeight = sumWeightBetween(match.index, expectedEvents.length);
    return cost + Math.min(remainingWeight, JUMP_COST + UNPLAYED_COST * remainingWeight);
  };
  const best = least(beam, getFinalCost);
  return { cost: getFinalCost(best), pathCost: best.cost, matches: listMatches(best.match) };
}
