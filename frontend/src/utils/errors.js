import i18n, { NAMESPACES } from '../locales/i18n';

// Firestore's codes have no prefix; those of Functions and Auth start with `functions/` and `auth/`.
const REASONS_BY_CODE = {
  'deadline-exceeded': 'slow',
  'invalid-credential': 'wrong-credentials',
  'invalid-email': 'email-invalid',
  'network-request-failed': 'offline',
  'not-found': 'not-found',
  'permission-denied': 'not-allowed',
  'too-many-requests': 'rate-limited',
  'user-disabled': 'wrong-credentials',
  'user-not-found': 'wrong-credentials',
  'wrong-password': 'wrong-credentials',
  unavailable: 'offline',
};

const REFUSAL_CODES = ['permission-denied', 'invalid-argument', 'failed-precondition', 'not-found', 'already-exists'];

function getErrorCode(error) {
  return String(error.code).replace(/^(functions|auth)\//, '');
}

/** Returns an error that the user sees as the text of `reason`. `message` is for logs. */
export function createAppError(reason, message) {
  return Object.assign(new Error(message), { details: { reason } });
}

/** Returns the key of `error` under `errors` in the locale files. */
export function getErrorReason(error) {
  return error.details?.reason ?? REASONS_BY_CODE[getErrorCode(error)] ?? 'unknown';
}

/** Returns true when the server rejected a request, so that sending it again unchanged cannot succeed. */
export function isRefusal(error) {
  return REFUSAL_CODES.includes(getErrorCode(error));
}

export function describeReason(reason) {
  return i18n.t([`errors.${reason}`, 'errors.unknown'], { ns: NAMESPACES });
}

export function describeError(error) {
  return describeReason(getErrorReason(error));
}
