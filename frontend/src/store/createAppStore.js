import { combineSlices, configureStore } from '@reduxjs/toolkit';
import cacheSlice from './cache/cacheSlice';
import connectionSlice from './connectionSlice';
import preferencesSlice from './preferencesSlice';
import queueSlice from './queue/queueSlice';
import toastSlice from './toastSlice';

const reducer = combineSlices(cacheSlice, connectionSlice, preferencesSlice, queueSlice, toastSlice);

export default function createAppStore(preloadedState) {
  return configureStore({
    reducer,
    preloadedState,
    // Both checks walk the whole state after each action, which is slow with a large library in the cache.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
