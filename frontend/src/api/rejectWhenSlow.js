import { SLOW_CALL_TIMEOUT_MS } from '../config/timeouts';
import { createAppError } from '../utils/errors';

/** On a phone, Firebase Auth waits 60 seconds for an answer and has no option to wait less. */
export default function rejectWhenSlow(promise) {
  return new Promise((resolve, reject) => {
    const timeoutError = createAppError('slow', `Firebase Auth did not answer in ${SLOW_CALL_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(timeoutError), SLOW_CALL_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
