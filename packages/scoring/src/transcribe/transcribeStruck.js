// Transcription of struck and plucked notes from the partials that each attack adds to the spectrum.
import { greatest, max, range } from 'd3-array';
import { analyzeAttacks } from '../features/analyzeAttacks.js';
import { CHORD_MODEL, collectPartials, estimatePitches, LOW_CUTOFF_HZ } from '../features/estimatePitches.js';
import { calculateWeightedMedian, scaleDecibels, scaleToUnit } from '../numeric.js';
import { convertHzToPitch, convertPitchToHz, isOvertoneOf } from '../pitch.js';
import { estimateTuning } from './estimateTuning.js';

// In each range, the evidence counts for nothing at the first value and is conclusive at the second.
const PRESENCE_IN_CHORD_DB = [-46, -22];
const PRESENCE_IN_RECORDING_DB = [-50, -26];
const PRESENCE_GAIN_DB = [-5, 1];
const FUNDAMENTAL_GAIN_DB = [-16, -4];
const SALIENCE_IN_CHORD_DB = [-28, -16];
const SALIENCE_IN_RECORDING_DB = [-32, -16];
const NEW_NOTE_GAIN_DB = [0, 4];
/** A string that is struck again can gain more in one overtone than in its fundamental. */
const NEW_OVERTONE_GAIN_DB = [2, 12];
const SUSTAIN_DB = [-20, -10];
const OVERTONE_DB = [-42, -18];
const RELATIVE_STRENGTH = [0, 0.2];
/** Keys and frets give semitones. A resonance of the body or an unresolved pair of notes falls between them. */
const DETUNING_SEMITONES = [0.8, 0.15];
/** A bass note can lack its fundamental, so the octave above it can be the estimate. */
const MIN_OCTAVE_SALIENCE = 0.3;
const MIN_OWNER_SALIENCE = 0.1;
const STRONG_HARMONIC_COUNT = 6;
const MIN_OVERTONE_GAIN = 4;

function estimateChord(attack, pitchRange) {
  const addedPeaks = attack.peaks
    .filter((peak) => peak.gain > 1)
    .map((peak) => ({ ...peak, amplitude: peak.amplitude * (1 - 1 / peak.gain) }));
  const estimates = estimatePitches(addedPeaks, pitchRange, CHORD_MODEL);
  const salience = max(estimates, (estimate) => estimate.salience) ?? 0;
  return { ...attack, estimates, salience, amplitude: max(attack.peaks, (peak) => peak.amplitude) ?? 0 };
}

const findEstimate = (attack, pitch) => attack.estimates.find((estimate) => Math.abs(estimate.pitch - pitch) < 0.5);

const measureGain = (partials) => max(partials.slice(1, 4), (partial) => partial?.gain) ?? 1;

/** A room can cancel a fundamental at the microphone. Two new overtones show the note, unless other notes have both. */
function measureOwnOvertones(attack, partials) {
  const overtones = partials.slice(2, 5).filter((partial) => partial?.gain > MIN_OVERTONE_GAIN);
  if (overtones.length < 2 || overtones[0] !== partials[2]) return 0;
  const otherPartials = attack.estimates
    .filter(({ salience }) => salience > MIN_OWNER_SALIENCE * attack.salience)
    .flatMap((estimate) => estimate.partials.slice(1, STRONG_HARMONIC_COUNT + 1));
  const isOwn = ({ frequencyHz }) => otherPartials.every((partial) => partial?.frequencyHz !== frequencyHz);
  return overtones.some(isOwn) ? partials[2].amplitude : 0;
}

/** Returns the amplitude of the fundamental, or of the harmonics that can stand in for it. */
function measureAmplitude(attack, pitch, partials) {
  const [, first, second, third, fourth, fifth] = partials.map((partial) => partial?.amplitude ?? 0);
  if (findEstimate(attack, pitch + 12)?.salience > MIN_OCTAVE_SALIENCE * attack.salience) {
    return Math.max(first, Math.min(second, third));
  }
  if (convertPitchToHz(pitch) >= LOW_CUTOFF_HZ) return first || measureOwnOvertones(attack, partials);
  return Math.max(first, Math.min(second, third, Math.max(fourth, fifth)));
}

function measurePresence(attack, typical, amplitude, partials) {
  const loudness = Math.min(
    scaleDecibels(amplitude / attack.amplitude, PRESENCE_IN_CHORD_DB),
    scaleDecibels(amplitude / typical.amplitude, PRESENCE_IN_RECORDING_DB),
  );
  return (
    loudness *
    scaleDecibels(measureGain(partials), PRESENCE_GAIN_DB) *
    scaleDecibels(partials[1]?.gain ?? 1, FUNDAMENTAL_GAIN_DB) *
    scaleDecibels(max(partials, (partial) => partial?.sustain) ?? 1, SUSTAIN_DB)
  );
}

/** Returns 0-1: how much `estimate` resembles a string, and not a click or a knock on the body. */
function measureTonality(estimate, gridPitch) {
  const strongest = greatest(estimate.partials, (partial) => partial?.amplitude ?? 0);
  const overtoneRatio = max(estimate.partials.slice(2, 6), (partial) => partial?.amplitude ?? 0) / estimate.amplitude;
  return Math.min(
    scaleDecibels(strongest.sustain, SUSTAIN_DB),
    scaleToUnit(Math.abs(estimate.pitch - gridPitch), DETUNING_SEMITONES),
    convertPitchToHz(gridPitch) < LOW_CUTOFF_HZ ? Math.max(0.5, scaleDecibels(overtoneRatio, OVERTONE_DB)) : 1,
  );
}

function isAboveRingingNote(attack, estimate) {
  return attack.peaks.some(
    ({ frequencyHz, amplitude }) =>
      amplitude > estimate.amplitude / 2 && isOvertoneOf(estimate, { pitch: convertHzToPitch(frequencyHz) }),
  );
}

function measureNovelty(attack, typical, estimate, partials) {
  const prominence = Math.min(
    scaleDecibels(estimate.salience / attack.salience, SALIENCE_IN_CHORD_DB),
    scaleDecibels(estimate.salience / typical.salience, SALIENCE_IN_RECORDING_DB),
    scaleDecibels(
      measureGain(partials),
      isAboveRingingNote(attack, estimate) ? NEW_OVERTONE_GAIN_DB : NEW_NOTE_GAIN_DB,
    ),
  );
  return prominence * scaleToUnit(attack.strength / typical.strength, RELATIVE_STRENGTH);
}

function describeNote(attack, typical, gridPitch) {
  const { startSec, durationSec } = attack;
  const partials = collectPartials(attack.peaks, convertPitchToHz(gridPitch));
  const amplitude = measureAmplitude(attack, gridPitch, partials);
  const presence = amplitude > 0 ? measurePresence(attack, typical, amplitude, partials) : 0;
  const estimate = findEstimate(attack, gridPitch);
  if (!estimate) return { pitch: gridPitch, startSec, durationSec, presence, confidence: 0 };
  const tonality = Math.min(measureTonality(estimate, gridPitch), amplitude > 0 ? 1 : 0.5);
  const confidence = tonality * measureNovelty(attack, typical, estimate, partials);
  const pitch = confidence > 0.3 ? estimate.pitch : gridPitch;
  return { pitch, startSec, durationSec, presence: Math.max(presence, confidence), confidence };
}

export function transcribeStruck(samples, pitchRange) {
  const attacks = analyzeAttacks(samples).map((attack) => estimateChord(attack, pitchRange));
  const getSalience = (item) => item.salience;
  const getTypical = (field) => calculateWeightedMedian(attacks, (attack) => attack[field], getSalience);
  const typical = {
    salience: getTypical('salience'),
    amplitude: getTypical('amplitude'),
    strength: getTypical('strength'),
  };
  const estimates = attacks.flatMap((attack) => attack.estimates);
  const tuning = estimateTuning(estimates, getSalience);
  const gridPitches = range(Math.round(pitchRange.minPitch), pitchRange.maxPitch + 1).map((midi) => midi + tuning);
  return attacks.flatMap((attack) =>
    gridPitches.map((pitch) => describeNote(attack, typical, pitch)).filter((note) => note.presence > 0),
  );
}
