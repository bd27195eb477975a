import { once } from 'node:events';
import { connect } from 'node:net';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { startTestServer } from '../../test/testServer.ts';
import { features } from '../features/index.ts';

it('stops as soon as the response in progress is complete, despite keep-alive connections', async () => {
  const body = new PassThrough();
  features.push({ registerRoutes: (app) => app.get('/stream', { config: { isPublic: true } }, async () => body) });
  const server = await startTestServer();
  const socket = connect(new URL(server.url).port, '127.0.0.1');
  socket.write('GET /stream HTTP/1.1\r\nHost: localhost\r\n\r\n');
  body.write('first chunk');
  await once(socket, 'readable');
  const idleSocket = connect(new URL(server.url).port, '127.0.0.1');
  idleSocket.write('GET /health HTTP/1.1\r\nHost: localhost\r\n\r\n');
  await once(idleSocket, 'data');

  const shutdown = server.stop();
  await once(idleSocket, 'close');
  body.end('last chunk');

  expect(await text(socket)).toContain('last chunk');
  await shutdown;
});
