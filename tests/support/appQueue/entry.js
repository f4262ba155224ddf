// The app's own attempt pipeline, bundled for Node by loadAppQueue.js.
export { createMediaStore } from '@etudio/frontend/src/adapters/mediaStore.js';
export { default as createAppStore } from '@etudio/frontend/src/store/createAppStore.js';
export { default as createMediaCache } from '@etudio/frontend/src/store/media/createMediaCache.js';
export { default as createWriteQueue } from '@etudio/frontend/src/store/queue/createWriteQueue.js';
export { queueRecording } from '@etudio/frontend/src/store/queue/queuedRecordings.js';
export { sendQueueEntry } from '@etudio/frontend/src/store/queue/queueOperations.js';
