import assert from 'node:assert/strict';
import test from 'node:test';
import { createAbc, engraveAbc, engraveBody, listValues } from './scoreFixtures.js';

const listMidis = (body, header) => listValues(engraveBody(body, header).notes, 'midi');
const listBars = (body) => listValues(engraveBody(body).timeline, 'bar');

test('applies the key signature', () => {
  assert.deepEqual(listMidis('D E F c |', { key: 'D' }), [62, 64, 66, 73]);
});

test('applies a change of key', () => {
  assert.deepEqual(listMidis('B4 | [K:F] B4 |'), [71, 70]);
});

test('carries an accidental to the end of its bar only', () => {
  assert.deepEqual(listMidis('^F G F2 | F4 |'), [66, 67, 66, 65]);
});

test('applies a length after a chord to all of its notes', () => {
  assert.deepEqual(listValues(engraveBody('[DFA]3 z |').notes, 'durationSec'), [3, 3, 3]);
});

test('plays a triplet in the time of two notes', () => {
  assert.deepEqual(listValues(engraveBody('(3CDE F2 |').notes, 'startSec'), [0, 0.667, 1.333, 2]);
});

test('plays two voices at the same time', () => {
  assert.deepEqual(listValues(engraveBody('V:1\nc2 d2 |\nV:2 clef=bass\nC,4 |').notes, 'startSec'), [0, 0, 2]);
});

test('counts every bar of a multi-bar rest', () => {
  assert.deepEqual(listValues(engraveBody('C4 | Z2 | D4 |').notes, 'bar'), [1, 4]);
});

test('sounds an octave lower under an octave clef', () => {
  assert.deepEqual(listMidis('C4 |', { key: 'C clef=treble-8' }), [48]);
});

test('starts a repeat with no opening sign after the previous repeat', () => {
  assert.deepEqual(listBars('C4 :| D4 :|'), [1, 1, 2, 2]);
});

test('follows a da capo that is written as text', () => {
  assert.deepEqual(listBars('C4 | "^Fine"D4 || "^D.C. al Fine"E4 |]'), [1, 2, 3, 1, 2]);
});

test('follows a dal segno', () => {
  assert.deepEqual(listBars('C4 | !segno!D4 | E4 !fine!|| !D.S.alfine!F4 |]'), [1, 2, 3, 4, 2, 3]);
});

test('reads Windows line endings', () => {
  const abc = createAbc('C4 |\nD4 |').replaceAll('\n', '\r\n');

  assert.deepEqual(listValues(engraveAbc(abc).notes, 'midi'), [60, 62]);
});

test('separates lyrics at a no-break space', () => {
  assert.deepEqual(listValues(engraveBody('C2 D2 |\nw:do\u00A0re').systems[0].labels, 'text'), ['do', 're']);
});

for (const [description, body, expectedMessage] of [
  ['an unknown character, with its line', 'C # D |', /Line:7:3: Unknown character/],
  ['a bar that is too long', 'C4 | C D E F G |', /measure 2 of the file lasts 5\/4/],
  ['bars after an empty line', 'C4 |\n\nD4 |', /remove the empty line/],
  ['voices of different lengths', 'V:1\nC4 | D4 |\nV:2\nE4 |', /same number of bars, found 2, 1/],
  ['a second tune', 'C4 |\n\nX:2\nK:C\nD4 |', /one tune, found 2/],
  ['a first ending with no second', 'C4 |1 D4 :| E4 |]', /no second ending/],
  ['a coda', 'C4 | !coda!D4 |', /coda is not supported/],
  ['a tune of only rests', 'z4 |', /no notes/],
]) {
  test(`refuses ${description}`, () => {
    assert.throws(() => engraveBody(body), expectedMessage);
  });
}
