import { MAX_RECORDING_SEC } from '@etudio/domain';
import { parseAbc } from './abc/parseAbc.js';
import { writeMusicXml } from './abc/writeMusicXml.js';
import { createReferenceAudio } from './audio/createReferenceAudio.js';
import { createNotation } from './engraving/createNotation.js';
import { createScorePdf } from './engraving/createScorePdf.js';
import { INSTRUMENT_PROFILES } from './instrumentProfiles.js';

export function convertAbcToMusicXml(abc) {
  return writeMusicXml(parseAbc(abc));
}

/** Every note of a score is expected from the student, so an accompaniment would be marked as missed. */
function assertSinglePart({ systems }, instrument) {
  const maxStaffCount = ['piano', 'other'].includes(instrument) ? 2 : 1;
  const staffCount = new Set(systems.flatMap(({ glyphs }) => glyphs.map((glyph) => glyph.staffIndex))).size;
  if (staffCount > maxStaffCount) {
    throw new Error(`a score for ${instrument} must hold only the student's part, found ${staffCount} staves`);
  }
}

/** Renders MusicXML into what a catalog item needs: its `notation`, and the bytes of its `pdf` and its `audio`. */
export async function renderScore(musicXml, { title, composer, instrument, bpm, publisher, soundFontPath }) {
  const { partName, transposeSemitones, program } = INSTRUMENT_PROFILES[instrument];
  const { notation, score } = createNotation(musicXml, { bpm, defaultTransposeSemitones: transposeSemitones });
  assertSinglePart(notation, instrument);
  if (notation.durationSec > MAX_RECORDING_SEC) {
    throw new RangeError(`a score must last at most ${MAX_RECORDING_SEC} s, received ${notation.durationSec} s`);
  }
  return {
    notation,
    pdf: await createScorePdf(score, { title, composer, partName, publisher, bpm: notation.bpm }),
    audio: await createReferenceAudio(notation, { soundFontPath, program }),
  };
}
