import { runInWorker } from '../core/runInWorker.js';

const WORKER_URL = new URL('./engineWorker.js', import.meta.url);
const DEFAULT_TIMEOUT_MS = 240_000;

/** An expected failure. `code` is `no-signal`, `no-match`, `invalid-audio`, `too-long` or `timeout`. */
export class EngineError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'EngineError';
    this.code = code;
  }
}

/**
 * Runs a function of @etudio/scoring in a worker thread that is terminated after `timeoutMs`.
 * @param {'analyzeReference' | 'inspectAudio' | 'scoreAttempt'} operation
 * @param {object} options The function's argument. `scoreAttempt` takes `referencePath` in place of `reference`.
 */
export async function runEngine(operation, options, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  const task = { moduleUrl: WORKER_URL, exportName: 'runOperation', input: { operation, options }, timeoutMs };
  const { result, failure } = await runInWorker(task).catch((error) => {
    throw error.name === 'AbortError' ? new EngineError('timeout', `${operation} exceeded ${timeoutMs} ms`) : error;
  });
  if (failure) throw new EngineError(failure.code, failure.message);
  return result;
}
