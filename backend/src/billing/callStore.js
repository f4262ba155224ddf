import { error as logError } from 'firebase-functions/logger';
import { createRefusal } from '../core/errors.js';

/** Returns `sendRequest(store)` for the adapter of `source`. Any failure becomes the `store-unavailable` refusal. */
export async function callStore({ stores }, source, sendRequest) {
  try {
    if (!stores[source]) throw new Error(`stores.${source} is not configured`);
    return await sendRequest(stores[source]);
  } catch (error) {
    logError(`request to ${source} failed: ${error.message}`);
    throw createRefusal('unavailable', 'store-unavailable', `request to ${source} failed`);
  }
}
