import { Note } from 'tonal';

// Divisible by 3, 5, 7 and 9, so that every tuplet has an integer duration.
export const DIVISIONS_PER_QUARTER = 5040;

const NOTE_TYPES = ['breve', 'whole', 'half', 'quarter', 'eighth', '16th', '32nd', '64th'];
const DOT_FACTORS = [1, 1.5, 1.75];
const ACCIDENTAL_NAMES = { '-2': 'flat-flat', '-1': 'flat', 0: 'natural', 1: 'sharp', 2: 'double-sharp' };
const SHARP_ORDER = 'FCGDAEB';
const ARTICULATIONS = ['staccato', 'accent', 'tenuto'];

/** Returns the time that an event takes, in MusicXML divisions. */
export function countDivisions({ duration, tuplet, isGrace }) {
  if (isGrace) return 0;
  const ratio = tuplet ? tuplet.normalCount / tuplet.actualCount : 1;
  return Math.round(4 * DIVISIONS_PER_QUARTER * duration * ratio);
}

function getKeyAlteration(keyFifths, letter) {
  const index = SHARP_ORDER.indexOf(letter);
  if (index < keyFifths) return 1;
  return SHARP_ORDER.length - index <= -keyFifths ? -1 : 0;
}

/** Returns the pitches of a measure that need a printed accidental. */
function findAccidentalPitches({ events, keyFifths }) {
  const alterations = new Map();
  const accidentalPitches = new Set();
  for (const pitch of events.flatMap((event) => event.pitches).filter(({ endsTie }) => !endsTie)) {
    const { letter, oct, alt } = Note.get(pitch.name);
    if (alt !== (alterations.get(letter + oct) ?? getKeyAlteration(keyFifths, letter))) accidentalPitches.add(pitch);
    alterations.set(letter + oct, alt);
  }
  return accidentalPitches;
}

function describeNoteValue(duration) {
  const typeIndex = 1 - Math.floor(Math.log2(duration));
  const dotCount = DOT_FACTORS.indexOf(duration / 2 ** (1 - typeIndex));
  if (!NOTE_TYPES[typeIndex] || dotCount < 0) {
    throw new Error(`no note value lasts ${4 * duration} quarter notes; write it as tied notes`);
  }
  return { type: NOTE_TYPES[typeIndex], dot: Array(dotCount).fill({}) };
}

function describeSpan(starts, ends) {
  return [ends && { '@type': 'stop' }, starts && { '@type': 'start' }].filter(Boolean);
}

function describeLyric({ text, startsWord, endsWord }) {
  if (startsWord) return { syllabic: endsWord ? 'single' : 'begin', text };
  return { syllabic: endsWord ? 'end' : 'middle', text };
}

function describePitch(name) {
  const { letter, alt, oct } = Note.get(name);
  return { step: letter, alter: alt, octave: oct };
}

function describeBeam(events, eventIndex) {
  if (events[eventIndex].startsBeam) return 'begin';
  if (events[eventIndex].endsBeam) return 'end';
  const lastBoundary = events.slice(0, eventIndex).findLast((event) => event.startsBeam || event.endsBeam);
  return lastBoundary?.startsBeam && !events[eventIndex].isGrace ? 'continue' : undefined;
}

function describeEventNotations({ decorations = [], ...event }) {
  const articulations = decorations.filter((name) => ARTICULATIONS.includes(name));
  return {
    slur: describeSpan(event.startsSlur, event.endsSlur),
    tuplet: describeSpan(event.startsTuplet, event.endsTuplet),
    fermata: decorations.includes('fermata') ? {} : undefined,
    articulations: articulations.map((name) => ({ [name]: {} })),
  };
}

/**
 * Returns the `<note>` elements of one event of a measure, in xmlbuilder2's object notation.
 * MusicXML fixes the order of the keys, and puts what a chord shares on its first note.
 */
export function describeNotes(measure, eventIndex, { voiceNumber, staffNumber }) {
  const event = measure.events[eventIndex];
  const isRest = event.pitches.length === 0;
  const isMeasureRest = isRest && event.duration === measure.meter.count / measure.meter.unit;
  const accidentalPitches = findAccidentalPitches(measure);
  const beam = describeBeam(measure.events, eventIndex);

  return (isRest ? [{}] : event.pitches).map((pitch, pitchIndex) => {
    const isFirst = pitchIndex === 0;
    const ties = describeSpan(pitch.startsTie, pitch.endsTie);
    return {
      '@print-object': event.isHidden ? 'no' : undefined,
      grace: event.isGrace ? { '@slash': 'yes' } : undefined,
      chord: isFirst ? undefined : {},
      rest: isRest ? { '@measure': isMeasureRest ? 'yes' : undefined } : undefined,
      pitch: isRest ? undefined : describePitch(pitch.name),
      duration: event.isGrace ? undefined : countDivisions(event),
      tie: ties,
      voice: voiceNumber,
      ...(!isMeasureRest && describeNoteValue(event.duration)),
      accidental: accidentalPitches.has(pitch) ? ACCIDENTAL_NAMES[Note.get(pitch.name).alt] : undefined,
      'time-modification': event.tuplet && {
        'actual-notes': event.tuplet.actualCount,
        'normal-notes': event.tuplet.normalCount,
      },
      staff: staffNumber,
      beam: isFirst && beam ? { '@number': 1, '#': beam } : undefined,
      notations: { tied: ties, ...(isFirst && describeEventNotations(event)) },
      lyric: isFirst && event.lyric ? describeLyric(event.lyric) : undefined,
    };
  });
}
