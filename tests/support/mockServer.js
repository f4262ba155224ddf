import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { LOOPBACK_HOST } from '@etudio/dev/addresses.js';

/**
 * Starts a JSON server on loopback until the test `t` ends. `respond(request)` returns `{ status, body }`, and `requests`
 * collects each `{ method, url, headers, body }`. `server` is plain HTTP unless another is given.
 */
export async function startMockServer(t, respond, server = createServer()) {
  const requests = [];
  server.on('request', async (incoming, response) => {
    const { method, url, headers } = incoming;
    const request = { method, url, headers, body: JSON.parse((await text(incoming)) || 'null') };
    requests.push(request);
    const { status = 200, body } = await respond(request);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  t.after(() => server.close());
  const { port } = server.address();
  return { port, url: `http://${LOOPBACK_HOST}:${port}`, requests };
}
