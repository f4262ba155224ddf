// A cache entry is stored in numbered rows, because Android cannot read an AsyncStorage row of more than 2 MB.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { decodeValue, encodeValue, getProfileKey } from '../versionedStorage';
import { fitCacheBudget } from './cacheBudget';

const ROW_LENGTH = 500_000;

function getRowPrefix(userId) {
  return getProfileKey(userId, 'cache/');
}

async function listRowKeys(userId) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getRowPrefix(userId)));
}

function getEntryKey(userId, rowKey) {
  return rowKey.slice(getRowPrefix(userId).length, rowKey.lastIndexOf('#'));
}

function splitIntoRows(userId, entry) {
  const text = encodeValue(entry);
  const rows = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    // Cutting before a comma never separates the two halves of a surrogate pair.
    const commaIndex = text.indexOf(',', startIndex + ROW_LENGTH);
    const endIndex = commaIndex === -1 ? text.length : commaIndex;
    rows.push([`${getRowPrefix(userId)}${entry.key}#${rows.length}`, text.slice(startIndex, endIndex)]);
    startIndex = endIndex;
  }
  return rows;
}

/** Returns the stored cache entries by key. */
export async function readCache(userId) {
  const rowKeys = (await listRowKeys(userId)).sort();
  const textsByEntryKey = new Map();
  for (const [rowKey, text] of await AsyncStorage.multiGet(rowKeys)) {
    const entryKey = getEntryKey(userId, rowKey);
    textsByEntryKey.set(entryKey, (textsByEntryKey.get(entryKey) ?? '') + text);
  }

  const entries = {};
  for (const [entryKey, text] of textsByEntryKey) {
    try {
      entries[entryKey] = decodeValue(text);
    } catch {
      // An entry whose write was interrupted is left out; the server sends it again.
    }
  }
  return entries;
}

/** Stores the `entries` that fit the budget, skipping those unchanged from `storedEntries`. Returns what is stored. */
export async function writeCache(userId, entries, storedEntries) {
  const keptEntries = fitCacheBudget(Object.values(entries));
  const unchangedKeys = new Set(
    keptEntries.filter((entry) => entry === storedEntries[entry.key]).map(({ key }) => key),
  );
  const newRows = new Map(
    keptEntries.filter(({ key }) => !unchangedKeys.has(key)).flatMap((entry) => splitIntoRows(userId, entry)),
  );
  const staleRowKeys = (await listRowKeys(userId)).filter(
    (rowKey) => !newRows.has(rowKey) && !unchangedKeys.has(getEntryKey(userId, rowKey)),
  );

  if (staleRowKeys.length > 0) await AsyncStorage.multiRemove(staleRowKeys);
  if (newRows.size > 0) await AsyncStorage.multiSet([...newRows]);
  return Object.fromEntries(keptEntries.map((entry) => [entry.key, entry]));
}

export async function clearCache(userId) {
  await writeCache(userId, {}, {});
}
