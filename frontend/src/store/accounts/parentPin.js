// A PIN is stored as it is, beside the refresh token that it guards: no hash would protect four digits.
import { decodeValue, encodeValue, getProfileKey } from '../versionedStorage';

const MAX_PIN_ATTEMPTS = 5;

function writePinRecord(secureStorage, userId, record) {
  return secureStorage.setItem(getProfileKey(userId, 'pin'), encodeValue(record));
}

/** Returns `{ pin, remainingAttempts }`, or null when the user has no PIN on this phone. */
export async function readPinRecord(secureStorage, userId) {
  const text = await secureStorage.getItem(getProfileKey(userId, 'pin'));
  return text === null ? null : decodeValue(text);
}

export function savePin(secureStorage, userId, pin) {
  return writePinRecord(secureStorage, userId, { pin, remainingAttempts: MAX_PIN_ATTEMPTS });
}

export function removePin(secureStorage, userId) {
  return secureStorage.removeItem(getProfileKey(userId, 'pin'));
}

/** Returns whether `enteredPin` is the user's PIN. After five wrong ones in a row, none is. */
export async function verifyPin(secureStorage, userId, enteredPin) {
  const record = await readPinRecord(secureStorage, userId);
  if (!record || record.remainingAttempts === 0) return false;

  const isCorrect = enteredPin === record.pin;
  const remainingAttempts = isCorrect ? MAX_PIN_ATTEMPTS : record.remainingAttempts - 1;
  await writePinRecord(secureStorage, userId, { ...record, remainingAttempts });
  return isCorrect;
}
