import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { createFakeAiService } from '../../test/fakeAiService.ts';
import { createReleasedDatabase } from '../../test/releasedDatabase.ts';
import { listTables } from '../../test/tables.ts';
import { systemClock } from '../clock.ts';
import { searchItems } from '../features/search/searchItems.ts';
import { migrateDatabase } from './migrateDatabase.ts';

const { database, services, deleteDatabase } = await createReleasedDatabase('015-desktop');
afterAll(deleteDatabase);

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
    const searchServices = { ...services, clock: systemClock, ai: createFakeAiService() };

    const { results } = await searchItems(searchServices, user, { q: 'stamps' });

    expect(results).toMatchObject([{ item: { title: 'Buy stamps' } }]);
  });
});
