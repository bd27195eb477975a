import { createReleasedDatabase } from '../../../test/releasedDatabase.ts';
import { getUrlKey } from '../../features/items/deduplicationKey.ts';
import { migrateDatabase } from '../migrateDatabase.ts';

const { database, services, insertItems, deleteDatabase } = await createReleasedDatabase('018-note-titles');
afterAll(deleteDatabase);

it('gives a link with a Latin-1 query the key that a new save of its URL has', async () => {
  const url = 'https://people.example/?name=M%FCller';
  const storedKey = getUrlKey('https://people.example/?name=M\uFFFDller');
  await insertItems([{ type: 'link', title: 'Müller', url, deduplicationKey: storedKey }]);

  await migrateDatabase(services);

  const { deduplicationKey } = await database.selectFrom('items').select('deduplicationKey').executeTakeFirstOrThrow();
  expect(deduplicationKey).toBe(getUrlKey(url));
  expect(deduplicationKey).not.toBe(storedKey);
});
