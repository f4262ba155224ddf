import AsyncStorage from '@react-native-async-storage/async-storage';

// Every stored value is `{ version, value }`. A release that changes a value's form raises the version, converts older
// values in `decodeValue`, and keeps the fixtures of each earlier version passing.
const STORAGE_VERSION = 1;

export function encodeValue(value) {
  return JSON.stringify({ version: STORAGE_VERSION, value });
}

export function decodeValue(text) {
  const { version, value } = JSON.parse(text);
  if (version !== STORAGE_VERSION) throw new Error(`stored version must be ${STORAGE_VERSION}, received ${version}`);
  return value;
}

export function getProfileKey(userId, name) {
  return `etudio/${userId}/${name}`;
}

export async function readValue(key, defaultValue) {
  const text = await AsyncStorage.getItem(key);
  return text === null ? defaultValue : decodeValue(text);
}

export function writeValue(key, value) {
  return AsyncStorage.setItem(key, encodeValue(value));
}

export function removeValue(key) {
  return AsyncStorage.removeItem(key);
}
