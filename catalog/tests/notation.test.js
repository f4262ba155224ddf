import assert from 'node:assert/strict';
import test from 'node:test';
import { createNotation } from '../src/engraving/createNotation.js';
import { convertAbcToMusicXml, renderScore } from '../src/renderScore.js';
import { createAbc, engraveAbc, engraveBody, listValues } from './scoreFixtures.js';

test('merges tied notes into one note with two glyphs', () => {
  assert.deepEqual(engraveBody('z2 ^F2- | F4 |').notes, [
    { midi: 66, writtenMidi: 66, writtenName: 'F♯', startSec: 2, durationSec: 6, bar: 1, glyphIds: [0, 1] },
  ]);
});

test('merges a unison of two voices into one note', () => {
  assert.deepEqual(listValues(engraveBody('V:1\nC4 |\nV:2 clef=bass\nC2 z2 |').notes, 'durationSec'), [4]);
});

test('numbers a pickup as bar 0', () => {
  assert.deepEqual(engraveBody('G | c4 |').timeline, [
    { bar: 0, startSec: 0, endSec: 1 },
    { bar: 1, startSec: 1, endSec: 5 },
  ]);
});

test('unrolls a repeat with two endings onto the same glyphs', () => {
  assert.deepEqual(listValues(engraveBody('C4 |1 D4 :|2 E4 |]').notes, 'glyphIds'), [[0], [1], [0], [2]]);
});

test('gives one number to a bar that a repeat sign splits', () => {
  assert.deepEqual(listValues(engraveBody('G | c4 | c3 :| G | d4 |]').timeline, 'bar'), [0, 1, 2, 0, 1, 2, 3]);
});

test('counts 6/8 in dotted quarters', () => {
  const { bpm, beatsPerBar } = engraveBody('C3 |', { meter: '6/8', tempo: 'Q:3/8=50' });

  assert.deepEqual({ bpm, beatsPerBar }, { bpm: 50, beatsPerBar: 2 });
});

test('reports a flat key as negative fifths', () => {
  assert.equal(engraveBody('B4 |', { key: 'Bb' }).keyFifths, -2);
});

test("sounds a part at the instrument's transposition and keeps its written pitch", () => {
  const [{ midi, writtenMidi, writtenName }] = engraveAbc(createAbc('C4 |'), { defaultTransposeSemitones: 2 }).notes;

  assert.deepEqual({ midi, writtenMidi, writtenName }, { midi: 58, writtenMidi: 60, writtenName: 'C' });
});

test("prefers a score's own transposition to the instrument's", () => {
  const abc = createAbc('C4 |', { key: 'C transpose=-3' });

  assert.equal(engraveAbc(abc, { defaultTransposeSemitones: 2 }).notes[0].midi, 57);
});

test("times the notes by a bpm that replaces the score's", () => {
  assert.deepEqual(listValues(engraveAbc(createAbc('C2 D2 |'), { bpm: 120 }).notes, 'startSec'), [0, 1]);
});

test('breaks lines after four bars', () => {
  const { systems } = engraveBody('C D E F | '.repeat(8));

  assert.deepEqual(
    systems.map(({ bars }) => listValues(bars, 'bar').join()),
    ['1,2,3,4', '5,6,7,8'],
  );
});

test('breaks lines after two bars of eighth notes', () => {
  const { systems } = engraveBody('C/D/E/F/ G/F/E/D/ | '.repeat(4));

  assert.deepEqual(
    systems.map(({ bars }) => listValues(bars, 'bar').join()),
    ['1,2', '3,4'],
  );
});

test('keeps lyrics and chord names as text', () => {
  const [{ labels }] = engraveBody('"F#m"C2 D2 |\nw:<la> la').systems;

  assert.deepEqual(listValues(labels, 'text'), ['<la>', 'la', 'F♯m']);
});

test('refuses a score with no tempo', () => {
  assert.throws(() => engraveBody('C4 |', { tempo: '' }), /no tempo/);
});

test('refuses truncated MusicXML', () => {
  const musicXml = convertAbcToMusicXml(createAbc('C4 | D4 | E4 |'));

  assert.throws(() => createNotation(musicXml.slice(0, -400)), /not a complete MusicXML score/);
});

test('refuses a damaged .mxl archive', () => {
  assert.throws(() => createNotation(Buffer.from('not an archive')), /not a complete MusicXML score/);
});

test('refuses a violin score that includes an accompaniment', async () => {
  const musicXml = convertAbcToMusicXml(createAbc('V:1\nc4 |\nV:2 clef=bass\nC,4 |'));

  await assert.rejects(renderScore(musicXml, { instrument: 'violin' }), /only the student's part, found 2 staves/);
});
