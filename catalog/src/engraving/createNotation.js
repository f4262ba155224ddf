import { engraveSystems } from './engraveSystems.js';
import { numberBars, readPerformedBars, readPerformedNotes } from './readPerformance.js';
import { convertMusicXml } from './verovioToolkit.js';
import { findElements, parseXml, readNumber } from './xml.js';

// The app and the PDF's heading show the tempo and the instrument, and each has its own line and page breaks.
const OMITTED_TAG_NAMES = ['tempo', 'label', 'labelAbbr', 'sb', 'pb'];

/** Returns the counted beat of the opening meter: a dotted note in 6/8, 9/8 and 12/8. */
function readBeat(meiDocument) {
  const [meter] = findElements(meiDocument, 'meterSig');
  if (!meter?.hasAttribute('count')) throw new Error('the score has no time signature');
  const count = readNumber(meter, 'count');
  const unitsPerBeat = count > 3 && count % 3 === 0 ? 3 : 1;
  return { beatsPerBar: count / unitsPerBeat, quartersPerBeat: (4 * unitsPerBeat) / readNumber(meter, 'unit') };
}

/** Verovio ignores, without a warning, the repeat sign of a first ending that has no second. */
function assertEndingsPaired(meiDocument) {
  const endings = findElements(meiDocument, 'ending');
  const firstEndingCount = endings.filter((ending) => readNumber(ending, 'n') === 1).length;
  if (2 * firstEndingCount > endings.length) throw new Error('the score has a first ending with no second ending');
}

function hasTempo(meiDocument) {
  return findElements(meiDocument, '*').some(
    (element) => element.hasAttribute('midi.bpm') || element.hasAttribute('mm'),
  );
}

function readTransposeSemitones(meiDocument) {
  const [staffDefinition] = findElements(meiDocument, 'staffDef');
  if (staffDefinition.hasAttribute('trans.semi')) return 0 - readNumber(staffDefinition, 'trans.semi');
  const hasOctaveClef = findElements(staffDefinition, 'clef').some((clef) => clef.hasAttribute('dis'));
  return hasOctaveClef ? 0 : undefined;
}

/** Returns the signed count of sharps in an MEI key signature: 2 for `2s`, -3 for `3f`. */
function parseKeyFifths(keySignature) {
  return Number.parseInt(keySignature || '0', 10) * (keySignature?.endsWith('f') ? -1 : 1);
}

/**
 * Engraves MusicXML (text, or the bytes of an .mxl archive). Returns the `notation` file of docs/catalog.md, and the
 * `score` for createScorePdf, with the same bar numbers.
 *
 * `bpm` replaces the score's opening tempo. `defaultTransposeSemitones` applies to a score that states no transposition.
 */
export function createNotation(musicXml, { bpm, defaultTransposeSemitones = 0 } = {}) {
  const { mei, timemap } = convertMusicXml(musicXml);
  const meiDocument = parseXml(mei);
  assertEndingsPaired(meiDocument);
  numberBars(meiDocument, timemap);
  const performedNotes = readPerformedNotes(meiDocument, timemap);
  if (performedNotes.length === 0) throw new Error('the score has no notes');
  if (!bpm && !hasTempo(meiDocument)) throw new Error('the score has no tempo; set "bpm" in the manifest');

  const { beatsPerBar, quartersPerBeat } = readBeat(meiDocument);
  const scoreBpm = timemap[0].tempo / quartersPerBeat;
  const convertToSeconds = (timeMs) => Math.round((timeMs * scoreBpm) / (bpm ?? scoreBpm)) / 1000;
  const transposeSemitones = readTransposeSemitones(meiDocument) ?? defaultTransposeSemitones;
  const keySignature = findElements(meiDocument, 'staffDef')
    .flatMap((staffDefinition) => findElements(staffDefinition, 'keySig'))[0]
    ?.getAttribute('sig');
  const playedIds = new Set(performedNotes.flatMap((note) => note.elementIds));
  const glyphIds = new Map([...playedIds].map((elementId, index) => [elementId, index]));
  for (const element of OMITTED_TAG_NAMES.flatMap((tagName) => findElements(meiDocument, tagName))) {
    element.parentNode.removeChild(element);
  }

  const score = { mei: meiDocument.toString(), timemap };
  const notation = {
    version: 1,
    kind: 'engraving',
    bpm: bpm ?? Math.round(scoreBpm),
    beatsPerBar,
    durationSec: convertToSeconds(timemap.at(-1).tstamp),
    keyFifths: parseKeyFifths(keySignature),
    transposeSemitones,
    notes: performedNotes.map(({ writtenMidi, writtenName, startMs, endMs, bar, elementIds }) => ({
      midi: writtenMidi - transposeSemitones,
      writtenMidi,
      writtenName,
      startSec: convertToSeconds(startMs),
      durationSec: convertToSeconds(endMs - startMs),
      bar,
      glyphIds: elementIds.map((elementId) => glyphIds.get(elementId)),
    })),
    timeline: readPerformedBars(meiDocument, timemap).map(({ bar, startMs, endMs }) => ({
      bar,
      startSec: convertToSeconds(startMs),
      endSec: convertToSeconds(endMs),
    })),
    ...engraveSystems(score, glyphIds),
  };
  return { notation, score };
}
