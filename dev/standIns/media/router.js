import { buffer } from 'node:stream/consumers';
import { Router } from 'express';
import { getStorageSettings } from './adapters.js';
import { createFakeStorage } from './createFakeStorage.js';
import { isValidQuery } from './signedUrls.js';

/** Serves the signed URLs of the fake storage that has the same `settings`. */
export function createMediaRouter(settings = getStorageSettings()) {
  const storage = createFakeStorage(settings);

  async function handleUpload(request, response) {
    const key = request.params.keySegments.join('/');
    const hasSignedSize = request.get('Content-Length') === request.query.sizeBytes;
    if (!isValidQuery('PUT', key, request.query) || !hasSignedSize) return response.sendStatus(403);
    await storage.putObject(key, await buffer(request));
    return response.sendStatus(200);
  }

  function handleDownload(request, response) {
    const key = request.params.keySegments.join('/');
    if (!isValidQuery('GET', key, request.query)) return response.sendStatus(403);
    return response.type(request.query.contentType).sendFile(key, { root: settings.directory });
  }

  return Router().put('/*keySegments', handleUpload).get('/*keySegments', handleDownload);
}
