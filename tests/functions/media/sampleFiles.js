import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { createTemporaryDirectory } from '@etudio/dev/fixtures/temporaryDirectory.js';
import PDFDocument from 'pdfkit';

/** Returns five seconds of a tone, encoded by ffmpeg with `options` into the container of `extension`. */
export function encodeTone(extension, options = '') {
  const filePath = path.join(createTemporaryDirectory(), `tone.${extension}`);
  const ffmpegArguments = `-v error -f lavfi -i sine=440:duration=5 ${options}`.trim().split(' ');
  execFileSync('ffmpeg', [...ffmpegArguments, filePath]);
  return readFileSync(filePath);
}

export function createPdf(options) {
  const pdf = new PDFDocument(options);
  pdf.text('Recital piece').addPage().text('Page 2').end();
  return buffer(pdf);
}

export function truncateToHalf(bytes) {
  return bytes.subarray(0, Math.floor(bytes.length / 2));
}
