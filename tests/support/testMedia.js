import { createTemporaryDirectory } from '@etudio/dev/fixtures/temporaryDirectory.js';
import { createFakeStorage } from '@etudio/dev/standIns/media/createFakeStorage.js';

/** Returns an empty storage for createTestContext. It accepts the production formats only, and nothing serves its URLs. */
export function createTestMediaAdapters() {
  return {
    storage: createFakeStorage({ directory: createTemporaryDirectory(), baseUrl: 'https://media.etudio.test' }),
  };
}
