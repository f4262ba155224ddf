import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { inspectAudio } from '../src/index.js';
import { convertAudioFile, writeTemporaryFile, writeWavFile } from './support/audioFiles.js';
import { MELODY, writePerformance } from './support/performances.js';
import { addClicks, addNoise, synthesizeNotes, synthesizeSilence, synthesizeSpeech } from './support/synthesize.js';

const melodyPath = writePerformance(MELODY, 'violin');
const ENCODINGS = {
  'M4A file with its index last': '-f ipod',
  'M4A file with its index first': '-movflags faststart -f ipod',
  'MP3 file': '-f mp3',
  'FLAC file': '-f flac',
  'WebM file': '-f webm',
  'WAV file': '-f wav',
};

test('reports the duration of a recording', async () => {
  const { durationSec } = await inspectAudio({ audioPath: melodyPath });

  assert.equal(durationSec.toFixed(2), '8.75');
});

test('draws 48 waveform levels that follow the loudness', async () => {
  const audioPath = writePerformance([{ midi: 69, startSec: 2, durationSec: 2.5 }], 'violin');

  const { waveform } = await inspectAudio({ audioPath });

  assert.deepEqual([waveform.length, waveform[5], waveform[30]], [48, 0, 100]);
});

test('draws a flat waveform for silence', async () => {
  const { waveform } = await inspectAudio({ audioPath: writeWavFile(synthesizeSilence(1)) });

  assert.deepEqual(waveform, new Array(48).fill(0));
});

const roomNoise = addNoise(synthesizeSilence(3), 0.01);
const SIGNAL_CASES = [
  ['silence', synthesizeSilence(3), false],
  ['room noise', roomNoise, false],
  ['a count-in alone', addClicks(roomNoise, [0.5, 1, 1.5, 2], 2600), false],
  ['clapping', addClicks(roomNoise, [0.5, 1, 1.5, 2], 900), true],
  ['speech', synthesizeSpeech(), true],
  ['one long note', synthesizeNotes([{ midi: 69, startSec: 0, durationSec: 5 }], { instrument: 'violin' }), true],
];

for (const [name, samples, expected] of SIGNAL_CASES) {
  test(`reports hasSignal ${expected} for ${name}`, async () => {
    assert.equal((await inspectAudio({ audioPath: writeWavFile(samples) })).hasSignal, expected);
  });
}

test('rejects an empty file with invalid-audio', async () => {
  await assert.rejects(inspectAudio({ audioPath: writeTemporaryFile('') }), { code: 'invalid-audio' });
});

test('rejects a PDF with invalid-audio', async () => {
  const audioPath = writeTemporaryFile('%PDF-1.7\n'.repeat(100));

  await assert.rejects(inspectAudio({ audioPath }), {
    code: 'invalid-audio',
    message: /not in a supported audio format/,
  });
});

for (const [name, outputOptions] of Object.entries(ENCODINGS)) {
  test(`rejects a truncated ${name} with invalid-audio`, async () => {
    const bytes = readFileSync(convertAudioFile(melodyPath, outputOptions));
    const audioPath = writeTemporaryFile(bytes.subarray(0, bytes.length / 2));

    await assert.rejects(inspectAudio({ audioPath }), { code: 'invalid-audio', message: /truncated|incomplete/ });
  });
}

test('accepts a variable-bit-rate MP3 file that has no frame count', async () => {
  const audioPath = convertAudioFile(melodyPath, '-af adelay=1250 -q:a 2 -write_xing 0 -f mp3');

  assert.equal(Math.round((await inspectAudio({ audioPath })).durationSec), 10);
});

test('accepts a FLAC file that ends in 10 minutes of digital silence', async () => {
  const audioPath = convertAudioFile(melodyPath, '-af aresample=8000,apad -t 610 -f flac');

  const { durationSec } = await inspectAudio({ audioPath });

  assert.ok(Math.abs(durationSec - 610) < 2, `durationSec is ${durationSec}`);
});

test('rejects a file that declares 16 minutes with too-long', async () => {
  const audioPath = convertAudioFile(melodyPath, '-af aresample=8000,apad -t 960 -f flac');

  await assert.rejects(inspectAudio({ audioPath }), { code: 'too-long' });
});

test('rejects 16 minutes without a declared duration with too-long', async () => {
  const audioPath = convertAudioFile(melodyPath, '-af aresample=8000,apad -t 960 -c:a flac -live 1 -f matroska');

  await assert.rejects(inspectAudio({ audioPath }), { code: 'too-long' });
});
