// Transcription of bowed, blown and sung notes, whose onsets show in the pitch track more than in the energy
// (after Collins, "Using a pitch detector for onset detection", 2005).
import { max, mean, sum } from 'd3-array';
import { isProbable, STRONG_PRESENCE } from '../evidence.js';
import { computeSpectrogram } from '../features/spectrogram.js';
import { FRAME_SEC } from '../features/spectrum.js';
import { getProminence, trackContours } from '../features/trackContours.js';
import { calculateWeightedMedian, scaleDecibels, scaleToUnit } from '../numeric.js';
import { findTones } from './findTones.js';
import { resolveOctaves } from './resolveOctaves.js';
import { measurePitch } from './segmentContour.js';
import { splitByAttack } from './splitByAttack.js';

const ATTACK_FRAMES = 15;
/** A note starts and ends 14 dB below the peak of its attack. */
const AUDIBLE_RATIO = 0.2;
const HISTORY_FRAMES = 10;
const MIN_REPEAT_SEC = 0.1;
const MIN_SYLLABLE_SEC = 0.16;
const BODY_FRAMES = 40;
const BODY_GAP_FRAMES = 6;
// In each range, the evidence counts for nothing at the first value and is conclusive at the second.
const AUDIBLE_SEC = [0.01, 0.08];
const AUDIBLE_DB = [-36, -18];
const DOMINANT_SEC = [0.02, 0.12];
const DOMINANT_DB = [-28, -14];
const SOLO_DOMINANCE = [0.3, 0.9];
const DIP_DB = [3, 9];
const HISTORY_SHARE = [0.6, 0.2];
/** Vibrato in a room dips as deeply as a tongued note, so a dip alone is never certain. */
const MAX_REPEAT_CONFIDENCE = 0.8;
const RECENT_NOTE_PENALTY = 0.6;
const DOUBTFUL_CONFIDENCE = 0.2;

const getAmplitude = (point) => point.amplitude;

/** Returns the start of `points` up to the end of its first prominent stretch. */
function selectBody(points) {
  let lastIndex = points.findIndex((point) => getProminence(point) > 0.5);
  if (lastIndex < 0) return points;
  for (let index = lastIndex; index < points.length && index - lastIndex <= BODY_GAP_FRAMES; index++) {
    if (getProminence(points[index]) > 0.2) lastIndex = index;
  }
  return points.slice(0, lastIndex + 1);
}

/** Returns the audible points of one part of a tone, before it (`history`) and from its onset (`body`), or null. */
function delimitNote(tonePoints, { startIndex, endIndex }) {
  const partPoints = tonePoints.slice(startIndex, endIndex);
  const attackLength = partPoints.findIndex((point) => point.dominance > 0.5) + 1 + ATTACK_FRAMES;
  const threshold = AUDIBLE_RATIO * max(tonePoints.slice(startIndex, startIndex + attackLength), getAmplitude);
  const isAudible = (point) => point.amplitude > threshold;
  if (!partPoints.some(isAudible)) return null;

  const onsetIndex = startIndex + partPoints.findIndex(isAudible);
  const body = selectBody(tonePoints.slice(onsetIndex, onsetIndex + BODY_FRAMES)).filter(isAudible);
  const isPrecursor = max(partPoints, getProminence) < max(body, getProminence) / 2;
  if (isPrecursor) return null;
  const history = tonePoints.slice(Math.max(0, onsetIndex - HISTORY_FRAMES), onsetIndex).filter(isAudible);
  return { points: partPoints.filter(isAudible), body, history };
}

/** Returns 0-1: the evidence of an attack, from a pitch that did not sound just before or from a dip. */
function measureAttack({ body, history }, dipDb, recentConfidence) {
  const historyShare = sum(history, getProminence) / HISTORY_FRAMES / (mean(body, getProminence) + Number.EPSILON);
  const newPitch = Math.min(1 - recentConfidence, scaleToUnit(historyShare, HISTORY_SHARE));
  const repeat = MAX_REPEAT_CONFIDENCE * scaleToUnit(dipDb, DIP_DB) * (1 - RECENT_NOTE_PENALTY * recentConfidence);
  return Math.max(newPitch, repeat);
}

function describeNotes(tone, { spectrogram, typicalAmplitude }, { hasChords, isVoice }) {
  const minRepeatSec = isVoice ? MIN_SYLLABLE_SEC : MIN_REPEAT_SEC;
  const getLead = hasChords ? getProminence : (point) => scaleToUnit(point.dominance, SOLO_DOMINANCE);
  const notes = [];
  for (const part of splitByAttack(tone.points, spectrogram)) {
    const note = delimitNote(tone.points, part);
    if (!note) continue;
    const { points, body } = note;
    const startSec = points[0].frame * FRAME_SEC;
    const level = max(points, getAmplitude) / typicalAmplitude;
    const isSoonAfterNote = startSec - notes.at(-1)?.startSec < minRepeatSec;
    const attack = measureAttack(note, part.dipDb, isSoonAfterNote ? notes.at(-1).confidence : 0);
    const audibleSec = sum(body, (point) => Math.sqrt(point.dominance)) * FRAME_SEC;
    const dominance = scaleDecibels(level, DOMINANT_DB) * scaleToUnit(sum(body, getLead) * FRAME_SEC, DOMINANT_SEC);
    notes.push({
      pitch: measurePitch(points.length > body.length ? points : body),
      startSec,
      durationSec: (points.at(-1).frame + 1) * FRAME_SEC - startSec,
      presence: scaleDecibels(level, AUDIBLE_DB) * scaleToUnit(audibleSec, AUDIBLE_SEC),
      confidence: dominance * attack * (tone.isDoubtful ? DOUBTFUL_CONFIDENCE : 1),
    });
  }
  return extendOverWeakDips(notes);
}

/** Lets each note last through the parts that follow it without a probable attack. */
function extendOverWeakDips(notes) {
  for (let index = notes.length - 2; index >= 0; index--) {
    const [note, next] = [notes[index], notes[index + 1]];
    const gapSec = next.startSec - note.startSec - note.durationSec;
    const isContinued = gapSec < BODY_GAP_FRAMES * FRAME_SEC && next.presence >= STRONG_PRESENCE && !isProbable(next);
    if (isContinued) note.durationSec += gapSec + next.durationSec;
  }
  return notes;
}

export function transcribeSustained(samples, profile) {
  const spectrogram = computeSpectrogram(samples, profile.minPitch);
  const tones = resolveOctaves(findTones(trackContours(spectrogram, profile), profile), spectrogram);
  const points = tones.flatMap((tone) => tone.points);
  const typicalAmplitude = calculateWeightedMedian(points, getAmplitude, getAmplitude);
  return tones.flatMap((tone) => describeNotes(tone, { spectrogram, typicalAmplitude }, profile));
}
