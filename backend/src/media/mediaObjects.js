import { createHash } from 'node:crypto';

export const UPLOAD_KEY_PREFIX = 'uploads/';
const DOWNLOAD_URL_LIFETIME_SEC = 10 * 60;

/** Returns the only key for which an upload URL is signed. Nothing is ever served from it. */
export function getUploadKey(mediaId) {
  return `${UPLOAD_KEY_PREFIX}${mediaId}`;
}

function getVerifiedKeyPrefix(mediaId) {
  return `media/${mediaId}/`;
}

/**
 * Stores checked bytes and returns the fields of their verified media document. The key contains their hash, so that
 * a concurrent verification of other bytes cannot replace them.
 */
export async function putVerifiedObject(storage, mediaId, { bytes, extension, contentType }) {
  const hash = createHash('sha256').update(bytes).digest('hex');
  const storageKey = `${getVerifiedKeyPrefix(mediaId)}${hash}.${extension}`;
  await storage.putObject(storageKey, bytes);
  return { state: 'verified', storageKey, extension, contentType, sizeBytes: bytes.length };
}

export async function deleteVerifiedObjects(storage, mediaId) {
  const objects = await storage.listObjects(getVerifiedKeyPrefix(mediaId));
  await Promise.all(objects.map(({ key }) => storage.deleteObject(key)));
}

export function createMediaUrl(storage, { storageKey, contentType }) {
  return storage.createDownloadUrl(storageKey, { contentType, expiresInSec: DOWNLOAD_URL_LIFETIME_SEC });
}
