// Hosts one test server for each of the phone's test files, whose Jest environment cannot load the server's ES modules.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { deserialize, serialize } from 'node:v8';
import { CompiledQuery } from 'kysely';
import { createMagicLink } from '../src/features/auth/magicLinks.ts';
import { createTemplateDatabase } from './templateDatabase.ts';
import { startTestServer } from './testServer.ts';

export type RemoteMembers = Awaited<ReturnType<typeof startRemoteServer>>;

const serversById = new Map<string, RemoteMembers>();

async function startRemoteServer(serverId: string) {
  const server = await startTestServer();
  const { database, mediaStore } = server.services;

  return {
    ...server,
    advanceTime: server.clock.advanceTime,
    setTime: server.clock.setTime,
    listEmails: () => server.emails,
    createMagicLink: (email: string) => createMagicLink(server.services, email),
    runSql: async (statement: string, parameters: unknown[] = []) =>
      (await database.executeQuery(CompiledQuery.raw(statement, parameters))).rows,
    writeMediaFile: (key: string, content: string | Buffer) => mediaStore.writeFile(key, content),
    stop: async (): Promise<void> => {
      serversById.delete(serverId);
      await server.stop();
    },
  };
}

/** The method `start` creates the server `serverId`. Every other method is one of that server's. */
async function callMethod({ serverId, methodName, parameters }) {
  if (methodName !== 'start') {
    return serversById.get(serverId)[methodName](...parameters);
  }
  const server = await startRemoteServer(serverId);
  serversById.set(serverId, server);
  return { url: server.url, methodNames: Object.keys(server).filter((name) => typeof server[name] === 'function') };
}

const dropTemplateDatabase = await createTemplateDatabase();
const host = createServer(async (request, response) => {
  try {
    response.end(serialize({ result: await callMethod(deserialize(await buffer(request))) }));
  } catch (error) {
    response.end(serialize({ errorMessage: String(error) }));
  }
});
await once(host.listen(0, '127.0.0.1'), 'listening');

process.on('disconnect', async () => {
  host.close();
  await Promise.all([...serversById.values()].map((server) => server.stop()));
  await dropTemplateDatabase();
});
process.send({ hostUrl: `http://127.0.0.1:${host.address().port}` });
