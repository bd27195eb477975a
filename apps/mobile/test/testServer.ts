import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { deserialize, serialize } from 'node:v8';
import type { RemoteMembers } from '../../server/test/testServerProcess';

export type TestServer = { url: string } & {
  [
    Name in keyof RemoteMembers as RemoteMembers[Name] extends CallableFunction ? Name : never
  ]: RemoteMembers[Name] extends (...parameters: infer Parameters) => infer Result
    ? (...parameters: Parameters) => Promise<Awaited<Result>>
    : never;
};

/** Uses `node:http`, because tests replace `fetch` to simulate network failures. */
async function callMethod(serverId: string, methodName: string, ...parameters: unknown[]) {
  const hostRequest = request(process.env.TEST_SERVER_HOST_URL, { method: 'POST', agent: false });
  hostRequest.end(serialize({ serverId, methodName, parameters }));
  const [response] = await once(hostRequest, 'response');
  const { result, errorMessage } = deserialize(await buffer(response));
  if (errorMessage) {
    throw new Error(errorMessage);
  }
  return result;
}

/**
 * Runs the real server, with its own PostgreSQL database, for the tests of the calling file. The result has the
 * methods of the server's `startTestServer` and `testServerProcess.ts`, once the `beforeAll` hooks run.
 */
export function setUpTestServer(): TestServer {
  const serverId = randomUUID();
  const server = {} as TestServer;

  beforeAll(async () => {
    const { url, methodNames } = await callMethod(serverId, 'start');
    server.url = url;
    for (const methodName of methodNames) {
      server[methodName] = (...parameters) => callMethod(serverId, methodName, ...parameters);
    }
  });
  afterAll(() => server.stop());
  return server;
}
