import { createReleasedDatabase } from '../../../test/releasedDatabase.ts';
import { migrateDatabase } from '../migrateDatabase.ts';

const LONG_LINE = 'a'.repeat(75);

const { database, services, insertItems, deleteDatabase } = await createReleasedDatabase('017-references');
afterAll(deleteDatabase);

beforeAll(async () => {
  await insertItems([
    { note: '#diet\nSoup', derivedTitle: '#diet', title: '#diet', isTitleProvisional: true },
    { note: '#diet\nBread', derivedTitle: '#diet', title: 'Sunday', isTitleProvisional: false },
    {
      note: `${LONG_LINE} #apartment`,
      derivedTitle: `${LONG_LINE}…`,
      title: `${LONG_LINE}…`,
      isTitleProvisional: true,
    },
  ]);
  await migrateDatabase(services);
});

function readTitles(note: string) {
  return database.selectFrom('items').select(['title', 'derivedTitle']).where('note', '=', note).executeTakeFirst();
}

it('removes the tags from a derived title', async () => {
  expect(await readTitles('#diet\nSoup')).toEqual({ title: 'Soup', derivedTitle: 'Soup' });
});

it('keeps a title that the user chose', async () => {
  expect(await readTitles('#diet\nBread')).toEqual({ title: 'Sunday', derivedTitle: 'Bread' });
});

it('completes a title that was cut before its tag', async () => {
  expect(await readTitles(`${LONG_LINE} #apartment`)).toEqual({ title: LONG_LINE, derivedTitle: LONG_LINE });
});
