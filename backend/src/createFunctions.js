import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { createRefusal } from './core/errors.js';
import { runCallable } from './core/runCallable.js';
import { CALLABLES, FUNCTION_FACTORIES, JOBS } from './features.js';

// One function serves every callable. Most operations are rare, so a function each would nearly always start cold.
function createApiFunction(getContext) {
  return onCall({ memory: '1GiB', concurrency: 20, timeoutSeconds: 300 }, ({ auth, data, rawRequest }) => {
    if (!Object.hasOwn(CALLABLES, data?.operation)) {
      throw createRefusal('invalid-argument', 'invalid-input', `unknown operation ${data?.operation}`);
    }
    // Google's front end appends the last X-Forwarded-For entry; the client can choose the earlier ones.
    const ipAddress = rawRequest.ips.at(-1) ?? rawRequest.ip;
    return runCallable(getContext(), CALLABLES[data.operation], { auth, input: data.input, ipAddress });
  });
}

/**
 * Returns every Cloud Function by name. `getContext` returns `{ db, auth, getNow, ...adapters }` and is called for each
 * request, because the Firebase CLI loads this code without its settings when it deploys.
 */
export function createFunctions(getContext) {
  const functions = { api: createApiFunction(getContext) };
  for (const [name, createFunction] of Object.entries(FUNCTION_FACTORIES)) {
    functions[name] = createFunction(getContext);
  }
  for (const [name, job] of Object.entries(JOBS)) {
    const options = { schedule: job.schedule, memory: '512MiB', timeoutSeconds: 300 };
    functions[name] = onSchedule(options, () => job.run(getContext(), getContext().getNow()));
  }
  return functions;
}
