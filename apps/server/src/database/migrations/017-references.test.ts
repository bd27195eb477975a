import { createReleasedDatabase } from '../../../test/releasedDatabase.ts';
import { getUrlKey } from '../../features/items/deduplicationKey.ts';
import { migrateDatabase } from '../migrateDatabase.ts';

const CHAT_URL = 'https://chat.example/#@ana';
const DIAGRAM_URL = 'https://draw.example/#G1x7KpQ2mZr9TbWc4YhN';
/** At schema 015, the key of each URL above was that of the URL without its fragment. */
const STORED_LINKS = [
  { title: 'Chat', url: CHAT_URL, deduplicationKey: getUrlKey('https://chat.example/') },
  { title: 'Short link', destinationUrl: CHAT_URL, destinationKey: getUrlKey('https://chat.example/') },
  { title: 'Diagram', url: DIAGRAM_URL, deduplicationKey: getUrlKey('https://draw.example/') },
  { title: 'Diagram, saved again', url: DIAGRAM_URL, deduplicationKey: getUrlKey(DIAGRAM_URL) },
];

const { database, services, insertItems, deleteDatabase } = await createReleasedDatabase('015-desktop');
afterAll(deleteDatabase);

beforeAll(async () => {
  await insertItems(STORED_LINKS.map((link) => ({ type: 'link', ...link })));
  await migrateDatabase(services);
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
