// Runs in a worker thread; see runEngine.js.
import { readFile } from 'node:fs/promises';
import { analyzeReference, inspectAudio, scoreAttempt, ScoringError } from '@etudio/scoring';

async function scoreAgainstReferenceFile({ referencePath, ...options }) {
  const reference = JSON.parse(await readFile(referencePath, 'utf8'));
  return scoreAttempt({ ...options, reference });
}

const OPERATIONS = { analyzeReference, inspectAudio, scoreAttempt: scoreAgainstReferenceFile };

/** Returns `{ result }` or `{ failure }`, because an error loses its `code` when it is thrown across threads. */
export async function runOperation({ operation, options }) {
  try {
    return { result: await OPERATIONS[operation](options) };
  } catch (error) {
    if (!(error instanceof ScoringError)) throw error;
    return { failure: { code: error.code, message: error.message } };
  }
}
