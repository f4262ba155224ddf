import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import path from 'node:path';
import { execa, execaNode } from 'execa';
import { PORTS, PROJECT_ID } from '../addresses.js';
import { getDataDirectory, getPublicHost, ROOT_DIRECTORY } from '../environment.js';

const PROCESS_OPTIONS = { cwd: ROOT_DIRECTORY, reject: false };

/** Starts the emulators. Returns `{ subprocess, ready }`, like each start function here. */
export function startEmulators({ keepsData }) {
  const exportDirectory = path.join(getDataDirectory(), 'emulators');
  const logPath = path.join(ROOT_DIRECTORY, 'emulators.log');
  const options = ['--config', 'firebase.dev.json', '--project', PROJECT_ID, '--only', 'auth,firestore,functions'];
  if (keepsData) options.push('--export-on-exit', exportDirectory);
  if (existsSync(exportDirectory)) options.push('--import', exportDirectory);

  // Detached, so that Ctrl-C reaches the CLI only once: a second SIGINT makes it skip the export.
  const subprocess = execa('firebase', ['emulators:start', ...options], {
    ...PROCESS_OPTIONS,
    all: true,
    buffer: false,
    detached: true,
    env: { METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
  });
  subprocess.all.pipe(createWriteStream(logPath));
  const ready = new Promise((resolve, reject) => {
    subprocess.all.on('data', (chunk) => chunk.includes('All emulators ready') && resolve());
    subprocess.on('exit', () => reject(new Error(`The emulators did not start. See ${logPath}.`)));
  });
  return { subprocess, ready };
}

export function startStandIns() {
  const subprocess = execaNode('dev/standIns/server.js', { ...PROCESS_OPTIONS, stdout: 'inherit', stderr: 'inherit' });
  return { subprocess, ready: once(subprocess, 'message') };
}

export function startMetro({ servesLan, optimizesBundle }) {
  const options = ['--port', String(PORTS.metro), '--host', servesLan ? 'lan' : 'localhost'];
  if (optimizesBundle) options.push('--no-dev');
  const subprocess = execa('expo', ['start', 'dev', ...options], {
    ...PROCESS_OPTIONS,
    preferLocal: true,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ETUDIO_DEV_HOST: getPublicHost() },
  });
  return { subprocess, ready: once(subprocess, 'spawn') };
}
