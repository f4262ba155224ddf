import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { loadAppQueue } from './loadAppQueue.js';

const app = await loadAppQueue();

const createError = (code) => Object.assign(new Error(`injected ${code}`), { code });
const waitForever = () => new Promise(() => {});

/**
 * Returns a phone that runs the app's write queue against the real rules, callables and signed URLs.
 * `takeFault(stepName, attemptId)` returns the fault to inject into a step, or undefined for none.
 */
export function createFakePhone({ context, student, firestore, takeFault }) {
  // What survives a restart. A file's uri is its path.
  const filesByPath = new Map();
  let storedQueue = '[]';
  let session;
  let startCount = 0;

  async function runStep(stepName, attemptId, sendRequest) {
    const startIndex = startCount;
    const fault = takeFault(stepName, attemptId);
    if (fault === 'droppedConnection') throw createError('unavailable');
    if (fault === 'serverError') throw createError('functions/internal');
    const result = fault === 'restartBefore' ? null : await sendRequest(fault);
    if (fault === 'lostAcknowledgment') throw createError('deadline-exceeded');
    if (fault === 'restartBefore' || fault === 'restartAfter') startApp();
    return startIndex === startCount ? result : waitForever();
  }

  async function uploadFile(uri, url, { headers, isExpired }) {
    const requestUrl = isExpired ? await createExpiredUrl(url) : url;
    const response = await fetch(requestUrl, { method: 'PUT', headers, body: filesByPath.get(uri) });
    if (!response.ok) throw new Error(`upload failed with HTTP status ${response.status}`);
  }

  function createExpiredUrl(url) {
    const { pathname, searchParams } = new URL(url);
    return context.storage.createUploadUrl(pathname.slice(1), {
      sizeBytes: searchParams.get('sizeBytes'),
      expiresInSec: -1,
    });
  }

  function moveFile(uri, path) {
    filesByPath.set(path, filesByPath.get(uri));
    filesByPath.delete(uri);
  }

  const getAttemptId = (uri) => uri.match(/([^/]*)\.m4a$/)[1];
  const files = {
    findUri: async (path) => (filesByPath.has(path) ? path : null),
    getSize: async (uri) => filesByPath.get(uri).length,
    listFiles: async () => [],
    moveToPath: (uri, path) => runStep('moveFile', getAttemptId(uri), () => moveFile(uri, path)),
    uploadToUrl: (uri, url, { headers }) =>
      runStep('uploadFile', getAttemptId(uri), (fault) =>
        uploadFile(uri, url, { headers, isExpired: fault === 'expiredUrl' }),
      ),
  };

  const client = {
    auth: { authStateReady: async () => {} },
    firestore: Object.assign(firestore, { runStep }),
    functions: (operation, input) =>
      runStep(operation, input.mediaId, () => callAs(context, student, operation, input)),
  };

  function startApp() {
    startCount += 1;
    session?.writeQueue.stop();
    const store = app.createAppStore({ queue: JSON.parse(storedQueue) });
    const mediaStore = app.createMediaStore({ client, files });
    const mediaCache = app.createMediaCache({ userId: student.id, files, mediaStore });
    const services = { userId: student.id, client, files, mediaStore, mediaCache };
    const writeQueue = app.createWriteQueue({
      store,
      sendEntry: (entry) => app.sendQueueEntry(services, entry),
      async saveEntries(entries) {
        storedQueue = JSON.stringify(entries);
      },
    });
    session = { ...services, writeQueue };
    writeQueue.resume();
  }

  startApp();
  return {
    recordAttempt(audio, attempt) {
      filesByPath.set('recorder.m4a', audio);
      return app.queueRecording(session, { uri: 'recorder.m4a', title: 'Recording', attempt });
    },
    listStoredEntries: () => JSON.parse(storedQueue),
    reconnect: () => session.writeQueue.resume(),
    stop: () => session.writeQueue.stop(),
  };
}
