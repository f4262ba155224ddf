// Event-level score following with insertions, deletions, repeats and skips, decoded by Viterbi beam search
// (after Nakamura, Nakamura and Sagayama, "Real-time audio-to-score alignment of music performances containing
// errors and arbitrary repeats and skips", 2016). Time is linear in the number of played events.
import { cumsum, least, range } from 'd3-array';
import { isProbable } from '../evidence.js';
import { measureSimilarity } from './measureSimilarity.js';

// An extra event costs its confidence. A missed one costs as much: MISSED_COST plus the lost PROGRESS_REWARD.
const PROGRESS_REWARD = 0.4;
const MISSED_COST = 1 - PROGRESS_REWARD;
const MISMATCH_COST = 1.1;
const WEAK_ONSET_COST = 0.4;
const JUMP_COST = 2.5;
const TIMING_WEIGHT = 0.35;
/** A pause of any length. */
const MAX_TIMING_COST = 1.5;
/** For returning to the beat after one mistimed event. */
const RECOVERY_COST = 0.1;
const TIMING_JITTER_SEC = 0.05;
const TEMPO_JITTER = 0.05;
const BEAM_WIDTH = 24;
const MAX_MISSED_WEIGHT = 3.5;
const MAX_STEP_EVENTS = 32;
const JUMP_RADIUS_EVENTS = 100;

/** The negative log-likelihood of a Cauchy-distributed interval error. */
function calculateIntervalCost(from, { expected, played }, timeScale) {
  const expectedSec = timeScale * (expected.startSec - from.expected.startSec);
  const errorSec = played.startSec - from.played.startSec - expectedSec;
  const deviation = errorSec / (TIMING_JITTER_SEC + TEMPO_JITTER * expectedSec);
  return Math.min(MAX_TIMING_COST, TIMING_WEIGHT * Math.log1p(deviation ** 2));
}

function calculateTimingCost(previous, pair, timeScale) {
  if (!previous.played) return 0;
  const cost = calculateIntervalCost(previous, pair, timeScale);
  if (previous.isJump || !previous.previous.played) return cost;
  return Math.min(cost, calculateIntervalCost(previous.previous, pair, timeScale) + RECOVERY_COST);
}

/** Returns the summed confidence of the expected events strictly between two indexes. */
const sumWeightBetween = ({ weightBefore }, fromIndex, toIndex) => weightBefore[toIndex] - weightBefore[fromIndex + 1];

/** Returns the events near `index`, and the first event, from which a student often starts again. */
function listJumpTargets({ events, firstIndex }, index) {
  const nearby = range(Math.max(0, index - JUMP_RADIUS_EVENTS), Math.min(events.length, index + JUMP_RADIUS_EVENTS));
  return [firstIndex, ...nearby.filter((target) => isProbable(events[target]))];
}

/** Returns the cheapest step `{ index, cost, previous }` from the beam to each expected event within reach. */
function findSteps(passage, beam, played, timeScale) {
  const steps = new Map();
  for (const { cost: previousCost, match: previous } of beam) {
    const endIndex = Math.min(passage.events.length, previous.index + 1 + MAX_STEP_EVENTS);
    for (let index = previous.index + 1; index < endIndex; index++) {
      const missedWeight = sumWeightBetween(passage, previous.index, index);
      if (missedWeight > MAX_MISSED_WEIGHT) break;
      const bestCost = steps.get(index)?.cost ?? Infinity;
      const baseCost = previousCost + MISSED_COST * missedWeight;
      if (baseCost >= bestCost) continue;
      const cost = baseCost + calculateTimingCost(previous, { expected: passage.events[index], played }, timeScale);
      if (cost < bestCost) steps.set(index, { index, cost, previous, isJump: false });
    }
  }
  return [...steps.values()];
}

function takeStep(passage, { index, cost, previous, isJump }, played) {
  const expected = passage.events[index];
  const similarity = measureSimilarity(expected, played);
  const matchCost =
    MISMATCH_COST * (1 - similarity) + WEAK_ONSET_COST * Math.abs(expected.confidence - played.confidence);
  const reward = index > previous.furthestIndex ? PROGRESS_REWARD * expected.confidence : 0;
  const furthestIndex = Math.max(index, previous.furthestIndex);
  return {
    cost: cost + matchCost - reward,
    match: { index, furthestIndex, previous, expected, played, similarity, isJump },
  };
}

function advanceBeam(passage, beam, played, timeScale) {
  const [leader] = beam;
  const hypotheses = findSteps(passage, beam, played, timeScale).map((step) => takeStep(passage, step, played));
  // Jumps are most of the work, so they are tried only for an event that no step explains well.
  if (isProbable(played) && hypotheses.every(({ cost }) => cost > leader.cost)) {
    for (const index of listJumpTargets(passage, leader.match.index)) {
      hypotheses.push(
        takeStep(passage, { index, cost: leader.cost + JUMP_COST, previous: leader.match, isJump: true }, played),
      );
    }
  }
  const withExtraEvent = beam.map(({ cost, match }) => ({ cost: cost + played.confidence, match }));
  return [...withExtraEvent, ...hypotheses].sort((a, b) => a.cost - b.cost).slice(0, BEAM_WIDTH);
}

function traceMatches(lastMatch) {
  const matches = [];
  for (let match = lastMatch; match.previous; match = match.previous) {
    const { expected, played, similarity, isJump } = match;
    matches.push({ expected, played, similarity, isJump });
  }
  return matches.reverse();
}

/**
 * Returns `{ cost, matches }`. A match is `{ expected, played, similarity, isJump }`, in played order.
 * `getTimeScale(playedSec)` gives the attempt seconds per reference second.
 */
export function searchAlignment(events, playedEvents, getTimeScale) {
  const weightBefore = cumsum([0, ...events.map((event) => event.confidence)]);
  const passage = { events, weightBefore, firstIndex: events.findIndex(isProbable) };
  let beam = [{ cost: 0, match: { index: passage.firstIndex - 1, furthestIndex: -1, previous: null, played: null } }];
  for (const played of playedEvents) beam = advanceBeam(passage, beam, played, getTimeScale(played.startSec));

  const getFinalCost = ({ cost, match }) =>
    cost + Math.min(JUMP_COST, MISSED_COST * sumWeightBetween(passage, match.index, events.length));
  const best = least(beam, getFinalCost);
  return { cost: getFinalCost(best), matches: traceMatches(best.match) };
}
