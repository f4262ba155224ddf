import abcjs from 'abcjs';
import { readQuarterBpm, readVoice } from './readVoice.js';

// Layout directives of other ABC programs do not change the notes.
const HARMLESS_WARNING = /directive/i;

function assertNoSyntaxError({ warnings = [] }) {
  const warning = warnings.find((text) => !HARMLESS_WARNING.test(text));
  // After its line, column and cause, a warning quotes the line as HTML.
  if (warning) throw new Error(`invalid ABC: ${warning.split(':  ')[0]}`);
}

/** Refuses what abcjs would skip without a warning, although it changes which notes are played. */
function assertNothingSkipped(text, tune) {
  if (/^K:[^]*\n\s*\n[^]*\|/m.test(text)) {
    throw new Error('an empty line ends an ABC tune, but more bars follow it; remove the empty line');
  }
  if (tune.metaText.partOrder) throw new Error('a part order (P: in the header) is not supported; use repeat signs');
}

/** abcjs reports the clef, key and meter in force at the start of a line on the staff, and later ones as elements. */
function listStaffElements(staff) {
  return ['clef', 'key', 'meter'].filter((type) => staff[type]).map((type) => ({ ...staff[type], el_type: type }));
}

function joinLines(lines) {
  const voices = new Map();
  for (const line of lines) {
    line.staff?.forEach((staff, staffIndex) => {
      staff.voices.forEach((elements, voiceIndex) => {
        const key = `${staffIndex}:${voiceIndex}`;
        if (!voices.has(key)) voices.set(key, { staffIndex, elements: [] });
        voices.get(key).elements.push(...listStaffElements(staff), ...elements);
      });
    });
  }
  return [...voices.values()];
}

function readTransposeSemitones({ lines, formatting }) {
  const firstStaff = lines.find((line) => line.staff).staff[0];
  const soundingOffset = firstStaff.clef.transpose ?? formatting.midi?.transpose?.[0];
  return soundingOffset ? -soundingOffset : undefined;
}

/**
 * Parses one ABC tune into `{ title, composer, transposeSemitones?, voices: [{ staffIndex, measures }] }`.
 * A measure has its `clef`, `keyFifths`, `meter`, `quarterBpm` and `events`. An event has a `duration` in whole notes
 * and `pitches` with names such as "F#4"; a rest has none.
 *
 * Verovio's own ABC reader is not used because it misreads chord lengths and does not support several voices.
 */
export function parseAbc(text) {
  // A tune pasted from a web page has no-break spaces.
  const tunes = abcjs.parseOnly(text.replaceAll('\u00A0', ' '));
  if (tunes.length > 1) throw new Error(`an ABC file must hold one tune, found ${tunes.length}`);
  const [tune] = tunes;
  assertNoSyntaxError(tune);
  assertNothingSkipped(text, tune);

  const quarterBpm = readQuarterBpm(tune.metaText.tempo);
  const voices = joinLines(tune.lines).map(({ staffIndex, elements }) => ({
    staffIndex,
    measures: readVoice(elements, quarterBpm),
  }));
  const measureCounts = voices.map((voice) => voice.measures.length);
  if (!measureCounts[0]) throw new Error('the tune has no notes');
  if (new Set(measureCounts).size > 1) {
    throw new Error(`every voice must have the same number of bars, found ${measureCounts.join(', ')}`);
  }
  const { title, composer } = tune.metaText;
  return { title, composer, transposeSemitones: readTransposeSemitones(tune), voices };
}
