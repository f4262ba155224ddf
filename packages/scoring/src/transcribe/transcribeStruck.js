// Transcription of struck and plucked notes from the partials that each attack adds to the spectrum.
import { max, quantile } from 'd3-array';
import { detectOnsets } from '../features/detectOnsets.js';
import { estimatePitches } from '../features/estimatePitches.js';
import { findPeaks } from '../features/findPeaks.js';
import { createSpectrumAnalyzer } from '../features/spectrum.js';
import { convertHzToPitch, convertToDecibels, scaleToUnit } from '../numeric.js';

const WINDOW_SECS = [0.08, 0.11, 0.15, 0.2];
const ATTACK_SEC = 0.01;
const MAX_CHORD_SIZE = 8;
const CHORD_DB_RANGE = [-26, -10];
const STRUCK_DB_RANGE = [-32, -16];
const PRESENCE_DB_RANGE = [-36, -12];

function analyzeAttack(samples, startSec, analyzer) {
  const offsetSec = analyzer.windowSec / 2 + ATTACK_SEC;
  const peaks = findPeaks(analyzer.computeSpectrum(samples, startSec + offsetSec), analyzer.binHz);
  const before = analyzer.computeSpectrum(samples, startSec - offsetSec);
  const addedPeaks = peaks
    .map((peak) => ({ ...peak, amplitude: peak.amplitude - before[peak.bin] }))
    .filter((peak) => peak.amplitude > 0);
  return { peaks, addedPeaks };
}

export function transcribeStruck(samples, pitchRange) {
  const analyzers = WINDOW_SECS.map(createSpectrumAnalyzer);
  const onsets = detectOnsets(samples);
  const attacks = onsets.map(({ startSec }, index) => {
    const durationSec = Math.min(2, (onsets[index + 1]?.startSec ?? Infinity) - startSec);
    const analyzer = analyzers.findLast(({ windowSec }) => windowSec <= durationSec) ?? analyzers[0];
    const { peaks, addedPeaks } = analyzeAttack(samples, startSec, analyzer);
    const estimates = estimatePitches(addedPeaks, pitchRange, MAX_CHORD_SIZE);
    return { startSec, durationSec, peaks, estimates, salience: max(estimates, (estimate) => estimate.salience) };
  });
  const typicalSalience = quantile(attacks, 0.75, (attack) => attack.salience);
  return attacks.flatMap(({ startSec, durationSec, peaks, estimates, salience }) => {
    const notes = estimates.map((estimate) => {
      const chordDb = convertToDecibels(estimate.salience / salience);
      const loudness = scaleToUnit(convertToDecibels(estimate.salience / typicalSalience), STRUCK_DB_RANGE);
      return {
        pitch: estimate.pitch,
        startSec,
        durationSec,
        presence: scaleToUnit(chordDb, PRESENCE_DB_RANGE),
        confidence: Math.min(loudness, scaleToUnit(chordDb, CHORD_DB_RANGE)),
      };
    });
    const maxAmplitude = max(peaks, (peak) => peak.amplitude);
    for (const peak of peaks) {
      const pitch = convertHzToPitch(peak.frequencyHz);
      const presence = scaleToUnit(convertToDecibels(peak.amplitude / maxAmplitude), PRESENCE_DB_RANGE);
      const note = notes.find((other) => Math.abs(other.pitch - pitch) < 0.5);
      if (note) note.presence = Math.max(note.presence, presence);
      else if (pitch <= pitchRange.maxPitch) notes.push({ pitch, startSec, durationSec, presence, confidence: 0 });
    }
    return notes;
  });
}
