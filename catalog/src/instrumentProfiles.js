/**
 * How each instrument is written and synthesized. `transposeSemitones` is written minus sounding pitch on a clef with no
 * octave sign, and `program` is the zero-based General MIDI program.
 */
export const INSTRUMENT_PROFILES = {
  piano: { partName: 'Piano', transposeSemitones: 0, program: 0 },
  guitar: { partName: 'Guitar', transposeSemitones: 12, program: 24 },
  violin: { partName: 'Violin', transposeSemitones: 0, program: 40 },
  viola: { partName: 'Viola', transposeSemitones: 0, program: 41 },
  cello: { partName: 'Cello', transposeSemitones: 0, program: 42 },
  bass: { partName: 'Bass', transposeSemitones: 12, program: 43 },
  flute: { partName: 'Flute', transposeSemitones: 0, program: 73 },
  oboe: { partName: 'Oboe', transposeSemitones: 0, program: 68 },
  clarinet: { partName: 'Clarinet in B-flat', transposeSemitones: 2, program: 71 },
  saxophone: { partName: 'Alto saxophone', transposeSemitones: 9, program: 65 },
  trumpet: { partName: 'Trumpet in B-flat', transposeSemitones: 2, program: 56 },
  trombone: { partName: 'Trombone', transposeSemitones: 0, program: 57 },
  tuba: { partName: 'Tuba', transposeSemitones: 0, program: 58 },
  ukulele: { partName: 'Ukulele', transposeSemitones: 0, program: 24 },
  recorder: { partName: 'Soprano recorder', transposeSemitones: -12, program: 74 },
  voice: { partName: 'Voice', transposeSemitones: 0, program: 53 },
  other: { partName: 'Score', transposeSemitones: 0, program: 0 },
};
