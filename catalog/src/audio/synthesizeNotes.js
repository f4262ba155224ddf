import { SpessaSynthProcessor } from 'spessasynth_core';

export const SAMPLE_RATE = 44100;

const BLOCK_SIZE = 128;
const CHANNEL = 0;
const RELEASE_SEC = 0.7;
// A short silence before the next note makes a repeated note audible on a bowed or blown instrument.
const MAX_GAP_SEC = 0.06;
const MAX_GAP_FRACTION = 0.15;
const MELODY_VELOCITY = 92;
const ACCOMPANIMENT_VELOCITY = 78;
const PEAK_AMPLITUDE = 0.8;

function chooseVelocity(note, notes) {
  const isUnderAnotherNote = notes.some(
    ({ midi, startSec, durationSec }) =>
      midi > note.midi && startSec <= note.startSec && note.startSec < startSec + durationSec - MAX_GAP_SEC,
  );
  return isUnderAnotherNote ? ACCOMPANIMENT_VELOCITY : MELODY_VELOCITY;
}

function listMidiEvents(notes) {
  const events = notes.flatMap((note) => {
    const gapSec = Math.min(MAX_GAP_SEC, MAX_GAP_FRACTION * note.durationSec);
    return [
      { timeSec: note.startSec, midi: note.midi, velocity: chooseVelocity(note, notes) },
      { timeSec: note.startSec + note.durationSec - gapSec, midi: note.midi, velocity: 0 },
    ];
  });
  return events.sort((first, second) => first.timeSec - second.timeSec);
}

/** Plays a notation's notes with a General MIDI `program`, and returns mono samples at `SAMPLE_RATE`. */
export async function synthesizeNotes({ notes, durationSec }, { soundFont, program }) {
  const synthesizer = new SpessaSynthProcessor(SAMPLE_RATE, { effectsEnabled: false, eventsEnabled: false });
  synthesizer.soundBankManager.addSoundBank(soundFont, 'main');
  await synthesizer.ready;
  synthesizer.programChange(CHANNEL, program);

  const sampleCount = BLOCK_SIZE * Math.ceil(((durationSec + RELEASE_SEC) * SAMPLE_RATE) / BLOCK_SIZE);
  const [left, right] = [new Float32Array(sampleCount), new Float32Array(sampleCount)];
  const events = listMidiEvents(notes);
  for (let offset = 0; offset < sampleCount; offset += BLOCK_SIZE) {
    while (events.length > 0 && events[0].timeSec * SAMPLE_RATE < offset + BLOCK_SIZE) {
      const { midi, velocity } = events.shift();
      if (velocity > 0) synthesizer.noteOn(CHANNEL, midi, velocity);
      else synthesizer.noteOff(CHANNEL, midi);
    }
    synthesizer.process(left, right, offset, BLOCK_SIZE);
  }

  const samples = left.map((sample, index) => sample + right[index]);
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * PEAK_AMPLITUDE) / peak);
}
