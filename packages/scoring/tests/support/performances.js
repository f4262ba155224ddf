import { analyzeReference, scoreAttempt } from '../../src/index.js';
import { writeWavFile } from './audioFiles.js';
import { synthesizeNotes } from './synthesize.js';

export const BEAT_SEC = 0.5;
export const BAR_SEC = 4 * BEAT_SEC;

/** Returns quarter notes in 4/4, the first at BEAT_SEC. An array in `pitches` is a chord. */
export function createNotes(pitches) {
  return pitches.flatMap((chord, beat) =>
    [chord].flat().map((midi) => ({
      midi,
      startSec: (beat + 1) * BEAT_SEC,
      durationSec: 0.9 * BEAT_SEC,
      bar: Math.floor(beat / 4) + 1,
    })),
  );
}

export const MELODY = createNotes([62, 66, 69, 67, 71, 74, 73, 69, 76, 72, 67, 64, 70, 65, 61, 62]);
// prettier-ignore
export const CHORDS = createNotes([
  [48, 64, 69], [53, 62, 69], [55, 62, 71], [57, 64, 72], [50, 65, 71], [55, 64, 72], [53, 62, 67], [48, 64, 70],
]);

export const transposeNotes = (notes, semitones) => notes.map((note) => ({ ...note, midi: note.midi + semitones }));

export const delayNotes = (notes, delaySec) => notes.map((note) => ({ ...note, startSec: note.startSec + delaySec }));

export const editNote = (notes, index, changes) => notes.with(index, { ...notes[index], ...changes });

export function changeTempo(notes, tempoPct) {
  const scale = 100 / tempoPct;
  return notes.map((note) => ({ ...note, startSec: scale * note.startSec, durationSec: scale * note.durationSec }));
}

export const writePerformance = (notes, instrument) => writeWavFile(synthesizeNotes(notes, { instrument }));

export async function scoreFile(audioPath, { notes = MELODY, instrument = 'violin', tempoPct = 100, ...passage } = {}) {
  return scoreAttempt({ audioPath, reference: await analyzeReference({ notes, instrument }), tempoPct, ...passage });
}

export const scoreSamples = (samples, options) => scoreFile(writeWavFile(samples), options);

export function scorePerformance(playedNotes, { instrument = 'violin', ...options } = {}) {
  return scoreFile(writePerformance(playedNotes, instrument), { instrument, ...options });
}

/** Returns the error marks as strings, such as 'missed 3' for the note at index 3. */
export function listErrors({ noteMarks }) {
  return noteMarks
    .filter((mark) => mark.type !== 'correct')
    .map(({ type, noteIndex }) => (type === 'extra' ? type : `${type} ${noteIndex}`));
}
