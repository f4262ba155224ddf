import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const NEW_CUSTOMER = { behavior: 'succeed', purchase: null };

/**
 * Returns a store adapter whose customers are files in `directory`, so the functions and the stand-in server share them.
 * A customer has at most one purchase, and the account token is also its receipt and purchase id.
 */
export function createFakeStore(directory) {
  const getFilePath = (accountToken) => path.join(directory, `${encodeURIComponent(accountToken)}.json`);

  function readCustomer(accountToken) {
    const filePath = getFilePath(accountToken);
    return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : NEW_CUSTOMER;
  }

  function updateCustomer(accountToken, changes) {
    const temporaryPath = path.join(directory, `${process.pid}.tmp`);
    mkdirSync(directory, { recursive: true });
    writeFileSync(temporaryPath, JSON.stringify({ ...readCustomer(accountToken), ...changes }));
    renameSync(temporaryPath, getFilePath(accountToken));
  }

  function updatePurchase(accountToken, changes) {
    const purchase = { accountToken, needsAcknowledgment: false, ...readCustomer(accountToken).purchase, ...changes };
    updateCustomer(accountToken, { purchase });
  }

  function fetchPurchase(purchaseId) {
    const { behavior, purchase } = readCustomer(purchaseId);
    if (behavior === 'outage') throw new Error('the fake store is set to an outage');
    return purchase;
  }

  function cancelPurchase(purchaseId) {
    const { status } = fetchPurchase(purchaseId);
    updatePurchase(purchaseId, { status: status === 'active' ? 'canceling' : 'expired' });
  }

  return {
    readReceipt: (receipt) => receipt,
    readNotification: ({ purchaseId }) => purchaseId,
    fetchPurchase,
    acknowledgePurchase: ({ purchaseId }) => updatePurchase(purchaseId, { needsAcknowledgment: false }),
    cancelPurchase,
    readCustomer,
    updateCustomer,
    updatePurchase,
  };
}
