// Transcription of bowed, blown and sung notes, whose onsets show in the pitch track more than in the energy.
import { max, mean, sum } from 'd3-array';
import { FRAME_SEC } from '../features/spectrum.js';
import { trackContours } from '../features/trackContours.js';
import { calculateWeightedMedian, convertToDecibels, scaleToUnit } from '../numeric.js';
import { segmentContour } from './segmentContour.js';

const MIN_NOTE_FRAMES = 4;
const ONSET_SEARCH_FRAMES = 15;
const ONSET_AMPLITUDE_RATIO = 0.3;
// Each pair is the value at which the evidence counts for nothing, and the value at which it is conclusive.
const DOMINANT_SEC_RANGE = [0.02, 0.12];
const LEVEL_DB_RANGE = [-30, -15];
const RISE_DB_RANGE = [2, 16];

function findOnsetFrame(points) {
  const threshold =
    ONSET_AMPLITUDE_RATIO *
    max(
      points.slice(0, points.findIndex((p) => p.dominance > 0.5) + 1 + ONSET_SEARCH_FRAMES),
      (point) => point.amplitude,
    );
  return points.find((point) => point.amplitude >= threshold).frame;
}

function describeSegment({ points, glidePoints, riseDb }) {
  const startSec = findOnsetFrame([...glidePoints, ...points]) * FRAME_SEC;
  return {
    pitch: calculateWeightedMedian(
      points,
      (point) => point.pitch,
      (point) => point.amplitude,
    ),
    startSec,
    durationSec:
      ((points.findLast((point) => point.dominance > 0.5) ?? points.at(-1)).frame + 1) * FRAME_SEC - startSec,
    amplitude: calculateWeightedMedian(
      points,
      (point) => point.amplitude,
      (point) => point.dominance,
    ),
    dominantSec: sum(points, (point) => point.dominance ** 2) * FRAME_SEC,
    audibleSec: sum(points, (point) => Math.sqrt(point.dominance)) * FRAME_SEC,
    riseDb,
  };
}

export function transcribeSustained(samples, pitchRange) {
  const segments = trackContours(samples, pitchRange)
    .filter((contour) => contour.length >= MIN_NOTE_FRAMES)
    .flatMap(segmentContour)
    .filter((segment) => segment.points.length >= MIN_NOTE_FRAMES)
    .map(describeSegment);
  const typicalAmplitude = calculateWeightedMedian(
    segments,
    (segment) => segment.amplitude,
    (segment) => segment.amplitude * segment.dominantSec,
  );
  return segments.map(({ pitch, startSec, durationSec, amplitude, dominantSec, audibleSec, riseDb }) => {
    const loudness = scaleToUnit(convertToDecibels(amplitude / typicalAmplitude), LEVEL_DB_RANGE);
    return {
      pitch,
      startSec,
      durationSec,
      presence: loudness * scaleToUnit(audibleSec, DOMINANT_SEC_RANGE),
      confidence: loudness * scaleToUnit(dominantSec, DOMINANT_SEC_RANGE) * scaleToUnit(riseDb, RISE_DB_RANGE),
    };
  });
}
