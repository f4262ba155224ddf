// `npm run admin`: the operator's commands. docs/accounts.md lists their environment variables.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createProductionMailer, createProductionStorage } from '../src/adapters/productionAdapters.js';
import { runAdminCommand } from './runAdminCommand.js';

const ADAPTER_FACTORIES = { mailer: createProductionMailer, storage: createProductionStorage };

function createContext(adapterNames) {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error('Missing required settings: GCLOUD_PROJECT');
  const app = initializeApp({ projectId });
  const adapters = Object.fromEntries(adapterNames.map((name) => [name, ADAPTER_FACTORIES[name](process.env)]));
  return { db: getFirestore(app), auth: getAuth(app), getNow: Date.now, ...adapters };
}

await runAdminCommand(createContext);
