import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { runAsUser } from '../../src/database/database.ts';
import { startTestServer } from '../testServer.ts';
import { createScenario, insertRow } from './scenario.ts';

const INSUFFICIENT_PRIVILEGE_CODE = '42501';

const server = await startTestServer();
const { database } = server.services;
afterAll(server.stop);

const { users, itemId, importId } = await createScenario(server);
const now = new Date();
const id = randomUUID();
const bytes = Buffer.from('content');
const owned = { owner_id: users.owner.id };
const ofItem = { ...owned, item_id: itemId };

/** One row for each table that the scenario leaves empty. */
const SAMPLE_ROWS = {
  applied_edits: { ...ofItem, edit_id: id },
  billing_customers: { ...owned, customer_id: id },
  desktop_tokens: { ...owned, seed: id, token_hash: 'hash' },
  digest_schedules: owned,
  host_schedules: { host_hash: 'hash', reserved_until: now },
  import_records: { ...owned, import_id: importId, record_index: 0, title: '', created_at: now, content: '{}' },
  inbound_messages: { ...owned, id, status: 'done', kind: 'text', is_forwarded: false, sent_at: now, received_at: now },
  item_embeddings: { ...ofItem, embedding: bytes },
  link_codes: { ...owned, code_hash: 'hash', expires_at: now },
  magic_links: { token_hash: 'hash', code_hash: 'hash', email: users.owner.email, expires_at: now },
  message_items: { ...ofItem, message_id: id },
  notifications: { ...owned, id, kind: 'digest', created_at: now },
  outbound_messages: { ...owned, id, content: '{}', expires_at: now },
  page_captures: { ...ofItem, html: bytes },
  pending_files: { ...ofItem, content: bytes },
  push_devices: { ...owned, session_id: users.owner.sessionToken.split('.')[0], device: '{}', registered_at: now },
  quota_warnings: owned,
  send_buckets: { name: 'recipient', subject_hash: 'hash', refilled_at: now },
  subscriptions: { ...owned, id, status: 'paid', billing_period: 'yearly', period_ends_at: now, created_at: now },
  tag_removals: { ...ofItem, name_key: 'news', removed_at: now },
};

for (const [table, row] of Object.entries(SAMPLE_ROWS)) {
  await insertRow(server, table, row);
}

const tables = (await database.introspection.getTables())
  .filter(({ schema }) => schema === 'public')
  .map(({ name }) => name);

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

  it('has a row in the scenario or in SAMPLE_ROWS', async () => {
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
