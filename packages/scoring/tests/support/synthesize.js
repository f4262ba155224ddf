// Additive synthesis of performances whose notes are known exactly.
import { range, sum } from 'd3-array';
import { convertPitchToHz } from '../../src/pitch.js';

export const SYNTHESIS_RATE = 22050;
const TABLE_LENGTH = 4096;
const RELEASE_SEC = 0.04;
const TAIL_SEC = 0.3;
const VIBRATO_HZ = 5.5;
const SCOOP_SEC = 0.12;
const STRUCK = { attackSec: 0.004, decaySec: 0.7, harmonics: [1, 0.6, 0.35, 0.2, 0.12, 0.08, 0.05, 0.03] };
const SUSTAINED = { attackSec: 0.04, decaySec: Infinity, harmonics: [1, 0.7, 0.5, 0.3, 0.25, 0.15, 0.1, 0.08] };

/** Returns a seeded generator of numbers from 0 to 1 (Park and Miller, 1988). */
export function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

function createWavetable(harmonics) {
  return range(TABLE_LENGTH).map((index) =>
    sum(harmonics, (amplitude, order) => amplitude * Math.sin((2 * Math.PI * (order + 1) * index) / TABLE_LENGTH)),
  );
}

function addNote(samples, { midi, startSec, durationSec, vibrato = 0, scoop = 0, glide = 0 }, timbre, wavetable) {
  const offset = Math.round(startSec * SYNTHESIS_RATE);
  let phase = 0;
  for (let index = 0; index < (durationSec + RELEASE_SEC) * SYNTHESIS_RATE; index++) {
    const timeSec = index / SYNTHESIS_RATE;
    const bend =
      vibrato * Math.sin(2 * Math.PI * VIBRATO_HZ * timeSec) -
      scoop * Math.max(0, 1 - timeSec / SCOOP_SEC) +
      (glide * timeSec) / durationSec;
    phase = (phase + convertPitchToHz(midi + bend) / SYNTHESIS_RATE) % 1;
    const envelope = Math.min(1, timeSec / timbre.attackSec, 1 + (durationSec - timeSec) / RELEASE_SEC);
    const amplitude = 0.1 * envelope * Math.exp(-timeSec / timbre.decaySec);
    samples[offset + index] += amplitude * wavetable[Math.floor(phase * TABLE_LENGTH)];
  }
}

/** Returns the samples of `notes`. A note's `midi`, `vibrato`, `scoop` and `glide` are in fractional semitones. */
export function synthesizeNotes(notes, { instrument, harmonics }) {
  const timbre = ['piano', 'guitar', 'harp'].includes(instrument) ? STRUCK : SUSTAINED;
  const wavetable = createWavetable(harmonics ?? timbre.harmonics);
  const endSec = Math.max(...notes.map((note) => note.startSec + note.durationSec));
  const samples = synthesizeSilence(endSec + TAIL_SEC);
  for (const note of notes) addNote(samples, note, timbre, wavetable);
  return addNoise(samples, 0.001);
}

export const synthesizeSilence = (durationSec) => new Float32Array(Math.ceil(durationSec * SYNTHESIS_RATE));

export function addNoise(samples, amplitude) {
  const getRandom = createRandom(1);
  return samples.map((sample) => sample + amplitude * (2 * getRandom() - 1));
}

/** Adds a metronome click, louder than a note, at each of `timesSec`. */
export function addClicks(samples, timesSec, frequencyHz) {
  const mix = samples.slice();
  for (const timeSec of timesSec) {
    const offset = Math.round(timeSec * SYNTHESIS_RATE);
    for (let index = 0; index < 0.03 * SYNTHESIS_RATE; index++) {
      const elapsedSec = index / SYNTHESIS_RATE;
      mix[offset + index] += 0.5 * Math.exp(-elapsedSec / 0.005) * Math.sin(2 * Math.PI * frequencyHz * elapsedSec);
    }
  }
  return mix;
}

/** Returns voiced syllables with the gliding intonation of speech. */
export function synthesizeSpeech() {
  const getRandom = createRandom(7);
  const syllables = range(24).map((index) => ({
    midi: 48 + 8 * getRandom(),
    startSec: 0.3 * index + 0.05 * getRandom(),
    durationSec: 0.1 + 0.12 * getRandom(),
    glide: (index % 3 === 0 ? 1 : -1) * (1.5 + 3 * getRandom()),
  }));
  return synthesizeNotes(syllables, { instrument: 'voice' });
}
