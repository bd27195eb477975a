// Runs a test server for the phone's tests, whose Jest environment cannot load the server's ES modules.
import { CompiledQuery } from 'kysely';
import { lockUser } from '../src/features/accounts/users.ts';
import { createMagicLink } from '../src/features/auth/magicLinks.ts';
import { startTestServer } from './testServer.ts';

const server = await startTestServer();
const { database, mediaStore } = server.services;

const members = {
  ...server,
  advanceTime: server.clock.advanceTime,
  setTime: server.clock.setTime,
  listEmails: () => server.emails,
  createMagicLink: (email: string) => createMagicLink(server.services, email),
  runSql: async (statement: string, parameters: unknown[] = []) =>
    (await database.executeQuery(CompiledQuery.raw(statement, parameters))).rows,
  /** Sets camelCase `columns` directly, as processing does. */
  updateItem: async (itemId: string, columns: object) => {
    await database.transaction().execute(async (transaction) => {
      const item = transaction.selectFrom('items').select('ownerId').where('id', '=', itemId);
      await lockUser(transaction, (await item.executeTakeFirstOrThrow()).ownerId);
      await transaction.updateTable('items').set(columns).where('id', '=', itemId).execute();
    });
  },
  writeMediaFile: (key: string, content: string | Buffer) => mediaStore.writeFile(key, content),
};
export type RemoteMembers = typeof members;

process.on('message', async ({ callId, methodName, parameters }) => {
  try {
    process.send({ callId, result: await members[methodName](...parameters) });
  } catch (error) {
    process.send({ callId, errorMessage: String(error) });
  }
});
process.on('disconnect', server.stop);

const methodNames = Object.keys(members).filter((name) => typeof members[name] === 'function');
process.send({ url: server.url, methodNames });
