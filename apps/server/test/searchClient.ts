import { randomUUID } from 'node:crypto';
import type { ItemSummary, SearchPage } from '@save-search/contract';
import { runAsUser } from '../src/database/database.ts';
import type { User } from '../src/database/tables/accounts.ts';
import type { NewItemRow } from '../src/database/tables/items.ts';
import { encodeEmbedding } from '../src/features/indexing/embeddings.ts';
import { indexItems } from '../src/features/indexing/indexItems.ts';
import { addItemTags } from '../src/features/items/itemTags.ts';
import { buildReadyNoteColumns, type TestUser } from './testClient.ts';
import type { TestServer } from './testServer.ts';

type LibraryItem = Partial<NewItemRow> & { title: string; tags?: string[]; embedding?: number[] };

export function createSearchClient(server: TestServer) {
  /** Creates a user whose `items` are already processed and indexed. */
  async function createLibrary(items: LibraryItem[], userColumns: Partial<User> = {}) {
    const user = await server.createUser(userColumns);
    const now = server.clock.getNow();
    const defaults = buildReadyNoteColumns(user, now);
    await runAsUser(server.services.database, user.id, async (transaction) => {
      for (const { tags = [], embedding, ...columns } of items) {
        const itemId = columns.id ?? randomUUID();
        await transaction
          .insertInto('items')
          .values({ ...defaults, ...columns, id: itemId })
          .execute();
        await addItemTags(
          transaction,
          user.id,
          tags.map((name) => ({ itemId, name, origin: 'user', addedAt: now })),
        );
        await indexItems(transaction, [itemId]);
        if (embedding) {
          const row = { itemId, ownerId: user.id, embedding: encodeEmbedding(Float32Array.from(embedding)) };
          await transaction.insertInto('itemEmbeddings').values(row).execute();
        }
      }
    });
    return user;
  }

  function searchItems(user: TestUser, q: string, parameters: Record<string, string> = {}): Promise<SearchPage> {
    return server.callApi(user, 'GET', `/api/v1/search?${new URLSearchParams({ q, ...parameters })}`);
  }

  async function searchTitles(...request: Parameters<typeof searchItems>) {
    return (await searchItems(...request)).results.map(({ item }) => item.title);
  }

  async function listRelatedTitles(user: TestUser, q: string) {
    const { items } = await server.callApi(user, 'GET', `/api/v1/search/related?${new URLSearchParams({ q })}`);
    return items.map((item: ItemSummary) => item.title);
  }

  return { createLibrary, searchItems, searchTitles, listRelatedTitles };
}
