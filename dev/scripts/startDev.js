// `npm run dev`. With --lan it serves a phone; with --ephemeral it starts empty and keeps nothing, for browser tests.
import { mkdirSync, rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { PORTS } from '../addresses.js';
import { createDevContext } from '../createDevContext.js';
import { EPHEMERAL_DATA_DIRECTORY, getDataDirectory, getStandInUrl } from '../environment.js';
import { TEST_PASSWORD } from '../fixtures/people.js';
import { seedOnce, TEST_LOGINS } from '../seed/index.js';
import { checkPrerequisites } from './checkPrerequisites.js';
import { findLanAddress, forwardPort } from './lan.js';
import { startEmulators, startMetro, startStandIns } from './services.js';

const { values: flags } = parseArgs({ options: { lan: { type: 'boolean' }, ephemeral: { type: 'boolean' } } });
const subprocesses = [];
let isStopping = false;

async function stopServices(exitCode) {
  if (isStopping) return;
  isStopping = true;
  console.log('\nStopping…');
  for (const subprocess of subprocesses) subprocess.kill('SIGINT');
  await Promise.all(subprocesses);
  if (flags.ephemeral) rmSync(EPHEMERAL_DATA_DIRECTORY, { recursive: true, force: true });
  process.exit(exitCode);
}

function superviseService({ subprocess, ready }) {
  subprocesses.push(subprocess);
  subprocess.on('exit', (exitCode) => stopServices(exitCode ?? 0));
  return ready;
}

function serveLan() {
  const lanAddress = findLanAddress();
  process.env.ETUDIO_DEV_HOST = lanAddress;
  for (const port of [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.standIns]) forwardPort(lanAddress, port);
}

function printSummary() {
  const logins = TEST_LOGINS.map(({ label, email }) => `  ${label.padEnd(18)}${email}`);
  console.log(`
  Browser preview   http://localhost:${PORTS.metro}
  Email inbox       ${getStandInUrl()}/inbox
  Billing controls  ${getStandInUrl()}/billing
  Sent pushes       ${getStandInUrl()}/push

Test logins (password: ${TEST_PASSWORD})
${logins.join('\n')}
`);
}

async function main() {
  await checkPrerequisites(PORTS);
  if (flags.ephemeral) process.env.ETUDIO_DATA_DIRECTORY = EPHEMERAL_DATA_DIRECTORY;
  mkdirSync(getDataDirectory(), { recursive: true });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopServices(0));
  if (flags.lan) serveLan();

  console.log('Starting the emulators (log: emulators.log)…');
  await superviseService(startEmulators({ keepsData: !flags.ephemeral }));
  await superviseService(startStandIns());
  if (!flags.ephemeral) {
    await seedOnce(createDevContext());
    printSummary();
  }
  await superviseService(startMetro({ servesLan: flags.lan, optimizesBundle: flags.ephemeral }));
}

main().catch((error) => {
  console.error(error.message);
  stopServices(1);
});
