import { runInWorker } from '../core/runInWorker.js';
import { PDF_FORMAT } from './mediaFormats.js';
import { createFileRefusal } from './mediaRefusals.js';

const WORKER_URL = new URL('./pdfWorker.js', import.meta.url);
const PARSE_TIMEOUT_MS = 60_000;
/** PDF readers accept other bytes before the header, up to this offset. */
const MAX_HEADER_OFFSET = 1024;

/** Returns PDF_FORMAT when `bytes` are a complete PDF that opens without a password, or throws the refusal. */
export async function inspectPdfFormat(bytes) {
  if (!bytes.subarray(0, MAX_HEADER_OFFSET).includes('%PDF-')) {
    throw createFileRefusal('pdf-unsupported', 'the file has no PDF header');
  }
  // pdf.js opens the pages that a truncated file still has without reporting an error.
  if (bytes.lastIndexOf('%%EOF') <= bytes.lastIndexOf('endobj')) {
    throw createFileRefusal('file-damaged', 'the PDF has no end-of-file marker after its last object');
  }

  const task = { moduleUrl: WORKER_URL, exportName: 'findPdfError', input: bytes, timeoutMs: PARSE_TIMEOUT_MS };
  const pdfError = await runInWorker(task);
  if (!pdfError) return PDF_FORMAT;
  const reason = pdfError.name === 'PasswordException' ? 'pdf-protected' : 'file-damaged';
  throw createFileRefusal(reason, `PDF parsing failed: ${pdfError.message}`);
}
