import { readFile } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';
import { pino } from 'pino';
import { createFakeAiService } from '../../test/fakeAiService.ts';
import { listTables } from '../../test/tables.ts';
import { createTemporaryStorage } from '../../test/temporaryStorage.ts';
import { systemClock } from '../clock.ts';
import { searchItems } from '../features/search/searchItems.ts';
import { connectDatabase } from './database.ts';
import { migrateDatabase } from './migrateDatabase.ts';
import { migrations } from './migrations/index.ts';

const { databaseUrl, deleteStorage } = await createTemporaryStorage();
const logger = pino({ level: 'silent' });
const database = connectDatabase(databaseUrl, logger);
const services = { database, logger, settings: { databaseUrl }, clock: systemClock, ai: createFakeAiService() };
afterAll(async () => {
  await database.destroy();
  await deleteStorage();
});

async function readRowsByTable() {
  const rowsByTable = new Map();
  for (const table of await listTables({ services }, 'public')) {
    rowsByTable.set(table, await database.selectFrom(table).selectAll().execute());
  }
  return rowsByTable;
}

describe('a database of schema 015', () => {
  let storedRowsByTable;

  beforeAll(async () => {
    await new Migrator({ db: database, provider: { getMigrations: async () => migrations } }).migrateTo('015-desktop');
    const statements = await readFile(new URL('../../test/fixtures/schema-015-rows.sql', import.meta.url), 'utf8');
    await sql.raw(statements).execute(database);
    storedRowsByTable = await readRowsByTable();

    await migrateDatabase(services);
  });

  it('keeps every row', async () => {
    const migratedRowsByTable = await readRowsByTable();

    expect(storedRowsByTable.get('items')).toHaveLength(6);
    for (const [table, storedRows] of storedRowsByTable) {
      const expectedRows = storedRows.map((row) => expect.objectContaining(row));
      expect(migratedRowsByTable.get(table)).toEqual(expect.arrayContaining(expectedRows));
    }
  });

  it('stays searchable', async () => {
    const user = storedRowsByTable.get('users').find(({ email }) => email === 'ana@example.com');

    const { results } = await searchItems(services, user, { q: 'stamps' });

    expect(results).toMatchObject([{ item: { title: 'Buy stamps' } }]);
  });
});
