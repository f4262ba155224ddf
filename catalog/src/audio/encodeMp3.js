import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// MP3 plays on iOS, Android and every Chromium build. A constant bit rate makes seeking to a bar exact.
const OUTPUT_ARGUMENTS = ['-ar', '22050', '-c:a', 'libmp3lame', '-b:a', '40k', '-compression_level', '2'];

/** Encodes mono `samples` (a Float32Array) with ffmpeg, and returns the bytes of the MP3 file. */
export function encodeMp3(samples, sampleRate) {
  const inputArguments = ['-f', 'f32le', '-ar', String(sampleRate), '-ac', '1', '-i', 'pipe:0'];
  // ffmpeg records the encoder's delay only in a seekable output; without it every note would sound 50 ms late.
  const directory = mkdtempSync(path.join(tmpdir(), 'etudio-mp3-'));
  const outputPath = path.join(directory, 'reference.mp3');
  try {
    execFileSync('ffmpeg', ['-v', 'error', ...inputArguments, ...OUTPUT_ARGUMENTS, outputPath], { input: samples });
    return readFileSync(outputPath);
  } catch (error) {
    if (error.code === 'ENOENT')
      throw new Error('synthesizing reference audio needs ffmpeg on the PATH', { cause: error });
    throw error;
  } finally {
    rmSync(directory, { recursive: true });
  }
}
