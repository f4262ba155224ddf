import AsyncStorage from '@react-native-async-storage/async-storage';
import createAppStore from '../createAppStore';
import { MAX_CACHE_ENTRY_COUNT, MAX_CACHE_LENGTH } from './cacheBudget';
import { getQueryKey, retainQuery, selectQueryData, storeQueryResult } from './cacheSlice';
import { readCache, writeCache } from './cacheStorage';

const LIBRARY = { collection: 'content', filters: [], keepOffline: true };
const HISTORY = { collection: 'attempts', filters: [] };
const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;

function createStoreWith(descriptor, data) {
  const store = createAppStore();
  store.dispatch(storeQueryResult(descriptor, data));
  return store;
}

function fillCache(store) {
  for (let index = 0; index < MAX_CACHE_ENTRY_COUNT; index += 1) {
    jest.advanceTimersByTime(1);
    store.dispatch(storeQueryResult({ collection: 'comments', id: `comment-${index}` }, {}));
  }
}

async function storeLargeLibrary() {
  const items = Array.from({ length: 2000 }, (_, id) => ({ id, title: '🎻'.repeat(400) }));
  await writeCache('teacher-1', createStoreWith(LIBRARY, items).getState().cache.entries, {});
  return items;
}

beforeEach(() => AsyncStorage.clear());

test('finds a document in a cached list', () => {
  const store = createStoreWith(LIBRARY, [{ id: 'piece-1', title: 'Minuet' }]);

  expect(selectQueryData(store.getState(), { collection: 'content', id: 'piece-1' }).title).toBe('Minuet');
});

test('evicts the oldest entry above the entry limit', () => {
  const store = createStoreWith(HISTORY, []);

  fillCache(store);

  expect(selectQueryData(store.getState(), HISTORY)).toBeUndefined();
});

test('keeps a keepOffline entry above the entry limit', () => {
  const store = createStoreWith(LIBRARY, []);

  fillCache(store);

  expect(selectQueryData(store.getState(), LIBRARY)).toEqual([]);
});

test('keeps an entry that a screen listens to', () => {
  const store = createStoreWith(HISTORY, []);
  store.dispatch(retainQuery(getQueryKey(HISTORY)));

  fillCache(store);

  expect(selectQueryData(store.getState(), HISTORY)).toEqual([]);
});

test('stores no entry above the length limit', async () => {
  const entry = { key: 'large', keepOffline: true, receivedAt: 0, jsonLength: MAX_CACHE_LENGTH + 1, data: [] };

  await writeCache('teacher-1', { large: entry }, {});

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('reads a large entry back whole', async () => {
  const items = await storeLargeLibrary();

  expect((await readCache('teacher-1'))[getQueryKey(LIBRARY)].data).toEqual(items);
});

test('stores a large entry in rows that Android can read', async () => {
  await storeLargeLibrary();

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(Math.max(...rows.map(([, text]) => Buffer.byteLength(text)))).toBeLessThan(ANDROID_MAX_ROW_BYTES);
});

test('leaves out an entry whose write was interrupted', async () => {
  await storeLargeLibrary();

  await AsyncStorage.removeItem((await AsyncStorage.getAllKeys()).at(-1));

  expect(await readCache('teacher-1')).toEqual({});
});
