import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { join } from 'node:path';
import type { RemoteMembers } from '../../server/test/testServerProcess';

const REPOSITORY_DIRECTORY = join(__dirname, '../../..');
const START_TIMEOUT_MS = 120_000;

export type TestServer = { url: string } & {
  [
    Name in keyof RemoteMembers as RemoteMembers[Name] extends CallableFunction ? Name : never
  ]: RemoteMembers[Name] extends (...parameters: infer Parameters) => infer Result
    ? (...parameters: Parameters) => Promise<Awaited<Result>>
    : never;
};

async function startServerProcess() {
  const child = fork('apps/server/test/testServerProcess.ts', {
    cwd: REPOSITORY_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const exit = once(child, 'exit');
  const [{ url, methodNames }] = await Promise.race([once(child, 'message'), exit]);
  if (!url) {
    throw new Error(`The test server exited with code ${child.exitCode}`);
  }

  const responses = new EventEmitter();
  child.on('message', (response) => responses.emit(response.callId, response));
  let callCount = 0;

  async function callMethod(methodName: string, ...parameters: unknown[]) {
    const callId = String(callCount++);
    child.send({ callId, methodName, parameters });
    const [{ result, errorMessage }] = await once(responses, callId);
    if (errorMessage) {
      throw new Error(errorMessage);
    }
    return result;
  }

  return {
    ...Object.fromEntries(methodNames.map((name) => [name, callMethod.bind(null, name)])),
    url,
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}

/**
 * Runs the real server, with its own PostgreSQL database, for the tests of the calling file. The result has the
 * methods of the server's `startTestServer` and `testServerProcess.ts`, once the `beforeAll` hooks run.
 */
export function setUpTestServer(): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startServerProcess());
  }, START_TIMEOUT_MS);
  afterAll(() => server.stop());
  return server;
}
