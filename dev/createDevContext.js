import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from './addresses.js';
import { EMULATOR_ENVIRONMENT } from './environment.js';
import { createBillingAdapters } from './standIns/billing/adapters.js';
import { createLiveLessonAdapters } from './standIns/liveLessons/adapters.js';
import { createMailAdapters } from './standIns/mail/adapters.js';
import { createMediaAdapters } from './standIns/media/adapters.js';
import { createPushAdapters } from './standIns/push/adapters.js';

/** Returns `{ db, auth }` for `projectId` on the emulators. */
export function connectToEmulators(projectId) {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = initializeApp({ projectId }, randomUUID());
  return { db: getFirestore(app), auth: getAuth(app) };
}

/** Returns the backend's context for the emulators, with a stand-in for each outside service. */
export function createDevContext() {
  return {
    ...connectToEmulators(PROJECT_ID),
    getNow: Date.now,
    ...createBillingAdapters(),
    ...createLiveLessonAdapters(),
    ...createMailAdapters(),
    ...createMediaAdapters(),
    ...createPushAdapters(),
  };
}
