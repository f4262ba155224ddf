import { callStore } from './callStore.js';
import { syncStorePurchase } from './syncStorePurchase.js';

/** A notification only says which purchase to fetch again, so a repeated, late or forged one changes nothing. */
export async function handleStoreNotification(context, source, notification) {
  const purchaseId = await callStore(context, source, (store) => store.readNotification(notification));
  if (purchaseId) await syncStorePurchase(context, { source, purchaseId });
}
