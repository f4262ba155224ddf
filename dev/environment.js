import path from 'node:path';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses.js';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** The data directory of `npm run dev -- --ephemeral`. It exists only while that command runs. */
export const EPHEMERAL_DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/ephemeral-data');

/** Variables that point Google's libraries at the emulators and keep them from probing for a cloud host. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

/** Returns the host at which the app reaches this machine: loopback, or its LAN address under `--lan`. */
export function getPublicHost() {
  return process.env.ETUDIO_DEV_HOST ?? LOOPBACK_HOST;
}

export function getStandInUrl() {
  return `http://${getPublicHost()}:${PORTS.standIns}`;
}

export function getFunctionsUrl() {
  return `http://${getPublicHost()}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
}

/** Returns the directory that holds the emulators' export and the stand-ins' files. */
export function getDataDirectory() {
  return process.env.ETUDIO_DATA_DIRECTORY ?? path.join(ROOT_DIRECTORY, '.dev-data');
}
