import { createPrivateKey } from 'node:crypto';
import { AutoRenewStatus, Environment, SignedDataVerifier, Status } from '@apple/app-store-server-library';
import { findPlanOfProduct } from '@etudio/domain';
import { SignJWT } from 'jose';

const API_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};
const REQUEST_TIMEOUT_MS = 10_000;
// Signed data from outside only selects a purchase to fetch over TLS, so a revoked certificate could grant nothing.
const CHECKS_REVOCATION = false;

function convertToStatus(appleStatus, { autoRenewStatus }) {
  const willRenew = autoRenewStatus === AutoRenewStatus.ON;
  if (appleStatus === Status.ACTIVE || appleStatus === Status.BILLING_GRACE_PERIOD) {
    return willRenew ? 'active' : 'canceling';
  }
  return appleStatus === Status.BILLING_RETRY && willRenew ? 'pastDue' : 'expired';
}

async function convertToPurchase(verifier, { status, signedTransactionInfo, signedRenewalInfo }) {
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  const plan = findPlanOfProduct(transaction.productId);
  if (!plan) return null;
  const paidUntil = transaction.revocationDate ?? transaction.expiresDate;
  return {
    plan,
    status: convertToStatus(status, renewal),
    periodEnd: status === Status.BILLING_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : paidUntil,
    accountToken: transaction.appAccountToken ?? null,
    needsAcknowledgment: false,
  };
}

/**
 * Returns the store adapter of docs/subscriptions.md for the App Store. `privateKey` is PEM text, and `rootCertificates`
 * are Apple's, as DER buffers. A purchase id is `<environment>/<originalTransactionId>`.
 * Apple's library verifies the signed data. Its API client takes no address or timeout, so `fetch` makes the request.
 */
export function createAppStoreAdapter(settings) {
  const { issuerId, keyId, privateKey, bundleId, appAppleId, rootCertificates } = settings;
  const { allowsSandbox = false, apiUrls = API_URLS } = settings;
  const environments = allowsSandbox ? [Environment.PRODUCTION, Environment.SANDBOX] : [Environment.PRODUCTION];

  function createVerifier(environment) {
    return new SignedDataVerifier(rootCertificates, CHECKS_REVOCATION, environment, bundleId, appAppleId);
  }

  function signApiToken() {
    return new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(createPrivateKey(privateKey));
  }

  /** Returns the purchase id of `decodeTransaction(verifier)`, or null when no allowed environment verifies it. */
  function findPurchaseId(decodeTransaction) {
    return Promise.any(environments.map(createVerifier).map(decodeTransaction)).then(
      ({ environment, originalTransactionId }) => `${environment}/${originalTransactionId}`,
      () => null,
    );
  }

  return {
    readReceipt(signedTransaction) {
      return findPurchaseId((verifier) => verifier.verifyAndDecodeTransaction(signedTransaction));
    },

    readNotification(body) {
      return findPurchaseId(async (verifier) => {
        const { data } = await verifier.verifyAndDecodeNotification(body.signedPayload);
        return verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
      });
    },

    async fetchPurchase(purchaseId) {
      const [environment, transactionId] = purchaseId.split('/');
      const response = await fetch(`${apiUrls[environment]}/inApps/v1/subscriptions/${transactionId}`, {
        headers: { Authorization: `Bearer ${await signApiToken()}` },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      // Apple signed this id, so even a 404 is temporary: a new purchase takes a moment to reach the API.
      if (!response.ok) throw new Error(`App Store Server API returned ${response.status}: ${await response.text()}`);
      const { data: groups } = await response.json();
      const item = groups
        .flatMap((group) => group.lastTransactions)
        .find(({ originalTransactionId }) => originalTransactionId === transactionId);
      return item ? convertToPurchase(createVerifier(environment), item) : null;
    },
  };
}
