import { execFileSync } from 'node:child_process';
import { PORTS } from '@etudio/dev/addresses.js';

export const PREVIEW_URL = `http://localhost:${PORTS.metro}`;

export const PHONE_CONTEXT_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  permissions: ['microphone'],
};

function findChromium() {
  try {
    return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('`chromium` was not found on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.');
  }
}

/** `microphonePath` is a WAV file that Chromium plays once into each microphone stream. */
export function createLaunchOptions({ microphonePath } = {}) {
  const args = [
    '--use-fake-device-for-media-stream',
    '--autoplay-policy=no-user-gesture-required',
    '--allow-loopback-in-peer-connection',
    '--disable-quic',
    '--disable-gpu',
  ];
  if (microphonePath) args.push(`--use-file-for-fake-audio-capture=${microphonePath}%noloop`);
  return { executablePath: findChromium(), args };
}
