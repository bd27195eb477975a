import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { INSUFFICIENT_PRIVILEGE_CODE } from '../../dev/databases.ts';
import { runAsUser } from '../../src/database/database.ts';
import { fillTables } from '../fillTables.ts';
import { insertRow, listTables } from '../tables.ts';
import { createLinkedUser } from '../testChat.ts';
import { startTestServer } from '../testServer.ts';
import { createScenario } from './scenario.ts';

const server = await startTestServer();
const { database } = server.services;
afterAll(server.stop);

await fillTables(server, await createLinkedUser(server, { plan: 'premium', digestEnabled: true }));
// This table has no owner, so `fillTables` does not fill it.
await insertRow(server, 'hostSchedules', { hostHash: 'hash', reservedUntil: new Date() });
const { users, itemId } = await createScenario(server);
const tables = await listTables(server, 'public');

/** Returns the number of rows that `statement` returns for `userId`. A table without a grant returns none. */
async function countRowsAsUser(userId, statement) {
  try {
    return (await runAsUser(database, userId, (transaction) => statement.execute(transaction))).rows.length;
  } catch (error) {
    if (error.code === INSUFFICIENT_PRIVILEGE_CODE) {
      return 0;
    }
    throw error;
  }
}

describe.each(tables)('%s', (table) => {
  const selectRows = sql`SELECT 1 FROM ${sql.table(table)}`;

  it('has a fixture row', async () => {
    expect((await selectRows.execute(database)).rows).not.toHaveLength(0);
  });

  it('shows no row to another user', async () => {
    expect(await countRowsAsUser(randomUUID(), selectRows)).toBe(0);
  });

  it('lets another user delete no row', async () => {
    expect(await countRowsAsUser(randomUUID(), sql`DELETE FROM ${sql.table(table)} RETURNING 1`)).toBe(0);
  });
});

it.each([
  ['owner', 1],
  ['member', 0],
  ['invitedPerson', 0],
])('shows the %s %i row of a shared item', async (role, expectedRowCount) => {
  expect(await countRowsAsUser(users[role].id, sql`SELECT 1 FROM items WHERE id = ${itemId}`)).toBe(expectedRowCount);
});
