// `npm run admin`: the operator's commands. docs/accounts.md lists their environment variables.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createMailerFromSettings, createStorageFromSettings, readSettings } from '../src/adapters/settings.js';
import { runAdminCommand } from './runAdminCommand.js';

const ADAPTER_FACTORIES = { mailer: createMailerFromSettings, storage: createStorageFromSettings };

function createContext(adapterNames) {
  const app = initializeApp(readSettings({ projectId: 'GCLOUD_PROJECT' }));
  const adapters = Object.fromEntries(adapterNames.map((name) => [name, ADAPTER_FACTORIES[name]()]));
  return { db: getFirestore(app), auth: getAuth(app), getNow: Date.now, ...adapters };
}

await runAdminCommand(createContext);
