import { HttpsError } from 'firebase-functions/https';

/**
 * Returns the error for a request that the server refuses.
 * @param {string} code A Cloud Functions error code, such as `permission-denied`.
 * @param {string} reason The key under `errors` in the app's locale files.
 * @param {string} message A technical description for logs; the app never shows it.
 */
export function createRefusal(code, reason, message) {
  return new HttpsError(code, message, { reason });
}
