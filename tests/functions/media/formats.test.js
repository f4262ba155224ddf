import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { uploadMedia } from '@etudio/dev/fixtures/media.js';
import { createTeacher } from '@etudio/dev/fixtures/people.js';
import { createMediaAdapters } from '@etudio/dev/standIns/media/adapters.js';
import { assertRefused, createTestContext } from '../../support/testContext.js';
import { createTestMediaAdapters } from '../../support/testMedia.js';
import { createPdf, encodeTone, truncateToHalf } from './sampleFiles.js';

const TEXT_FILE = Buffer.from('Scales on Monday, arpeggios on Tuesday.\n'.repeat(100));
const COVER_ART =
  '-f lavfi -i color=size=600x600:rate=1:duration=1 -map 0 -map 1 -c:v mjpeg -disposition:v attached_pic';

const context = createTestContext(createTestMediaAdapters());
const teacher = await createTeacher(context);

// The server is told neither the file's name nor its MIME type, so neither can affect the result.
async function uploadAndGetExtension(kind, bytes, serverContext = context) {
  const mediaId = await uploadMedia(serverContext, teacher, { bytes, kind, parentId: 'content-1' });
  const { url } = await callAs(context, teacher, 'getMediaUrl', { mediaId });
  return path.extname(new URL(url).pathname);
}

const ACCEPTED_AUDIO = [
  ['an M4A voice memo, with its index at the end', () => encodeTone('m4a', '-ar 48000 -b:a 64k'), '.m4a'],
  ['an M4A with cover art', () => encodeTone('m4a', COVER_ART), '.m4a'],
  ["AAC in an Android recorder's 3GP container", () => encodeTone('3gp', '-c:a aac'), '.m4a'],
  ['a raw AAC stream', () => encodeTone('aac'), '.aac'],
  ['an MP3 with cover art', () => encodeTone('mp3', COVER_ART), '.mp3'],
  ['a variable-rate MP3 without a Xing header', () => encodeTone('mp3', '-af adelay=1s -q:a 0 -write_xing 0'), '.mp3'],
  ['a 24-bit WAV', () => encodeTone('wav', '-c:a pcm_s24le -ar 96000 -ac 2'), '.wav'],
  ['a WAV that was written as a stream', () => encodeTone('wav', '-seekable 0'), '.wav'],
  ['FLAC', () => encodeTone('flac'), '.flac'],
];

for (const [description, createBytes, expectedExtension] of ACCEPTED_AUDIO) {
  test(`accepts ${description}`, async () => {
    assert.equal(await uploadAndGetExtension('audio', createBytes()), expectedExtension);
  });
}

const REFUSED_AUDIO = [
  ['an empty file', () => Buffer.alloc(0), 'file-empty'],
  ['a renamed text file', () => TEXT_FILE, 'audio-unsupported'],
  ['a PDF', createPdf, 'audio-unsupported'],
  ['Ogg Vorbis', () => encodeTone('ogg'), 'audio-unsupported'],
  ['WebM', () => encodeTone('webm'), 'audio-unsupported'],
  ['WMA', () => encodeTone('wma'), 'audio-unsupported'],
  ['AIFF', () => encodeTone('aiff'), 'audio-unsupported'],
  ['Apple Lossless', () => encodeTone('m4a', '-c:a alac'), 'audio-unsupported'],
  ['an ADPCM WAV', () => encodeTone('wav', '-c:a adpcm_ms'), 'audio-unsupported'],
  ['an M4A that lost its index', () => truncateToHalf(encodeTone('m4a')), 'file-damaged'],
  ['a truncated M4A with its index', () => truncateToHalf(encodeTone('m4a', '-movflags +faststart')), 'file-damaged'],
  ['a truncated MP3', () => truncateToHalf(encodeTone('mp3')), 'file-damaged'],
  ['a truncated WAV', () => truncateToHalf(encodeTone('wav')), 'file-damaged'],
  ['a truncated FLAC', () => truncateToHalf(encodeTone('flac')), 'file-damaged'],
];

for (const [description, createBytes, expectedReason] of REFUSED_AUDIO) {
  test(`refuses ${description} as audio with ${expectedReason}`, async () => {
    await assertRefused(uploadAndGetExtension('audio', await createBytes()), expectedReason);
  });
}

test('accepts a PDF', async () => {
  assert.equal(await uploadAndGetExtension('pdf', await createPdf()), '.pdf');
});

test('accepts a PDF that restricts editing but opens without a password', async () => {
  assert.equal(await uploadAndGetExtension('pdf', await createPdf({ ownerPassword: 'publisher' })), '.pdf');
});

const REFUSED_PDFS = [
  ['an empty file', () => Buffer.alloc(0), 'file-empty'],
  ['a renamed text file', () => TEXT_FILE, 'pdf-unsupported'],
  ['a truncated file', async () => truncateToHalf(await createPdf()), 'file-damaged'],
  ['a file with no pages', () => Buffer.from('%PDF-1.7\n%%EOF\n'), 'file-damaged'],
  ['a password-protected file', () => createPdf({ userPassword: 'secret', pdfVersion: '1.7' }), 'pdf-protected'],
];

for (const [description, createBytes, expectedReason] of REFUSED_PDFS) {
  test(`refuses ${description} as a PDF with ${expectedReason}`, async () => {
    await assertRefused(uploadAndGetExtension('pdf', await createBytes()), expectedReason);
  });
}

const previewContext = { ...context, extraRecordingFormats: createMediaAdapters().extraRecordingFormats };

test("accepts WebM in the browser preview's context", async () => {
  assert.equal(await uploadAndGetExtension('audio', encodeTone('webm', '-live 1'), previewContext), '.webm');
});

test("refuses Ogg Opus in the browser preview's context", async () => {
  await assertRefused(uploadAndGetExtension('audio', encodeTone('opus'), previewContext), 'audio-unsupported');
});
