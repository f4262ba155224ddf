import net from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { LOOPBACK_HOST } from '../addresses.js';

export function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new Error('--lan needs a network connection, and this machine has no IPv4 address.');
  return lanAddress.address;
}

/** Forwards connections from `port` on `lanAddress` to the same port on loopback. */
export function forwardPort(lanAddress, port) {
  const server = net.createServer((client) => {
    pipeline(client, net.connect(port, LOOPBACK_HOST), client, () => client.destroy());
  });
  server.listen(port, lanAddress).unref();
}
