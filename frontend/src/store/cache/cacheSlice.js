import { createSlice, current } from '@reduxjs/toolkit';
import { fitCacheBudget } from './cacheBudget';

export function getQueryKey(descriptor) {
  return JSON.stringify(descriptor);
}

function evictEntries(state) {
  const entries = Object.values(current(state).entries);
  const keptEntries = new Set(fitCacheBudget(entries));
  for (const entry of entries) {
    if (!keptEntries.has(entry) && !state.listenerCounts[entry.key]) delete state.entries[entry.key];
  }
}

/** Returns the newest cached copy of a document, from its own query or from any list that holds it. */
function findDocument(entries, descriptor) {
  const key = getQueryKey(descriptor);
  const newestFirst = Object.values(entries)
    .filter((entry) => entry.collection === descriptor.collection)
    .sort((first, second) => second.receivedAt - first.receivedAt);
  for (const entry of newestFirst) {
    if (entry.key === key) return entry.data;
    const record = Array.isArray(entry.data) && entry.data.find(({ id }) => id === descriptor.id);
    if (record) return record;
  }
  return undefined;
}

/** The last server-confirmed result of each query. */
const cacheSlice = createSlice({
  name: 'cache',
  initialState: { entries: {}, listenerCounts: {} },
  reducers: {
    storeQueryResult: {
      prepare: (descriptor, data) => ({
        payload: {
          key: getQueryKey(descriptor),
          collection: descriptor.collection,
          keepOffline: Boolean(descriptor.keepOffline),
          jsonLength: JSON.stringify(data).length,
          receivedAt: Date.now(),
          data,
        },
      }),
      reducer(state, { payload }) {
        state.entries[payload.key] = payload;
        evictEntries(state);
      },
    },
    removeQueryResult(state, { payload: key }) {
      delete state.entries[key];
    },
    retainQuery(state, { payload: key }) {
      state.listenerCounts[key] = (state.listenerCounts[key] ?? 0) + 1;
    },
    releaseQuery(state, { payload: key }) {
      state.listenerCounts[key] -= 1;
      if (state.listenerCounts[key] === 0) delete state.listenerCounts[key];
    },
  },
  selectors: {
    selectQueryData(state, descriptor) {
      return descriptor.id ? findDocument(state.entries, descriptor) : state.entries[getQueryKey(descriptor)]?.data;
    },
  },
});

export const { storeQueryResult, removeQueryResult, retainQuery, releaseQuery } = cacheSlice.actions;
export const { selectQueryData } = cacheSlice.selectors;
export default cacheSlice;
