// The production entry of the Cloud Functions.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { createProductionAdapters, SECRET_NAMES } from './src/adapters/productionAdapters.js';
import { createFunctions } from './src/createFunctions.js';

let context;

setGlobalOptions({ memory: '512MiB', secrets: SECRET_NAMES });

onInit(() => {
  initializeApp();
  context = { db: getFirestore(), auth: getAuth(), getNow: Date.now, ...createProductionAdapters(process.env) };
});

export const etudio = createFunctions(() => context);
