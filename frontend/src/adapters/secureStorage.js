import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, because a token refresh can run then; never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore allows only letters, digits, ".", "-" and "_" in a key, and Firebase's keys contain colons. */
function encodeKey(key) {
  return key.replace(/[^\w.-]/g, '_');
}

export function getItem(key) {
  return SecureStore.getItemAsync(encodeKey(key), OPTIONS);
}

export function setItem(key, value) {
  return SecureStore.setItemAsync(encodeKey(key), value, OPTIONS);
}

export function removeItem(key) {
  return SecureStore.deleteItemAsync(encodeKey(key), OPTIONS);
}
