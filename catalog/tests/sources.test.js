import assert from 'node:assert/strict';
import test from 'node:test';
import { Note } from 'tonal';
import { listParts } from '../src/build/listParts.js';

// What a student of levels 1-4 can play, as written. Guitar is at sounding pitch, because its clef has an octave sign.
const WRITTEN_RANGES = {
  piano: ['C2', 'C6'],
  guitar: ['E2', 'E5'],
  violin: ['G3', 'D6'],
  cello: ['C2', 'D4'],
  flute: ['D4', 'G6'],
  clarinet: ['E3', 'C6'],
  saxophone: ['C4', 'D6'],
  trumpet: ['G3', 'G5'],
  voice: ['A3', 'E5'],
};
const OPEN_STRING_MIDIS = [40, 45, 50, 55, 59, 64];

const parts = listParts();
const selectParts = (instrument) => parts.filter((part) => part.instrument === instrument);
const listEvents = ({ tune }) => tune.voices.flatMap((voice) => voice.measures).flatMap((measure) => measure.events);
const listMidis = ({ pitches }) => pitches.map(({ name }) => Note.midi(name));

/** A short measure must be the pickup, or complete it before a repeat sign or the end, or be a pickup after a repeat. */
function listMisfitMeasureIndexes({ measures }) {
  const lengths = measures.map(({ events }) => events.reduce((sum, event) => sum + event.duration, 0));
  return [...measures.keys()].filter((index) => {
    const { meter, endsRepeat } = measures[index];
    const barLength = meter.count / meter.unit;
    const isPickup = (index === 0 || measures[index - 1].endsRepeat) && lengths[index] === lengths[0];
    const completesPickup = (endsRepeat || index === measures.length - 1) && lengths[index] + lengths[0] === barLength;
    return lengths[index] !== barLength && !isPickup && !completesPickup;
  });
}

function isFirstPositionChord(midis, openStringMidis = OPEN_STRING_MIDIS) {
  if (midis.length === 0) return true;
  const stringIndex = openStringMidis.findIndex((openMidi) => midis[0] >= openMidi && midis[0] <= openMidi + 3);
  return stringIndex >= 0 && isFirstPositionChord(midis.slice(1), openStringMidis.slice(stringIndex + 1));
}

test('has at least 24 pieces besides scales, arpeggios and studies', () => {
  const titles = new Set(parts.map((part) => part.title).filter((title) => !/scale|arpeggio|study/.test(title)));

  assert.ok(titles.size >= 24, `found ${titles.size}`);
});

test('fills every bar of every voice', () => {
  for (const { id, tune } of parts) assert.deepEqual(tune.voices.flatMap(listMisfitMeasureIndexes), [], id);
});

test('writes no key with more than four sharps or flats', () => {
  for (const { id, tune } of parts) assert.ok(Math.abs(tune.voices[0].measures[0].keyFifths) <= 4, id);
});

for (const [instrument, [lowestName, highestName]] of Object.entries(WRITTEN_RANGES)) {
  test(`has at least 8 items for ${instrument}`, () => {
    assert.ok(selectParts(instrument).length >= 8);
  });

  test(`has levels 1 to 4 for ${instrument}`, () => {
    assert.deepEqual(new Set(selectParts(instrument).map((part) => part.level)), new Set([1, 2, 3, 4]));
  });

  test(`keeps ${instrument} between ${lowestName} and ${highestName}`, () => {
    const isOutOfRange = (midi) => midi < Note.midi(lowestName) || midi > Note.midi(highestName);
    for (const part of selectParts(instrument)) {
      assert.deepEqual(listEvents(part).flatMap(listMidis).filter(isOutOfRange), [], part.id);
    }
  });
}

test('writes every piano part for two hands', () => {
  for (const { id, tune } of selectParts('piano')) {
    assert.deepEqual(
      tune.voices.map((voice) => voice.measures[0].clef),
      ['treble', 'bass'],
      id,
    );
  }
});

test('puts a C chord under a guitar melody', () => {
  const [firstEvent] = listEvents(parts.find((part) => part.id === 'ode-to-joy-guitar'));

  assert.deepEqual(listMidis(firstEvent), [48, 55, 60, 64]);
});

test('writes every guitar chord on separate strings within the first three frets', () => {
  for (const part of selectParts('guitar')) {
    const chords = listEvents(part)
      .map(listMidis)
      .filter((midis) => midis.length > 1);
    assert.deepEqual(
      chords.filter((midis) => !isFirstPositionChord(midis)),
      [],
      part.id,
    );
  }
});
