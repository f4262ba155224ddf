// Plays the App Store Server API, with a certificate chain that carries the two extensions that Apple's library requires.
import { createPrivateKey } from 'node:crypto';
import { createAppStoreAdapter } from '@etudio/backend/src/adapters/appStore.js';
import { SignJWT } from 'jose';
import { createCertificate } from './certificates.js';
import { startMockServer } from './mockServer.js';

const APP = { bundleId: 'test.etudio.app', appAppleId: 1234, environment: 'Production' };

export const APP_STORE_API_KEY = createCertificate('API key');

export function createSigningChain() {
  const root = createCertificate('Root');
  const intermediate = createCertificate('Intermediate', {
    issuer: root,
    extension: '1.2.840.113635.100.6.2.1=ASN1:NULL',
  });
  const leaf = createCertificate('Leaf', { issuer: intermediate, extension: '1.2.840.113635.100.6.11.1=ASN1:NULL' });
  return [leaf, intermediate, root];
}

const TRUSTED_CHAIN = createSigningChain();

function signPayload(payload, chain = TRUSTED_CHAIN) {
  const x5c = chain.map(({ certificate }) => certificate.raw.toString('base64'));
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(createPrivateKey(chain[0].privateKey));
}

export function signTransaction(fields, chain) {
  const expiresDate = Date.parse('2027-02-13T12:00:00Z');
  return signPayload(
    { ...APP, originalTransactionId: '1000', productId: 'etudio_monthly', expiresDate, ...fields },
    chain,
  );
}

export async function signNotification(notificationType, data) {
  return { signedPayload: await signPayload({ notificationType, data: { ...APP, ...data } }) };
}

async function buildStatusResponse({ status = 1, transaction, renewal }) {
  const item = {
    originalTransactionId: '1000',
    status,
    signedTransactionInfo: await signTransaction(transaction),
    signedRenewalInfo: await signPayload({ environment: APP.environment, autoRenewStatus: 1, ...renewal }),
  };
  return { body: { ...APP, data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [item] }] } };
}

/** Returns the production adapter on a mock that answers from `state`: `{ status, transaction, renewal }` or `{ failure }`. */
export async function startMockAppStore(t, state = {}, settings = {}) {
  const { url, requests } = await startMockServer(t, () => state.failure ?? buildStatusResponse(state));
  const store = createAppStoreAdapter({
    ...APP,
    issuerId: 'issuer-1',
    keyId: 'key-1',
    privateKey: APP_STORE_API_KEY.privateKey,
    rootCertificates: [TRUSTED_CHAIN.at(-1).certificate.raw],
    apiUrls: { Production: url, Sandbox: `${url}/sandbox` },
    ...settings,
  });
  return { store, requests, state };
}
