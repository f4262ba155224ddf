import { callFunction } from './clientService';

export function querySubscription(teacherId) {
  return { collection: 'subscriptions', id: teacherId, keepOffline: true };
}

export function preparePurchase(client, source) {
  return callFunction(client, 'preparePurchase', { source });
}

export function verifyPurchase(client, source, receipt) {
  return callFunction(client, 'verifyPurchase', { source, receipt });
}

export function refreshSubscription(client) {
  return callFunction(client, 'refreshSubscription');
}

export function cancelSubscription(client) {
  return callFunction(client, 'cancelSubscription');
}
