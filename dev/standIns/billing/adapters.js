import path from 'node:path';
import { getDataDirectory } from '../../environment.js';
import { createFakeStore } from './createFakeStore.js';

export function createBillingAdapters(directory = path.join(getDataDirectory(), 'store')) {
  const store = createFakeStore(directory);
  return { stores: { appStore: store, playStore: store } };
}
