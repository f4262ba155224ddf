import { availableParallelism } from 'node:os';

const IDLE_TIMEOUT_MS = 60_000;

let poolPromise = null;

// One thread always stays alive, so that its modules remain loaded and compiled between requests.
async function createPool() {
  const { Piscina } = await import('piscina');
  return new Piscina({ minThreads: 1, maxThreads: availableParallelism(), idleTimeout: IDLE_TIMEOUT_MS });
}

/**
 * Calls the export `exportName` of the module at `moduleUrl` with `input`, in a worker thread. After `timeoutMs` the
 * thread is terminated and the promise rejects with an error named `AbortError`.
 */
export async function runInWorker({ moduleUrl, exportName, input, timeoutMs }) {
  const signal = AbortSignal.timeout(Math.max(0, timeoutMs));
  poolPromise ??= createPool();
  const pool = await poolPromise;
  return pool.run(input, { filename: moduleUrl.href, name: exportName, signal });
}
