import { MAX_UPLOAD_BYTES } from '@etudio/domain';
import { inspectAudioFormat } from './inspectAudioFormat.js';
import { inspectPdfFormat } from './inspectPdfFormat.js';
import { AUDIO_FORMATS } from './mediaFormats.js';
import { createFileRefusal } from './mediaRefusals.js';

export function checkMediaSize(sizeBytes, kind) {
  const message = `sizeBytes must be between 1 and ${MAX_UPLOAD_BYTES[kind]} for ${kind}, received ${sizeBytes}`;
  if (sizeBytes === 0) throw createFileRefusal('file-empty', message);
  if (sizeBytes > MAX_UPLOAD_BYTES[kind]) throw createFileRefusal('file-too-large', message);
}

/** Returns `{ extension, contentType }` of a file of `kind` (`audio` or `pdf`), judged by its content alone. */
export async function inspectMediaBytes(bytes, kind, extraAudioFormats = []) {
  checkMediaSize(bytes.length, kind);
  const { extension, contentType } =
    kind === 'pdf'
      ? await inspectPdfFormat(bytes)
      : await inspectAudioFormat(bytes, [...AUDIO_FORMATS, ...extraAudioFormats]);
  return { extension, contentType };
}
