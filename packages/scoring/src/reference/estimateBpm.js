// Beat period from a histogram of inter-onset intervals (Dixon, "Automatic extraction of tempo and beat from
// expressive performances", 2001), weighted by a log-normal tempo prior (Ellis, 2007).
import { greatest, range, sum } from 'd3-array';
import { sliceByStart } from '../numeric.js';

const MIN_BPM = 40;
const MAX_BPM = 208;
const PREFERRED_BPM = 100;
const PRIOR_OCTAVES = 0.7;
const MIN_EVENT_COUNT = 4;
const BEAT_MULTIPLES = [1, 2, 3, 4];
const BIN_SEC = 0.01;
const JITTER_BINS = 3;

const evaluateGaussian = (value) => Math.exp(-0.5 * value ** 2);

function countIntervals(events) {
  const maxIntervalSec = (60 / MIN_BPM) * BEAT_MULTIPLES.at(-1);
  const histogram = new Float64Array(Math.round(maxIntervalSec / BIN_SEC) + 1);
  for (const { startSec } of events) {
    for (const later of sliceByStart(events, startSec + BIN_SEC, startSec + maxIntervalSec)) {
      histogram[Math.round((later.startSec - startSec) / BIN_SEC)] += 1;
    }
  }
  return histogram;
}

/** Returns the beats per minute of `events` as an integer, or null if they are too few to have a beat. */
export function estimateBpm(events) {
  if (events.length < MIN_EVENT_COUNT) return null;
  const histogram = countIntervals(events);
  const countNear = (intervalSec) =>
    sum(histogram, (count, bin) => count * evaluateGaussian((bin - intervalSec / BIN_SEC) / JITTER_BINS));
  return greatest(range(MIN_BPM, MAX_BPM + 1), (bpm) => {
    const prior = evaluateGaussian(Math.log2(bpm / PREFERRED_BPM) / PRIOR_OCTAVES);
    return prior * sum(BEAT_MULTIPLES, (multiple) => countNear((60 * multiple) / bpm));
  });
}
