import { randomUUID } from 'node:crypto';
import { Migrator } from 'kysely';
import { pino } from 'pino';
import { createTemporaryStorage } from '../../../test/temporaryStorage.ts';
import { getUrlKey } from '../../features/items/deduplicationKey.ts';
import { connectDatabase } from '../database.ts';
import { migrateDatabase } from '../migrateDatabase.ts';
import { migrations } from './index.ts';

const CHAT_URL = 'https://chat.example/#@ana';
const DIAGRAM_URL = 'https://draw.example/#G1x7KpQ2mZr9TbWc4YhN';
/** At schema 015, the key of each URL above was that of the URL without its fragment. */
const STORED_LINKS = [
  { title: 'Chat', url: CHAT_URL, deduplicationKey: getUrlKey('https://chat.example/') },
  { title: 'Short link', destinationUrl: CHAT_URL, destinationKey: getUrlKey('https://chat.example/') },
  { title: 'Diagram', url: DIAGRAM_URL, deduplicationKey: getUrlKey('https://draw.example/') },
  { title: 'Diagram, saved again', url: DIAGRAM_URL, deduplicationKey: getUrlKey(DIAGRAM_URL) },
];

const { databaseUrl, deleteStorage } = await createTemporaryStorage();
const logger = pino({ level: 'silent' });
const database = connectDatabase(databaseUrl, logger);
afterAll(async () => {
  await database.destroy();
  await deleteStorage();
});

beforeAll(async () => {
  await new Migrator({ db: database, provider: { getMigrations: async () => migrations } }).migrateTo('015-desktop');
  const createdAt = new Date();
  const { id: ownerId } = await database
    .insertInto('users')
    .values({ email: 'ana@example.com', locale: 'en', timezone: 'UTC', createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  const columns = { ownerId, type: 'link', source: 'app', createdAt, updatedAt: createdAt } as const;
  const rows = STORED_LINKS.map((link) => ({ id: randomUUID(), ...columns, ...link }));
  await database.insertInto('items').values(rows).execute();

  await migrateDatabase({ database, logger, settings: { databaseUrl } });
});

function readItem(title: string) {
  return database.selectFrom('items').selectAll().where('title', '=', title).executeTakeFirstOrThrow();
}

it('gives a stored link the key that a new save of its URL has', async () => {
  expect((await readItem('Chat')).deduplicationKey).toBe(getUrlKey(CHAT_URL));
});

it("updates the key of a short link's destination", async () => {
  expect((await readItem('Short link')).destinationKey).toBe(getUrlKey(CHAT_URL));
});

it('keeps a key whose replacement belongs to another item', async () => {
  expect((await readItem('Diagram')).deduplicationKey).toBe(getUrlKey('https://draw.example/'));
});
