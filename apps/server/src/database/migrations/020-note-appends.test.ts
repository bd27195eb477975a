import { createReleasedDatabase } from '../../../test/releasedDatabase.ts';
import { migrateDatabase } from '../migrateDatabase.ts';

const { database, services, insertItems, deleteDatabase } = await createReleasedDatabase('019-legacy-query-keys');
afterAll(deleteDatabase);

it('keeps a stored note, with no recorded appends', async () => {
  await insertItems([{ type: 'text', title: 'Lunch', note: 'Lunch\n\nPaid by card' }]);

  await migrateDatabase(services);

  const items = await database.selectFrom('items').select(['note', 'noteAppends']).execute();
  expect(items).toEqual([{ note: 'Lunch\n\nPaid by card', noteAppends: [] }]);
});
