import { Note } from 'tonal';
import { findElements, readNumber } from './xml.js';

const ALTERATIONS = { ff: -2, f: -1, n: 0, s: 1, ss: 2, x: 2 };
const ALTERATION_SIGNS = { '-2': '♭♭', '-1': '♭', 0: '', 1: '♯', 2: '♯♯' };
const QUARTER_TOLERANCE = 0.001;

/** Verovio appends "-rend2" to the id of an element that a repeat plays for the second time. */
function getWrittenId(performedId) {
  return performedId.replace(/(-rend\d+)+$/, '');
}

function listPerformedMeasures(timemap) {
  const starts = timemap.filter((event) => event.measureOn);
  return starts.map((start, index) => {
    const end = starts[index + 1] ?? timemap.at(-1);
    const quarterCount = end.qstamp - start.qstamp;
    return { id: getWrittenId(start.measureOn), startMs: start.tstamp, endMs: end.tstamp, quarterCount };
  });
}

/**
 * Sets every MEI measure's `n` to its written bar number, because files disagree on how to number a pickup.
 * A pickup is bar 0, and two short measures that add up to a bar (around a repeat sign) share a number.
 */
export function numberBars(meiDocument, timemap) {
  const quarterCounts = new Map(listPerformedMeasures(timemap).map(({ id, quarterCount }) => [id, quarterCount]));
  let quartersPerBar = 4;
  let missingQuarterCount = 0;
  let nextBar;
  for (const element of findElements(meiDocument, '*')) {
    if (element.tagName === 'meterSig')
      quartersPerBar = (4 * readNumber(element, 'count')) / readNumber(element, 'unit');
    if (element.tagName !== 'measure') continue;

    const quarterCount = quarterCounts.get(element.getAttribute('xml:id'));
    nextBar ??= quarterCount < quartersPerBar - QUARTER_TOLERANCE ? 0 : 1;
    if (Math.abs(quarterCount - missingQuarterCount) < QUARTER_TOLERANCE) {
      element.setAttribute('n', nextBar - 1);
      missingQuarterCount = 0;
      continue;
    }
    element.setAttribute('n', nextBar);
    missingQuarterCount = nextBar === 0 ? 0 : quartersPerBar - quarterCount;
    const [multiRest] = findElements(element, 'multiRest');
    nextBar += multiRest ? readNumber(multiRest, 'num') : 1;
  }
}

function readAlteration(note) {
  const accidental = [note, ...findElements(note, 'accid')]
    .flatMap((element) => [element.getAttribute('accid.ges'), element.getAttribute('accid')])
    .find(Boolean);
  if (accidental && !(accidental in ALTERATIONS)) throw new Error(`the accidental "${accidental}" is not supported`);
  return ALTERATIONS[accidental] ?? 0;
}

function isPlayedByStudent(note) {
  const isHidden = ['visible', 'head.visible'].some((name) => note.getAttribute(name) === 'false');
  return note.hasAttribute('pname') && !isHidden && note.getAttribute('cue') !== 'true';
}

function indexWrittenNotes(meiDocument) {
  const tieStartIds = new Set(findElements(meiDocument, 'tie').map((tie) => tie.getAttribute('startid').slice(1)));
  const writtenNotes = new Map();
  for (const measure of findElements(meiDocument, 'measure')) {
    for (const note of findElements(measure, 'note').filter(isPlayedByStudent)) {
      const id = note.getAttribute('xml:id');
      const letter = note.getAttribute('pname').toUpperCase();
      const naturalName = letter + (note.getAttribute('oct.ges') || note.getAttribute('oct'));
      const alteration = readAlteration(note);
      writtenNotes.set(id, {
        id,
        naturalName,
        writtenMidi: Note.midi(naturalName) + alteration,
        writtenName: letter + ALTERATION_SIGNS[alteration],
        bar: readNumber(measure, 'n'),
        startsTie: tieStartIds.has(id),
      });
    }
  }
  return writtenNotes;
}

/**
 * Returns `[{ writtenMidi, writtenName, bar, startMs, endMs, elementIds }]` in performance order.
 * Tied notes, and a unison of two voices, are one note with several `elementIds`.
 */
export function readPerformedNotes(meiDocument, timemap) {
  const writtenNotes = indexWrittenNotes(meiDocument);
  const endTimes = new Map(timemap.flatMap(({ off = [], tstamp }) => off.map((id) => [id, tstamp])));
  const latestNotes = new Map();
  const notes = [];
  for (const { on = [], tstamp: startMs } of timemap) {
    for (const performedId of on.filter((id) => writtenNotes.has(getWrittenId(id)))) {
      const { id, naturalName, startsTie, ...fields } = writtenNotes.get(getWrittenId(performedId));
      // The end of a tie has no accidental of its own, so it is matched by staff position.
      let note = latestNotes.get(naturalName);
      const endsTie = note?.startsTie && note.endMs === startMs;
      const isUnison = note?.startMs === startMs && note.writtenMidi === fields.writtenMidi;
      if (!endsTie && !isUnison) {
        note = { ...fields, startMs, endMs: startMs, elementIds: [] };
        notes.push(note);
        latestNotes.set(naturalName, note);
      }
      note.endMs = Math.max(note.endMs, endTimes.get(performedId));
      note.startsTie = startsTie;
      note.elementIds.push(id);
    }
  }
  return notes.sort((first, second) => first.startMs - second.startMs || first.writtenMidi - second.writtenMidi);
}

/** Returns `[{ bar, startMs, endMs }]` in performance order, with the two halves of a split bar joined. */
export function readPerformedBars(meiDocument, timemap) {
  const measures = findElements(meiDocument, 'measure');
  const barNumbers = new Map(measures.map((measure) => [measure.getAttribute('xml:id'), readNumber(measure, 'n')]));
  const bars = [];
  let previousId;
  for (const { id, startMs, endMs } of listPerformedMeasures(timemap)) {
    const bar = barNumbers.get(id);
    if (bars.at(-1)?.bar === bar && id !== previousId) bars.at(-1).endMs = endMs;
    else bars.push({ bar, startMs, endMs });
    previousId = id;
  }
  return bars;
}
