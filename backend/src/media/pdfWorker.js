// Runs in a worker thread: pdf.js replaces built-in functions when it loads, and a damaged file can be slow to parse.
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Opens a PDF with the library that shows it on the phone. Returns the error's `{ name, message }`, or null. */
export async function findPdfError(bytes) {
  const loadingTask = getDocument({ data: bytes, isEvalSupported: false, verbosity: VerbosityLevel.ERRORS });
  try {
    const pdf = await loadingTask.promise;
    await pdf.getPage(pdf.numPages);
    return null;
  } catch ({ name, message }) {
    return { name, message };
  } finally {
    await loadingTask.destroy();
  }
}
