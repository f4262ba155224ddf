import path from 'node:path';
import { getDataDirectory, getStandInUrl } from '../../environment.js';
import { createFakeStorage } from './createFakeStorage.js';

// The browser preview records this format. Production refuses it, because iPhones cannot play it.
const BROWSER_RECORDING_FORMAT = { container: 'WebM', codecs: ['opus'], extension: 'webm', contentType: 'audio/webm' };

export function getStorageSettings() {
  return { directory: path.join(getDataDirectory(), 'storage'), baseUrl: `${getStandInUrl()}/media` };
}

export function createMediaAdapters() {
  return { storage: createFakeStorage(getStorageSettings()), extraRecordingFormats: [BROWSER_RECORDING_FORMAT] };
}
