import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Serves `handleRequest` on a free port. `stop` also closes the connections of unanswered requests. */
export async function startLoopbackServer(handleRequest: RequestListener, host = '127.0.0.1') {
  const server = createServer(handleRequest).listen(0, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Returns a port for a child process that cannot listen on port 0. */
export async function findFreePort() {
  const server = await startLoopbackServer((_request, response) => response.end());
  await server.stop();
  return Number(new URL(server.url).port);
}
