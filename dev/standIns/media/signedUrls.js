import { createHmac } from 'node:crypto';

const SIGNING_KEY = 'etudio-dev-media';

function calculateSignature(method, key, parameters) {
  return createHmac('sha256', SIGNING_KEY)
    .update(`${method} ${key}?${new URLSearchParams(parameters)}`)
    .digest('hex');
}

/** Returns the query string that allows `method` on `key`, with `parameters`, for `expiresInSec` seconds. */
export function signQuery(method, key, { expiresInSec, ...parameters }) {
  const signedParameters = { ...parameters, expiresAt: Date.now() + expiresInSec * 1000 };
  return new URLSearchParams({ ...signedParameters, signature: calculateSignature(method, key, signedParameters) });
}

export function isValidQuery(method, key, { signature, ...parameters }) {
  return signature === calculateSignature(method, key, parameters) && Date.now() < Number(parameters.expiresAt);
}
