import { readFile } from 'node:fs/promises';
import { SoundBankLoader } from 'spessasynth_core';
import { encodeMp3 } from './encodeMp3.js';
import { SAMPLE_RATE, synthesizeNotes } from './synthesizeNotes.js';

const soundFonts = new Map();

async function loadSoundFont(soundFontPath) {
  return SoundBankLoader.fromArrayBuffer(new Uint8Array(await readFile(soundFontPath)).buffer);
}

/** Returns an MP3 of a notation's notes, played by a General MIDI `program` of the SoundFont. */
export async function createReferenceAudio(notation, { soundFontPath, program }) {
  if (!soundFontPath) throw new Error('synthesizing reference audio needs SOUNDFONT_PATH, a General MIDI SoundFont');
  if (!soundFonts.has(soundFontPath)) soundFonts.set(soundFontPath, loadSoundFont(soundFontPath));
  const samples = await synthesizeNotes(notation, { soundFont: await soundFonts.get(soundFontPath), program });
  return encodeMp3(samples, SAMPLE_RATE);
}
