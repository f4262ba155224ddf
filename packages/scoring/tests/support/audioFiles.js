import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import wavefile from 'wavefile';
import { SYNTHESIS_RATE } from './synthesize.js';

const directory = mkdtempSync(join(tmpdir(), 'etudio-scoring-'));
process.on('exit', () => rmSync(directory, { recursive: true }));

/** Returns the path of a new temporary file. Like stored media, it has no extension. */
export function writeTemporaryFile(bytes) {
  const path = join(directory, randomUUID());
  writeFileSync(path, bytes);
  return path;
}

export function writeWavFile(samples) {
  const file = new wavefile.WaveFile();
  file.fromScratch(
    1,
    SYNTHESIS_RATE,
    '16',
    new Int16Array(samples.map((sample) => 32767 * Math.max(-1, Math.min(1, sample)))),
  );
  return writeTemporaryFile(file.toBuffer());
}

/** Returns the path of a copy converted by ffmpeg. `outputOptions` must name the format with -f. */
export function convertAudioFile(inputPath, outputOptions) {
  const outputPath = join(directory, randomUUID());
  execFileSync('ffmpeg', ['-v', 'error', '-i', inputPath, ...outputOptions.split(' '), outputPath]);
  return outputPath;
}
