import { sql } from 'kysely';
import { createSearchClient } from '../../../test/searchClient.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { runAsUser, type Transaction } from '../../database/database.ts';
import { findMatches } from '../search/findMatches.ts';
import { planUserSearch } from '../search/interpretQuery.ts';

const server = await startTestServer();
const client = createSearchClient(server);
afterAll(server.stop);

async function readTermCounts(ownerId: string) {
  const terms = await server.services.database
    .selectFrom('searchTerms')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .execute();
  return Object.fromEntries(terms.map(({ word, itemCount }) => [word, itemCount]));
}

/** `EXPLAIN` does not show the plan inside a function, but the connection's statistics count what it reads. */
async function readScanCounts(transaction: Transaction) {
  const { rows } = await sql<{ indexRowCount: number; sequentialScanCount: number }>`
    SELECT pg_stat_get_xact_tuples_returned('search_entries_text_index'::regclass)::integer AS index_row_count,
           pg_stat_get_xact_numscans('search_entries'::regclass)::integer AS sequential_scan_count
  `.execute(transaction);
  return rows[0];
}

describe('the pending list of the text index', () => {
  /** Returns the number of pages that the list had. */
  async function mergePendingList() {
    const query = sql`SELECT gin_clean_pending_list('search_entries_text_index')::integer AS page_count`;
    return (await query.execute(server.services.database)).rows[0].pageCount;
  }

  it('is empty after a save', async () => {
    await server.saveNote(await server.createUser(), 'Buy stamps');

    expect(await mergePendingList()).toBe(0);
  });

  it('holds a searchable entry if another transaction is merging it', async () => {
    const user = await server.createUser();

    await server.services.database.transaction().execute(async (transaction) => {
      await sql`SELECT pg_advisory_xact_lock(hashtextextended('pending_entries', 0))`.execute(transaction);
      await server.saveNote(user, 'Buy stamps');
    });

    expect(await client.searchTitles(user, 'buy sta')).toEqual(['Buy stamps']);
    expect(await mergePendingList()).toBe(1);
  });
});

it('makes a note searchable when it is saved', async () => {
  const user = await server.createUser();

  await server.saveNote(user, 'Buy stamps');

  expect(await client.searchTitles(user, 'stamps')).toEqual(['Buy stamps']);
});

it('replaces the words of an edited item', async () => {
  const user = await server.createUser();
  const item = await server.saveNote(user, 'Buy stamps');

  await server.editItem(user, item.id, { note: 'Buy milk', addedTags: ['errands'] });

  expect(await client.searchTitles(user, 'stamps')).toEqual([]);
  expect(await client.searchTitles(user, 'milk errands')).toEqual(['Buy milk']);
});

describe('an item in Trash', () => {
  let user;
  let item;
  beforeEach(async () => {
    user = await server.createUser();
    await server.saveNote(user, 'Buy milk');
    item = await server.saveNote(user, 'Buy stamps');
    await server.editItem(user, item.id, { isDeleted: true });
  });

  it('is not found', async () => {
    expect((await client.searchItems(user, 'stamps')).total).toBe(0);
  });

  it('is found after it is restored', async () => {
    await server.editItem(user, item.id, { isDeleted: false });

    expect(await client.searchTitles(user, 'stamps')).toEqual(['Buy stamps']);
  });

  it('leaves none of its words in the vocabulary', async () => {
    expect(await readTermCounts(user.id)).toEqual({ '*': 1, buy: 1, milk: 1 });
  });
});

it('counts the items of each word', async () => {
  const user = await server.createUser();

  await server.saveNote(user, 'Buy milk');
  await server.saveNote(user, 'Buy more milk, milk');

  expect(await readTermCounts(user.id)).toEqual({ '*': 2, buy: 2, milk: 2, more: 1 });
});

it('indexes the first 200,000 characters of an item', async () => {
  const documentText = `${'x '.repeat(99_995)}included excluded`;

  const user = await client.createLibrary([{ title: 'Manual', documentText }]);

  expect(await client.searchTitles(user, 'included')).toEqual(['Manual']);
  expect(await client.searchTitles(user, 'excluded')).toEqual([]);
});

it('indexes an item with more distinct words than a tsvector holds', async () => {
  const getSyllable = (index: number) => String.fromCodePoint(0xac00 + (index % 11_172));
  const words = Array.from({ length: 50_000 }, (_, index) => getSyllable(index) + getSyllable(index >> 8).repeat(2));

  const user = await client.createLibrary([{ title: 'Word list', documentText: words.join(' ') }]);

  expect(await client.searchTitles(user, words[100])).toEqual(['Word list']);
});

it('reads only the matching rows, from the text index, under the restricted role', async () => {
  const items = [{ title: 'Soup', note: 'saffron' }, { title: 'Stew' }, { title: 'Salad' }];
  const user = await client.createLibrary(items, { id: '00000000-0000-4000-8000-000000000001' });
  await client.createLibrary(items, { id: 'ffffffff-0000-4000-8000-000000000001' });
  const { plans } = planUserSearch(server.services, user, { q: 'saffron' });

  const [before, after] = await runAsUser(server.services.database, user.id, async (transaction) => {
    const initialCounts = await readScanCounts(transaction);
    await findMatches(transaction, plans, { ownerId: user.id, maxMatchCount: 20 });
    return [initialCounts, await readScanCounts(transaction)];
  });

  expect(after.indexRowCount - before.indexRowCount).toBe(1);
  expect(after.sequentialScanCount - before.sequentialScanCount).toBe(0);
});
