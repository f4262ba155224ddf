// Note segmentation of a pitch contour by Viterbi decoding of a piecewise-constant pitch, then by amplitude
// (after Mauch et al., "Computer-aided melody note transcription using the Tony software", 2015).
import { extent, max, median, minIndex, range } from 'd3-array';
import { convertToDecibels } from '../numeric.js';

const PITCH_STEP = 0.25;
/** In semitone-frames. It exceeds the gain from following half a cycle of a 5 Hz vibrato of one semitone. */
const PITCH_CHANGE_COST = 4.5;
const MAX_FRAME_COST = 1.5;
const MAX_GLIDE_FRAMES = 18;
const MIN_GLIDE_SEMITONES = 0.5;
const DIP_RADIUS_FRAMES = 6;
const ATTACK_FRAMES = 12;
const MIN_RISE_DB = 2;

function splitByPitch(points) {
  const [lowest, highest] = extent(points, (point) => point.pitch);
  const pitches = range(lowest, highest + PITCH_STEP, PITCH_STEP);
  const costs = new Float64Array(pitches.length);
  const startIndexes = new Int32Array(pitches.length);
  let bestCost = 0;
  const bestStartIndexes = points.map((point, index) => {
    for (let state = 0; state < pitches.length; state++) {
      if (bestCost + PITCH_CHANGE_COST < costs[state]) {
        costs[state] = bestCost + PITCH_CHANGE_COST;
        startIndexes[state] = index;
      }
      costs[state] += Math.min(MAX_FRAME_COST, Math.abs(point.pitch - pitches[state]));
    }
    const bestState = minIndex(costs);
    bestCost = costs[bestState];
    return startIndexes[bestState];
  });
  const segments = [];
  for (let end = points.length; end > 0; end = bestStartIndexes[end - 1]) {
    segments.push(points.slice(bestStartIndexes[end - 1], end));
  }
  return segments.reverse();
}

/** A scoop or a portamento: a short segment that moves through its pitch without holding it. */
function isGlide(points) {
  if (points.length > MAX_GLIDE_FRAMES) return false;
  const half = Math.ceil(points.length / 2);
  const getPitch = (point) => point.pitch;
  return (
    Math.abs(median(points.slice(0, half), getPitch) - median(points.slice(-half), getPitch)) > MIN_GLIDE_SEMITONES
  );
}

function findRearticulations(points) {
  const amplitudes = points.map((point) => point.amplitude);
  const dips = [];
  for (let index = DIP_RADIUS_FRAMES; index < points.length - DIP_RADIUS_FRAMES; index++) {
    const neighborhood = amplitudes.slice(index - DIP_RADIUS_FRAMES, index + DIP_RADIUS_FRAMES + 1);
    if (minIndex(neighborhood) !== DIP_RADIUS_FRAMES) continue;
    const riseDb = convertToDecibels(max(amplitudes.slice(index, index + ATTACK_FRAMES)) / amplitudes[index]);
    if (riseDb >= MIN_RISE_DB) dips.push({ index, riseDb });
  }
  return dips;
}

/**
 * Returns `{ points, glidePoints, riseDb }` for each note of `contour`. `glidePoints` lead into the note.
 * `riseDb` is the attack of a repeated note, and Infinity for a new pitch.
 */
export function segmentContour(contour) {
  const segments = [];
  let glidePoints = [];
  for (const points of splitByPitch(contour)) {
    if (isGlide(points)) {
      segments.push({ points, glidePoints: [], riseDb: 0 });
      glidePoints = points;
      continue;
    }
    const starts = [{ index: 0, riseDb: Infinity }, ...findRearticulations(points)];
    for (const [position, { index, riseDb }] of starts.entries()) {
      segments.push({ points: points.slice(index, starts[position + 1]?.index), glidePoints, riseDb });
      glidePoints = [];
    }
  }
  return segments;
}
