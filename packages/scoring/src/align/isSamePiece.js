import { sum } from 'd3-array';
import { isProbable } from '../evidence.js';

/** Any jump finds about two events that agree by chance. */
const CHANCE_MATCHES_PER_JUMP = 2;
/** A fragment is accepted if this share of it belongs to the piece. */
const MIN_FRAGMENT_PRECISION = 0.7;
/** Two melodies in one key agree on about a third of their notes. */
const MIN_AGREEMENT = 0.5;

/** Returns true if the alignment explains more than it would for another piece. */
export function isSamePiece(runs, expectedEvents, playedEvents) {
  const matches = runs.flat();
  const chanceCount = CHANCE_MATCHES_PER_JUMP * matches.filter((match) => match.isJump).length;
  const getWeight = (event) => (isProbable(event) ? event.confidence ** 2 : 0);
  const measureShare = (side, events) =>
    (sum(matches, (match) => match.similarity * getWeight(match[side])) - chanceCount) / sum(events, getWeight);
  const precision = measureShare('played', playedEvents);
  const recall = Math.min(1, measureShare('expected', expectedEvents));
  return precision >= MIN_FRAGMENT_PRECISION || Math.sqrt(precision * recall) >= MIN_AGREEMENT;
}
