import { Chord, Interval, Note } from 'tonal';
import { addGuitarChords } from './guitarChords.js';

const MELODY_CLEFS = { guitar: 'treble-8', cello: 'bass' };

function listEvents(voices) {
  return voices.flatMap((voice) => voice.measures).flatMap((measure) => measure.events);
}

function transposeVoices(voices, interval) {
  const [fifths] = Interval.get(interval).coord;
  for (const measure of voices.flatMap((voice) => voice.measures)) measure.keyFifths += fifths;
  for (const event of listEvents(voices)) {
    for (const pitch of event.pitches) pitch.name = Note.transpose(pitch.name, interval);
    event.chordName &&= Chord.transpose(event.chordName, interval);
  }
}

/**
 * Derives one instrument's part from a parsed tune, transposed so that its melody starts on the written `firstNote`.
 * Only piano keeps the second staff, only voice the lyrics, and only guitar the chords.
 */
export function arrangePart(tune, { instrument, firstNote }) {
  const voices = structuredClone(tune.voices).filter((voice) => instrument === 'piano' || voice.staffIndex === 0);
  const events = listEvents(voices);
  const [firstPitch] = events.flatMap((event) => event.pitches);
  transposeVoices(voices, Interval.distance(firstPitch.name, firstNote));

  for (const event of events) {
    if (instrument !== 'voice') delete event.lyric;
    if (instrument !== 'guitar') delete event.chordName;
  }
  if (instrument === 'guitar') addGuitarChords(events);
  for (const measure of voices.filter((voice) => voice.staffIndex === 0).flatMap((voice) => voice.measures)) {
    measure.clef = MELODY_CLEFS[instrument] ?? 'treble';
  }
  return { ...tune, voices };
}
