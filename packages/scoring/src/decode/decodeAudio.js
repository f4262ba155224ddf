import { readFile } from 'node:fs/promises';
import { ScoringError } from '../scoringError.js';
import { readPcmChunks } from './readPcmChunks.js';
import { createResampler } from './resampler.js';

/** The analysis rate. It covers the piano's highest fundamental, 4186 Hz. */
export const SAMPLE_RATE = 12000;
const MAX_DURATION_SEC = 15 * 60;
const MIN_INPUT_RATE = 8000;
const MAX_INPUT_RATE = 384000;

function mixToMono(channelData) {
  const mono = new Float32Array(channelData[0].length);
  for (const channel of channelData) {
    for (let index = 0; index < mono.length; index++) mono[index] += channel[index] / channelData.length;
  }
  return mono;
}

function concatenateChunks(chunks, sampleCount) {
  const samples = new Float32Array(sampleCount);
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

async function* readAnalysisChunks(bytes) {
  let resampleChunk;
  try {
    for await (const { channelData, sampleRate } of readPcmChunks(bytes)) {
      if (!(sampleRate >= MIN_INPUT_RATE && sampleRate <= MAX_INPUT_RATE)) {
        throw new Error(`sampleRate must be between ${MIN_INPUT_RATE} and ${MAX_INPUT_RATE}, received ${sampleRate}`);
      }
      resampleChunk ??= createResampler(sampleRate, SAMPLE_RATE);
      yield resampleChunk(mixToMono(channelData));
    }
  } catch (cause) {
    throw new ScoringError('invalid-audio', `Audio decoding failed: ${cause.message}`, { cause });
  }
}

/** Returns the file's mono samples at SAMPLE_RATE. Decoding stops as soon as the duration limit is exceeded. */
export async function decodeAudio(audioPath) {
  const chunks = [];
  let sampleCount = 0;
  for await (const chunk of readAnalysisChunks(new Uint8Array(await readFile(audioPath)))) {
    chunks.push(chunk);
    sampleCount += chunk.length;
    if (sampleCount > MAX_DURATION_SEC * SAMPLE_RATE) {
      throw new ScoringError('too-long', `Audio duration exceeds the limit of ${MAX_DURATION_SEC} seconds`);
    }
  }
  if (sampleCount === 0) throw new ScoringError('invalid-audio', 'Audio decoding failed: the file has no samples');
  return concatenateChunks(chunks, sampleCount);
}
