import { readFile } from 'node:fs/promises';
import { ScoringError } from '../scoringError.js';
import { readDeclaredDuration, readPcmChunks } from './readPcmChunks.js';
import { createResampler } from './resampler.js';

/** The analysis rate. It covers the piano's highest fundamental, 4186 Hz. */
export const SAMPLE_RATE = 12000;
const MAX_DURATION_SEC = 15 * 60;
/** Encoder delay and padding make a complete file slightly shorter than its header declares. */
const TRUNCATION_TOLERANCE_SEC = 0.5;
/** In digital silence, the FLAC stream decoder can lose one frame of the several hundred in a chunk. */
const MIN_DECODED_SHARE = 0.99;
const MIN_INPUT_RATE = 8000;
const MAX_INPUT_RATE = 384000;

function mixToMono(channelData) {
  if (channelData.length === 1) return channelData[0];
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

function assertWithinLimit(durationSec) {
  if (durationSec > MAX_DURATION_SEC) {
    throw new ScoringError('too-long', `Audio duration exceeds the limit of ${MAX_DURATION_SEC} seconds`);
  }
}

function createInputResampler(sampleRate) {
  if (!(sampleRate >= MIN_INPUT_RATE && sampleRate <= MAX_INPUT_RATE)) {
    throw new Error(`sampleRate must be between ${MIN_INPUT_RATE} and ${MAX_INPUT_RATE}, received ${sampleRate}`);
  }
  return createResampler(sampleRate, SAMPLE_RATE);
}

async function decodeBytes(bytes) {
  const declaredSec = (await readDeclaredDuration(bytes)) ?? 0;
  assertWithinLimit(declaredSec);

  const chunks = [];
  let sampleCount = 0;
  let resampleChunk;
  for await (const { channelData, sampleRate } of readPcmChunks(bytes)) {
    assertWithinLimit(sampleCount / SAMPLE_RATE + channelData[0].length / sampleRate);
    resampleChunk ??= createInputResampler(sampleRate);
    chunks.push(resampleChunk(mixToMono(channelData)));
    sampleCount += chunks.at(-1).length;
  }

  const decodedSec = sampleCount / SAMPLE_RATE;
  if (decodedSec < MIN_DECODED_SHARE * declaredSec - TRUNCATION_TOLERANCE_SEC) {
    throw new Error(`the file is truncated at ${decodedSec.toFixed(1)} of ${declaredSec.toFixed(1)} seconds`);
  }
  if (sampleCount === 0) throw new Error('the file has no samples');
  return concatenateChunks(chunks, sampleCount);
}

/** Returns the file's mono samples at SAMPLE_RATE. Decoding stops as soon as the duration limit is exceeded. */
export async function decodeAudio(audioPath) {
  const bytes = new Uint8Array(await readFile(audioPath));
  try {
    return await decodeBytes(bytes);
  } catch (cause) {
    if (cause instanceof ScoringError) throw cause;
    throw new ScoringError('invalid-audio', `Audio decoding failed: ${cause.message}`, { cause });
  }
}
