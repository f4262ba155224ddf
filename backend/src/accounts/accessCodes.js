// The single-use codes of invites and of a child's sign-in. Only a keyed hash of a code is stored, as a document id.
import { createHmac, randomInt } from 'node:crypto';
import { ACCESS_CODE_ALPHABET, ACCESS_CODE_LENGTH } from '@etudio/domain';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { createRefusal } from '../core/errors.js';
import { readRecord } from '../core/firestoreRecords.js';
import { consumeRateLimit, refundRateLimit } from '../core/rateLimit.js';

const GUESS_LIMIT = { name: 'codeGuesses', maxCount: 20, windowMs: 15 * millisecondsInMinute };

// A document outlives its code, so that a late user reads "expired" or "used" rather than "unknown".
const RETENTION_MS = 180 * millisecondsInDay;

function getCodeReference({ db, accessCodeSecret }, code) {
  return db.doc(`accessCodes/${createHmac('sha256', accessCodeSecret).update(code).digest('hex')}`);
}

/** Adds a document with `fields` for a new code to `transaction`, and returns the code. */
export function createAccessCode(context, transaction, fields) {
  const pickCharacter = () => ACCESS_CODE_ALPHABET[randomInt(ACCESS_CODE_ALPHABET.length)];
  const code = Array.from({ length: ACCESS_CODE_LENGTH }, pickCharacter).join('');
  const deleteAt = new Date(context.getNow() + RETENTION_MS);
  transaction.create(getCodeReference(context, code), { ...fields, deleteAt });
  return code;
}

/** Returns the record of `code`, which must be of `kind` when that is given. Each miss counts against `ipAddress`. */
export async function requireAccessCode(context, { code, kind, ipAddress }) {
  // Counted before the lookup, so that parallel guesses cannot exceed the limit.
  await consumeRateLimit(context, GUESS_LIMIT, ipAddress);
  const accessCode = await readRecord(getCodeReference(context, code));
  if (!accessCode || (kind && accessCode.kind !== kind)) {
    throw createRefusal('not-found', 'code-unknown', 'code matches no document');
  }
  await refundRateLimit(context, GUESS_LIMIT, ipAddress);
  return accessCode;
}
