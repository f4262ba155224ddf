/* global PDFJS_WORKER_SOURCE, PDFJS_FILES -- Defined by scripts/buildPdfViewer.mjs. */
import { toByteArray } from 'base64-js';
import { getDocument, GlobalWorkerOptions, PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { reportFailure, requestFromApp } from './appBridge';

/** Encoding a message blocks the app's JavaScript thread, so a large range is read in parts. */
const MAX_READ_BYTES = 256 * 1024;
/** pdf.js reads one chunk per page when it opens a file, which at its default of 64 KB can be all of a scan. */
const RANGE_CHUNK_BYTES = 8 * 1024;

class AppRangeTransport extends PDFDataRangeTransport {
  async requestDataRange(begin, end) {
    const bytes = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += MAX_READ_BYTES) {
      const base64 = await requestFromApp('readBytes', { offset, length: Math.min(MAX_READ_BYTES, end - offset) });
      bytes.set(toByteArray(base64), offset - begin);
    }
    this.onDataRange(begin, bytes);
  }
}

/** Gives pdf.js its standard fonts and image decoders from the page itself, in place of a download. */
class EmbeddedFileFactory {
  async fetch({ filename }) {
    return toByteArray(PDFJS_FILES[filename]);
  }
}

/** Opens the app's PDF file. Only the parts that the rendered pages need are read. */
export async function openPdf() {
  const worker = new Worker(URL.createObjectURL(new Blob([PDFJS_WORKER_SOURCE], { type: 'text/javascript' })));
  worker.addEventListener('error', reportFailure);
  GlobalWorkerOptions.workerPort = worker;
  return getDocument({
    range: new AppRangeTransport(await requestFromApp('getSize'), null),
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    useSystemFonts: false,
    StandardFontDataFactory: EmbeddedFileFactory,
    WasmFactory: EmbeddedFileFactory,
  }).promise;
}
