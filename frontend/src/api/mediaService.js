import { callFunction } from './clientService';

// The server reads the whole file, of up to 50 MB, to verify it.
const VERIFICATION_TIMEOUT_MS = 120_000;

export function createMediaUpload(client, upload) {
  return callFunction(client, 'createMediaUpload', upload);
}

export function finishMediaUpload(client, mediaId) {
  return callFunction(client, 'finishMediaUpload', { mediaId }, VERIFICATION_TIMEOUT_MS);
}

export function getMediaUrl(client, mediaId) {
  return callFunction(client, 'getMediaUrl', { mediaId });
}

export function removeMedia(client, mediaId) {
  return callFunction(client, 'removeMedia', { mediaId });
}
