import { isDeepStrictEqual } from 'node:util';
import { create } from 'xmlbuilder2';
import { countDivisions, describeNotes, DIVISIONS_PER_QUARTER } from './musicXmlNotes.js';

const CLEFS = {
  treble: { sign: 'G', line: 2 },
  'treble-8': { sign: 'G', line: 2, 'clef-octave-change': -1 },
  alto: { sign: 'C', line: 3 },
  tenor: { sign: 'C', line: 4 },
  bass: { sign: 'F', line: 4 },
};
const DYNAMICS = ['ppp', 'pp', 'p', 'mp', 'mf', 'f', 'ff', 'fff', 'sfz'];
const JUMPS = {
  segno: { type: { segno: {} }, sound: { '@segno': 'segno' } },
  fine: { type: { words: 'Fine' }, sound: { '@fine': 'yes' } },
  'd.c.': { type: { words: 'D.C.' }, sound: { '@dacapo': 'yes' } },
  'd.c.alfine': { type: { words: 'D.C. al Fine' }, sound: { '@dacapo': 'yes' } },
  'd.s.': { type: { words: 'D.S.' }, sound: { '@dalsegno': 'segno' } },
  'd.s.alfine': { type: { words: 'D.S. al Fine' }, sound: { '@dalsegno': 'segno' } },
};

function describeClef(clef, staffIndex) {
  if (!CLEFS[clef]) throw new Error(`clef must be one of ${Object.keys(CLEFS).join(', ')}, received ${clef}`);
  return { '@number': staffIndex + 1, ...CLEFS[clef] };
}

function hasChanged({ measures }, measureIndex, field) {
  return !isDeepStrictEqual(measures[measureIndex]?.[field], measures[measureIndex - 1]?.[field]);
}

function appendAttributes(parent, { voices, transposeSemitones }, measureIndex) {
  const staves = voices.filter((voice, index) => voice.staffIndex !== voices[index - 1]?.staffIndex);
  const { keyFifths, meter } = voices[0].measures[measureIndex];
  const isFirst = measureIndex === 0;
  const attributes = {};
  if (isFirst) attributes.divisions = DIVISIONS_PER_QUARTER;
  if (hasChanged(voices[0], measureIndex, 'keyFifths')) attributes.key = { fifths: keyFifths };
  if (hasChanged(voices[0], measureIndex, 'meter')) attributes.time = { beats: meter.count, 'beat-type': meter.unit };
  if (isFirst) attributes.staves = staves.length;
  const clefs = staves
    .filter((staff) => hasChanged(staff, measureIndex, 'clef'))
    .map((staff) => describeClef(staff.measures[measureIndex].clef, staff.staffIndex));
  if (clefs.length > 0) attributes.clef = clefs;
  if (isFirst && transposeSemitones) attributes.transpose = { chromatic: -transposeSemitones };
  if (Object.keys(attributes).length > 0) parent.ele({ attributes });
}

function appendDecorations(parent, decorations, staff) {
  for (const name of decorations ?? []) {
    if (name.includes('coda')) throw new Error('a coda is not supported in ABC; supply the score as MusicXML');
    if (DYNAMICS.includes(name)) {
      parent.ele({ direction: { '@placement': 'below', 'direction-type': { dynamics: { [name]: {} } }, staff } });
    }
    if (name in JUMPS) {
      const { type, sound } = JUMPS[name];
      parent.ele({ direction: { '@placement': 'above', 'direction-type': type, staff, sound } });
    }
  }
}

function appendChordName(parent, chordName) {
  parent.ele({ harmony: { root: { 'root-step': chordName[0] }, kind: { '@text': chordName.slice(1), '#': 'major' } } });
}

function assertFitsMeter(divisionCount, { count, unit }, measureIndex) {
  const unitCount = (divisionCount * unit) / (4 * DIVISIONS_PER_QUARTER);
  if (unitCount > count) {
    throw new Error(
      `measure ${measureIndex + 1} of the file lasts ${unitCount}/${unit}, but the meter is ${count}/${unit}`,
    );
  }
}

function appendVoices(parent, voices, measureIndex) {
  let previousDivisions = 0;
  voices.forEach(({ measures, staffIndex }, voiceIndex) => {
    const measure = measures[measureIndex];
    const numbers = { voiceNumber: voiceIndex + 1, staffNumber: staffIndex + 1 };
    if (previousDivisions > 0) parent.ele({ backup: { duration: previousDivisions } });
    appendDecorations(parent, measure.startDecorations, numbers.staffNumber);
    measure.events.forEach((event, eventIndex) => {
      if (event.chordName) appendChordName(parent, event.chordName);
      appendDecorations(parent, event.decorations, numbers.staffNumber);
      parent.ele({ note: describeNotes(measure, eventIndex, numbers) });
    });
    appendDecorations(parent, measure.endDecorations, numbers.staffNumber);
    previousDivisions = measure.events.reduce((sum, event) => sum + countDivisions(event), 0);
    assertFitsMeter(previousDivisions, measure.meter, measureIndex);
  });
}

function appendLeftBarLine(parent, voice, measureIndex) {
  const { ending, startsRepeat } = voice.measures[measureIndex];
  const startsEnding = ending && hasChanged(voice, measureIndex, 'ending');
  if (!startsEnding && !startsRepeat) return;
  const barLine = parent.ele('barline', { location: 'left' });
  if (startsRepeat) barLine.ele('bar-style').txt('heavy-light');
  if (startsEnding) barLine.ele('ending', { number: ending, type: 'start' });
  if (startsRepeat) barLine.ele('repeat', { direction: 'forward' });
}

function appendRightBarLine(parent, voice, measureIndex) {
  const { ending, endsRepeat, endsSection } = voice.measures[measureIndex];
  const isLast = measureIndex === voice.measures.length - 1;
  const barLine = parent.ele('barline', { location: 'right' });
  if (endsRepeat || isLast) barLine.ele('bar-style').txt('light-heavy');
  else if (endsSection) barLine.ele('bar-style').txt('light-light');
  if (ending && hasChanged(voice, measureIndex + 1, 'ending')) {
    barLine.ele('ending', { number: ending, type: endsRepeat ? 'stop' : 'discontinue' });
  }
  if (endsRepeat) barLine.ele('repeat', { direction: 'backward' });
}

/** Serializes a tune from `parseAbc` as a MusicXML document with one part. */
export function writeMusicXml(tune) {
  const score = create({ encoding: 'UTF-8' }).ele('score-partwise', { version: '4.0' });
  score.ele({ 'part-list': { 'score-part': { '@id': 'P1', 'part-name': {} } } });
  const part = score.ele('part', { id: 'P1' });
  const [firstVoice] = tune.voices;
  firstVoice.measures.forEach(({ quarterBpm }, measureIndex) => {
    const measure = part.ele('measure', { number: measureIndex + 1 });
    appendAttributes(measure, tune, measureIndex);
    appendLeftBarLine(measure, firstVoice, measureIndex);
    if (hasChanged(firstVoice, measureIndex, 'quarterBpm')) {
      const metronome = { 'beat-unit': 'quarter', 'per-minute': quarterBpm };
      measure.ele({ direction: { 'direction-type': { metronome }, sound: { '@tempo': quarterBpm } } });
    }
    appendVoices(measure, tune.voices, measureIndex);
    appendRightBarLine(measure, firstVoice, measureIndex);
  });
  return score.end({ prettyPrint: true });
}
