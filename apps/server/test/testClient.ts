import { randomUUID } from 'node:crypto';
import type { Item, ItemEdit } from '@save-search/contract';
import { runAsUser } from '../src/database/database.ts';
import type { User } from '../src/database/tables/accounts.ts';
import { lockUser } from '../src/features/accounts/users.ts';
import { createSession } from '../src/features/auth/sessions.ts';
import type { Services } from '../src/services.ts';
import { buildRequest } from './buildRequest.ts';

export type TestUser = User & { sessionToken: string };

export function buildReadyNoteColumns(owner: User, now: Date) {
  return { ownerId: owner.id, type: 'text', source: 'app', status: 'ready', createdAt: now, updatedAt: now } as const;
}

/** Calls the API as a client does. */
export function createTestClient(services: Pick<Services, 'database' | 'clock' | 'settings'>) {
  const { database, clock, settings } = services;

  /** Creates a signed-in user. `{ plan: 'premium' }` gives a premium plan without an expiry. */
  async function createUser(columns: Partial<User> = {}): Promise<TestUser> {
    const user = await database
      .insertInto('users')
      .values({
        email: `${randomUUID()}@example.com`,
        locale: 'en',
        timezone: 'UTC',
        createdAt: clock.getNow(),
        ...columns,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { ...user, sessionToken: await createSession(services, user.id) };
  }

  /** Sets columns that no route changes, such as the plan. */
  async function updateUser(user: TestUser, columns: Partial<User>) {
    await database.updateTable('users').set(columns).where('id', '=', user.id).execute();
  }

  /** Sets camelCase `columns` directly, as processing does. */
  async function updateItem(itemId: string, columns: object) {
    await database.transaction().execute(async (transaction) => {
      const item = transaction.selectFrom('items').select('ownerId').where('id', '=', itemId);
      await lockUser(transaction, (await item.executeTakeFirstOrThrow()).ownerId);
      await transaction.updateTable('items').set(columns).where('id', '=', itemId).execute();
    });
  }

  /** A null `user` is anonymous. A Buffer is sent as it is, and any other body as JSON. */
  async function sendRequest(user: { sessionToken: string } | null, method: string, path: string, body?: object) {
    const headers: Record<string, string> = user ? { authorization: `Bearer ${user.sessionToken}` } : {};
    const response = await fetch(new URL(path, settings.publicUrl), buildRequest(method, headers, body));
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  /** Returns the response's body, and throws for an error status. */
  async function callApi(...request: Parameters<typeof sendRequest>) {
    const { status, body } = await sendRequest(...request);
    if (status >= 400) {
      throw new Error(`${request[1]} ${request[2]} returned ${status}: ${JSON.stringify(body)}`);
    }
    return body;
  }

  async function saveFile(user: TestUser, content: Buffer, fileName: string, mimeType = ''): Promise<Item> {
    const upload = { id: randomUUID(), fileName, mimeType, sizeBytes: content.length };
    const { uploadUrl } = await callApi(user, 'POST', '/api/v1/uploads', upload);
    return callApi(null, 'PUT', uploadUrl, content);
  }

  /** Inserts `itemCount` ready notes directly, without indexing them, to fill a quota. */
  async function fillLibrary(user: TestUser, itemCount: number) {
    const note = buildReadyNoteColumns(user, clock.getNow());
    const rows = Array.from({ length: itemCount }, (_, index) => ({
      ...note,
      id: randomUUID(),
      title: `Note ${index}`,
    }));
    await runAsUser(database, user.id, (transaction) => transaction.insertInto('items').values(rows).execute());
  }

  return {
    createUser,
    updateUser,
    updateItem,
    sendRequest,
    callApi,
    saveFile,
    fillLibrary,
    getAccount: (user: TestUser) => callApi(user, 'GET', '/api/v1/account'),
    listReminders: async (user: TestUser) => (await callApi(user, 'GET', '/api/v1/reminders')).reminders,
    saveNote: (user: TestUser, note: string, fields = {}): Promise<Item> =>
      callApi(user, 'POST', '/api/v1/items', { id: randomUUID(), type: 'text', note, ...fields }),
    saveLink: (user: TestUser, url: string, fields = {}): Promise<Item> =>
      callApi(user, 'POST', '/api/v1/items', { id: randomUUID(), type: 'link', url, ...fields }),
    getItem: (user: TestUser, itemId: string): Promise<Item> => callApi(user, 'GET', `/api/v1/items/${itemId}`),
    editItem: (user: TestUser, itemId: string, edit: ItemEdit): Promise<Item> =>
      callApi(user, 'PATCH', `/api/v1/items/${itemId}`, edit),
    listItems: async (user: TestUser, query: Record<string, string> = {}): Promise<Item[]> =>
      (await callApi(user, 'GET', `/api/v1/items?${new URLSearchParams(query)}`)).items,
  };
}
