import path from 'node:path';
import { z } from 'zod';
import { inspectMediaBytes } from '../../src/media/inspectMediaBytes.js';
import { decodeText, parseJsonFile, withFileName } from './catalogFiles.js';
import { parseWithSchema } from './manifest.js';

const builtNotationSchema = z.looseObject({
  version: z.literal(1),
  kind: z.literal('engraving'),
  waveform: z.array(z.int()),
});

async function inspectFile(file, kind) {
  return { bytes: file.bytes, ...(await withFileName(file, () => inspectMediaBytes(file.bytes, kind))) };
}

async function renderScoreFile(file, options) {
  // Loaded on demand: the engraver takes a second to start, and the built catalog does not need it.
  const { convertAbcToMusicXml, renderScore } = await import('@etudio/catalog/render');
  const extension = path.extname(file.name).toLowerCase();
  if (extension === '.abc') return renderScore(convertAbcToMusicXml(decodeText(file)), options);
  if (extension === '.musicxml' || extension === '.xml') return renderScore(decodeText(file), options);
  if (extension === '.mxl') return renderScore(file.bytes, options);
  throw new Error('a score must be a .musicxml, .xml, .mxl or .abc file');
}

/**
 * Checks or renders the files of a manifest entry. Returns its `audio` and `pdf`, each `{ bytes, extension }`, and
 * its engraved `notation`, which an entry of only a PDF and audio lacks.
 */
export async function prepareEntry(entry, files, { publisher, soundFontPath }) {
  if (files.notation) {
    return {
      notation: await withFileName(files.notation, (file) => parseWithSchema(builtNotationSchema, parseJsonFile(file))),
      audio: { bytes: files.audio.bytes, extension: 'mp3' },
      pdf: { bytes: files.pdf.bytes, extension: 'pdf' },
    };
  }
  const suppliedPdf = files.pdf && (await inspectFile(files.pdf, 'pdf'));
  if (files.audio) return { audio: await inspectFile(files.audio, 'audio'), pdf: suppliedPdf };

  const options = { ...entry, publisher, soundFontPath };
  const { notation, audio, pdf } = await withFileName(files.score, (file) => renderScoreFile(file, options));
  return { notation, audio: { bytes: audio, extension: 'mp3' }, pdf: suppliedPdf ?? { bytes: pdf, extension: 'pdf' } };
}
