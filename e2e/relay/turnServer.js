import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { LOOPBACK_HOST } from '@etudio/dev/addresses.js';
import { createTemporaryDirectory } from '@etudio/dev/fixtures/temporaryDirectory.js';
import { expect } from '@playwright/test';

async function findFreePort() {
  const server = net.createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function connectToPort(port) {
  const socket = net.connect(port, LOOPBACK_HOST);
  await once(socket, 'connect');
  socket.destroy();
}

/** Returns `{ url, secret, start, stop }` for a coturn server that listens and relays on loopback only. */
export async function createTurnServer() {
  const port = await findFreePort();
  const secret = randomUUID();
  const directory = createTemporaryDirectory();
  const options = [
    ...['-n', '--no-cli', '--no-tls', '--no-dtls', '--allow-loopback-peers'],
    ...[`--listening-ip=${LOOPBACK_HOST}`, `--relay-ip=${LOOPBACK_HOST}`, `--listening-port=${port}`],
    ...['--use-auth-secret', `--static-auth-secret=${secret}`, '--realm=etudio.test'],
    ...['--log-file=stdout', `--pidfile=${directory}/turnserver.pid`, `--db=${directory}/turndb`],
  ];
  let serverProcess;

  return {
    url: `turn:${LOOPBACK_HOST}:${port}`,
    secret,

    async start() {
      serverProcess = spawn('turnserver', options, { stdio: 'ignore' });
      await once(serverProcess, 'spawn').catch((cause) => {
        throw new Error('`turnserver` did not start. Install the coturn package.', { cause });
      });
      await expect(() => connectToPort(port)).toPass({ timeout: 30_000 });
    },

    async stop() {
      if (serverProcess.kill('SIGKILL')) await once(serverProcess, 'exit');
    },
  };
}
