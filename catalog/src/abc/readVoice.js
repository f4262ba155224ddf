import { Note } from 'tonal';

const LETTERS = 'CDEFGAB';
const ALTERATIONS = { dblflat: -2, flat: -1, natural: 0, sharp: 1, dblsharp: 2 };
const SYMBOL_METERS = { common_time: { count: 4, unit: 4 }, cut_time: { count: 2, unit: 2 } };

// Many tunes write a jump as quoted text, such as "^D.C. al Fine", and not as a decoration.
const JUMP_TEXT = /^(fine|d\.[cs]\.(alfine|alcoda)?)$/;

function readDecorations({ decoration = [], chord = [] }) {
  const texts = chord.map(({ name }) => name.replaceAll(' ', '').toLowerCase());
  return [...decoration.map((name) => name.toLowerCase()), ...texts.filter((text) => JUMP_TEXT.test(text))];
}

function readAlteration(accidental) {
  if (!(accidental in ALTERATIONS)) throw new Error(`the accidental "${accidental}" is not supported`);
  return ALTERATIONS[accidental];
}

function readMeter({ type, value }) {
  if (type in SYMBOL_METERS) return SYMBOL_METERS[type];
  const count = value[0].num.split('+').reduce((sum, term) => sum + Number(term), 0);
  return { count, unit: Number(value[0].den) };
}

/** Returns quarter notes per minute for an abcjs tempo, or undefined for one with no number, such as "Allegro". */
export function readQuarterBpm(tempo) {
  if (!tempo?.bpm) return undefined;
  return 4 * tempo.bpm * tempo.duration.reduce((sum, duration) => sum + duration, 0);
}

/** Collects the abcjs elements of one voice into measures whose notes have absolute pitches. */
class VoiceReader {
  measures = [];
  measure = { events: [] };
  keyAlterations = new Map();
  barAlterations = new Map();
  tiedNames = new Map();
  tuplet = null;
  isInsideWord = false;

  constructor(quarterBpm) {
    this.attributes = { quarterBpm };
  }

  readElement(element) {
    if (element.el_type === 'note') this.readNote(element);
    if (element.el_type === 'bar') this.readBarLine(element);
    if (element.el_type === 'key') this.readKey(element);
    if (element.el_type === 'clef') this.attributes.clef = element.type;
    if (element.el_type === 'meter') this.attributes.meter = readMeter(element);
    if (element.el_type === 'tempo') this.attributes.quarterBpm = readQuarterBpm(element) ?? this.attributes.quarterBpm;
  }

  readKey({ accidentals = [] }) {
    this.keyAlterations = new Map(accidentals.map(({ note, acc }) => [note[0].toUpperCase(), readAlteration(acc)]));
    this.attributes.keyFifths = [...this.keyAlterations.values()].reduce((sum, alteration) => sum + alteration, 0);
  }

  readPitchName({ pitch, accidental }) {
    if (accidental) this.barAlterations.set(pitch, readAlteration(accidental));
    else if (this.tiedNames.has(pitch)) return this.tiedNames.get(pitch);
    const step = ((pitch % 7) + 7) % 7;
    const alt = this.barAlterations.get(pitch) ?? this.keyAlterations.get(LETTERS[step]) ?? 0;
    const middleOctave = this.attributes.clef.endsWith('-8') ? 3 : 4;
    return Note.name({ step, alt, oct: middleOctave + Math.floor(pitch / 7) });
  }

  readPitches({ pitches = [], startTie }) {
    const nextTiedNames = new Map();
    const result = pitches.map((pitch) => {
      const name = this.readPitchName(pitch);
      const startsTie = Boolean(startTie ?? pitch.startTie);
      if (startsTie) nextTiedNames.set(pitch.pitch, name);
      return { name, startsTie, endsTie: this.tiedNames.get(pitch.pitch) === name };
    });
    this.tiedNames = nextTiedNames;
    return result;
  }

  readLyric([firstVerse] = []) {
    if (!firstVerse?.syllable) return undefined;
    const lyric = { text: firstVerse.syllable, startsWord: !this.isInsideWord, endsWord: firstVerse.divider !== '-' };
    this.isInsideWord = !lyric.endsWord;
    return lyric;
  }

  readNote(element) {
    if (element.rest?.type === 'spacer') return;
    if (!this.attributes.meter) throw new Error('the tune has no meter; add an M: field');
    if (element.rest?.type.includes('multimeasure')) {
      this.addRestMeasures(element.rest.text);
      return;
    }
    for (const graceNote of element.gracenotes ?? []) {
      this.addEvent({ isGrace: true, duration: 1 / 8, pitches: [{ name: this.readPitchName(graceNote) }] });
    }
    if (element.startTriplet) {
      const actualCount = element.startTriplet;
      this.tuplet = { actualCount, normalCount: Math.round(actualCount * element.tripletMultiplier) };
    }
    const slurOwners = [element, ...(element.pitches ?? [])];
    this.addEvent({
      duration: element.duration,
      pitches: this.readPitches(element),
      isHidden: element.rest?.type === 'invisible',
      tuplet: this.tuplet,
      startsTuplet: Boolean(element.startTriplet),
      endsTuplet: Boolean(element.endTriplet),
      startsBeam: Boolean(element.startBeam && !element.endBeam),
      endsBeam: Boolean(element.endBeam && !element.startBeam),
      startsSlur: slurOwners.some((owner) => owner.startSlur),
      endsSlur: slurOwners.some((owner) => owner.endSlur),
      decorations: readDecorations(element),
      chordName: element.chord?.find((chord) => chord.position === 'default')?.name,
      lyric: this.readLyric(element.lyric),
    });
    if (element.endTriplet) this.tuplet = null;
  }

  addEvent(event) {
    if (this.measure.events.length === 0) Object.assign(this.measure, this.attributes);
    this.measure.events.push(event);
  }

  addRestMeasures(measureCount) {
    const { count, unit } = this.attributes.meter;
    for (let index = 0; index < measureCount; index += 1) {
      this.closeMeasure();
      this.addEvent({ duration: count / unit, pitches: [] });
    }
  }

  closeMeasure() {
    if (this.measure.events.length === 0) return;
    this.measures.push(this.measure);
    this.measure = { events: [] };
    this.barAlterations.clear();
  }

  /** A closing repeat sign with no opening one goes back to the end of the previous repeat. */
  closeRepeat(measure) {
    const isLaterEnding = measure.ending && !measure.ending.startsWith('1');
    const boundaryIndex = this.measures.findLastIndex(({ startsRepeat, endsRepeat }) => startsRepeat || endsRepeat);
    if (!isLaterEnding && this.measures[boundaryIndex]?.endsRepeat) {
      const firstMeasure = this.measures.slice(boundaryIndex + 1).find(({ ending }) => !ending) ?? {};
      firstMeasure.startsRepeat = true;
    }
    measure.endsRepeat = true;
  }

  readBarLine(element) {
    const { type, startEnding, endEnding } = element;
    const decorations = readDecorations(element);
    this.closeMeasure();
    const previousMeasure = this.measures.at(-1) ?? {};
    if (['bar_right_repeat', 'bar_dbl_repeat'].includes(type)) this.closeRepeat(previousMeasure);
    if (['bar_left_repeat', 'bar_dbl_repeat'].includes(type)) this.measure.startsRepeat = true;
    if (['bar_thin_thin', 'bar_thin_thick'].includes(type)) previousMeasure.endsSection = true;
    if (decorations.length > 0) {
      previousMeasure.endDecorations = decorations.filter((name) => name !== 'segno');
      this.measure.startDecorations = decorations.filter((name) => name === 'segno');
    }
    if (endEnding || startEnding) this.attributes.ending = startEnding;
  }
}

/** Returns the measures of one voice, given its abcjs elements in order. */
export function readVoice(elements, quarterBpm) {
  const reader = new VoiceReader(quarterBpm);
  elements.forEach((element) => reader.readElement(element));
  reader.closeMeasure();
  return reader.measures;
}
