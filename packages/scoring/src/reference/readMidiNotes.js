import { readFile } from 'node:fs/promises';
import toneMidi from '@tonejs/midi';

/** Returns the pitched notes of a Standard MIDI File as `{ midi, startSec, durationSec, bar }` in time order. */
export async function readMidiNotes(midiPath) {
  const { tracks } = new toneMidi.Midi(await readFile(midiPath));
  return tracks
    .filter((track) => !track.instrument.percussion)
    .flatMap((track) => track.notes)
    .map(({ midi, time, duration, bars }) => ({
      midi,
      startSec: time,
      durationSec: duration,
      bar: Math.floor(bars) + 1,
    }))
    .sort((a, b) => a.startSec - b.startSec);
}
