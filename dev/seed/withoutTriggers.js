import { LOOPBACK_HOST, PORTS } from '../addresses.js';

async function callEmulatorHub(operation) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.hub}/functions/${operation}`, { method: 'PUT' });
  if (!response.ok) throw new Error(`the emulator hub answered ${operation} with status ${response.status}`);
}

/**
 * Runs `writeData` with the emulators' Firestore triggers off. The Functions emulator starts a process for each event
 * that finds no idle one, and the fixtures do the triggers' work themselves.
 */
export async function withoutTriggers(writeData) {
  await callEmulatorHub('disableBackgroundTriggers');
  try {
    return await writeData();
  } finally {
    await callEmulatorHub('enableBackgroundTriggers');
  }
}
