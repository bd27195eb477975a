import { randomUUID } from 'node:crypto';
import type { SearchPage } from '@save-search/contract';
import { TAXONOMIES } from '@save-search/locales/taxonomy';
import { searchCachedItems } from '@save-search/text';
import { createSearchClient } from '../../../test/searchClient.ts';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
const client = createSearchClient(server);

beforeAll(() => server.clock.setTime('2026-09-16T10:00:00Z'));
afterAll(server.stop);

describe('matching', () => {
  let user: TestUser;

  beforeAll(async () => {
    user = await client.createLibrary([
      {
        title: 'Café Aurora',
        type: 'photo',
        ocrText: 'Coffee 5,60 TOTAL 18.40',
        ocrAlternateTexts: ['Nata'],
        tags: ['receipt'],
        createdAt: new Date('2026-06-14T12:00Z'),
      },
      {
        title: 'Mercado Sul',
        type: 'photo',
        ocrText: 'TOTAL 1.234,50',
        tags: ['receipt'],
        createdAt: new Date('2026-08-01T12:00Z'),
      },
      { title: 'Landlord', type: 'voice', transcript: 'The boiler keeps running at night' },
      {
        title: 'Dinner',
        type: 'link',
        url: 'https://www.kitchen.example/cr%C3%A8me-pasta',
        articleText: 'A restaurant classic',
        createdAt: new Date('2026-09-15T12:00Z'),
      },
      {
        title: 'Contract',
        type: 'document',
        fileName: 'RentalAgreement_2027.pdf',
        documentText: `${'Terms apply. '.repeat(2000)} The deposit is due.\nRésumé`,
      },
      { title: 'Viewpoint', type: 'location', placeName: 'Miradouro da Graça', placeAddress: 'Lisboa' },
      { title: 'Router', note: 'Wi-Fi password is under the router' },
      { title: 'Wedding', note: 'Hire a photo booth 🎉' },
      { title: 'Car', note: 'Update the sat nav. It may take an hour' },
      { title: 'Hindi', note: 'मेरी पसंदीदा किताबें यहाँ हैं।' },
      { title: 'Arabic', note: 'فَاتُورَة المطعم' },
    ]);
  });

  const cases: [string, string[]][] = [
    ['aurora', ['Café Aurora']],
    ['CAFE', ['Café Aurora']],
    ['coff', ['Café Aurora']],
    ['aur coff', ['Café Aurora']],
    ['18,40', ['Café Aurora']],
    ['1234.50', ['Mercado Sul']],
    ['18.41', []],
    ['runs', ['Landlord']],
    ['resturant', ['Dinner']],
    ['bolier', ['Landlord']],
    ['crème', ['Dinner']],
    ['https://kitchen.example/cr%C3%A8me-pasta', ['Dinner']],
    ['agreement', ['Contract']],
    ['deposit', ['Contract']],
    ['graca lisboa', ['Viewpoint']],
    ['wifi', ['Router']],
    ['wi-fi', ['Router']],
    ['wifi password cottage', ['Router']],
    ['what is the wifi password at the cottage?', ['Router']],
    ['coffee total', ['Café Aurora']],
    ['boiler repair', ['Landlord']],
    ['किताब', ['Hindi']],
    ['فاتوره', ['Arabic']],
    ['🎉', ['Wedding']],
    ['photo booth', ['Wedding']],
    ['sat nav', ['Car']],
    ['may', ['Car']],
    ['receipts from last June', ['Café Aurora']],
    ['voice notes this week', ['Landlord']],
    ['that pasta link from yesterday', ['Dinner']],
    ['#receipt photos 2026', ['Mercado Sul', 'Café Aurora']],
    ['"boiler" & !(night):*', ['Landlord']],
    ["'; DROP TABLE items; --", []],
    ['& | ! <-> \\ % _ ""', []],
    ['', []],
    ['xqzvw', []],
  ];

  it.each(cases)('finds for %j the items %j', async (query, expectedTitles) => {
    expect(await client.searchTitles(user, query)).toEqual(expectedTitles);
  });

  it.each(cases)('gives the same results offline for %j', async (q) => {
    const context = { locale: user.locale, timezone: user.timezone, now: server.clock.getNow() };
    const { results, parsedQuery } = await client.searchItems(user, q);

    const offline = searchCachedItems(await server.listItems(user), { q }, context);

    expect(offline.parsedQuery).toEqual(parsedQuery);
    expect(offline.items.map((item) => ({ item, ...offline.describeMatch(item) }))).toMatchObject(results);
  });

  it('corrects a typo in the first letter', async () => {
    expect(await client.searchTitles(user, 'koffee')).toEqual(['Café Aurora']);
  });

  it('names the field of the snippet and marks the match', async () => {
    const { results } = await client.searchItems(user, 'aurora coffee');

    expect(results[0]).toMatchObject({
      titleRanges: [{ start: 5, end: 11 }],
      snippet: { field: 'ocrText', text: 'Coffee 5,60 TOTAL 18.40', ranges: [{ start: 0, end: 6 }] },
      matchedWords: ['aurora', 'coffee'],
    });
  });

  it('takes the snippet from the end of a long document', async () => {
    const { results } = await client.searchItems(user, 'deposit');

    expect(results[0].snippet.text).toBe('…apply. Terms apply. The deposit is due. Résumé');
  });

  it('gives a snippet for an accented word at the end of a long document', async () => {
    const { results } = await client.searchItems(user, 'resume');

    expect(results[0].snippet.text).toBe('…The deposit is due. Résumé');
  });

  it('finds a word of an alternate OCR pass without showing that pass', async () => {
    const { results } = await client.searchItems(user, 'nata');

    expect(results).toMatchObject([{ item: { title: 'Café Aurora' }, snippet: null }]);
  });

  it('reports no filter after the fallback to plain keywords', async () => {
    expect((await client.searchItems(user, 'photo booth')).parsedQuery).toEqual({ text: 'photo booth' });
  });

  it('reports the parsed filters if nothing is found either way', async () => {
    expect((await client.searchItems(user, 'boiler photos')).parsedQuery).toEqual({ text: 'boiler', type: 'photo' });
  });

  it('drops a parsed filter whose chip was removed', async () => {
    const page = await client.searchItems(user, 'receipt photos from last June', { ignoredFilters: 'date' });

    expect(page.parsedQuery).toEqual({ text: 'receipt', type: 'photo' });
    expect(page.total).toBe(2);
  });

  it('searches plain keywords once the only chip of a query without text is removed', async () => {
    expect(await client.searchTitles(user, 'photos', { ignoredFilters: 'type' })).toEqual(['Wedding']);
  });

  it.each([
    [{ dateFrom: '2026-07-01T00:00:00Z' }, ['Mercado Sul']],
    [{ tag: 'RECEIPT', dateTo: '2026-07-01T00:00:00Z' }, ['Café Aurora']],
    [{ type: 'link' }, []],
    [{ source: 'import' }, []],
  ])('applies the Library filters %j', async (filters, expectedTitles) => {
    expect(await client.searchTitles(user, 'total', filters)).toEqual(expectedTitles);
  });

  it('refuses a query of more than 500 characters', async () => {
    const response = await server.sendRequest(user, 'GET', `/api/v1/search?q=${'a'.repeat(501)}`);

    expect(response.status).toBe(400);
    expect(response.body.error.message).toContain('500');
  });

  it('hides the items from a user whose lexemes have the same prefix', async () => {
    const id = user.id.slice(0, 8) + randomUUID().slice(8);
    const otherUser = await client.createLibrary([{ title: 'My coffee' }], { id });

    expect(await client.searchItems(otherUser, 'coffee')).toMatchObject({
      total: 1,
      results: [{ item: { title: 'My coffee' } }],
    });
  });
});

describe('receipts of a period', () => {
  it.each([
    ['en', 'receipts'],
    ['es', 'recibos'],
    ['pt', 'recibos'],
    ['fr', 'reçus'],
    ['de', 'Belege'],
    ['it', 'ricevute'],
    ['nl', 'bonnen'],
    ['id', 'struk'],
    ['hi', 'रसीदें'],
    ['ar', 'الإيصالات'],
  ] as const)('are selected in %s by the automatic tag', async (locale, word) => {
    const tag = TAXONOMIES[locale].formNames.receipt;
    const user = await client.createLibrary([{ title: 'Bakery', tags: [tag] }, { title: word }], { locale });

    expect(await client.searchItems(user, `${word} today`)).toMatchObject({ parsedQuery: { tag }, total: 1 });
  });

  it('are found by the keyword if none has the tag', async () => {
    const oldItem = { title: 'Old receipt', createdAt: new Date('2026-01-01') };
    const user = await client.createLibrary([{ title: 'Taxi receipt' }, oldItem]);

    expect(await client.searchTitles(user, 'receipts from today')).toEqual(['Taxi receipt']);
  });
});

describe('word forms', () => {
  it.each([
    ['en', 'cities', 'city'],
    ['es', 'recetas', 'receta'],
    ['pt', 'receitas', 'receita'],
    ['fr', 'recettes', 'recette'],
    ['de', 'Häuser', 'Haus'],
    ['it', 'ricette', 'ricetta'],
    ['nl', 'boeken', 'boek'],
    ['id', 'beli', 'membeli'],
    ['hi', 'किताबों', 'किताबें'],
    ['ar', 'مطعم', 'بالمطعم'],
    ['ar', 'الفاتورة', 'فاتورة'],
    ['de', 'baking', 'bake'],
  ] as const)('finds in %s for %s the word %s', async (locale, query, title) => {
    const user = await client.createLibrary([{ title }], { locale });

    expect(await client.searchTitles(user, query)).toEqual([title]);
  });
});

describe('ranking', () => {
  it('ranks a title above a tag, and a tag above other text', async () => {
    const user = await client.createLibrary([
      { title: 'In note', note: 'garden' },
      { title: 'Garden' },
      { title: 'In tag', tags: ['garden'] },
    ]);

    expect(await client.searchTitles(user, 'garden')).toEqual(['Garden', 'In tag', 'In note']);
  });

  it('ranks a whole word above a completion', async () => {
    const user = await client.createLibrary([{ title: 'Carpet' }, { title: 'Car insurance renewal' }]);

    expect(await client.searchTitles(user, 'car')).toEqual(['Car insurance renewal', 'Carpet']);
  });

  it('ranks a rare word of a question above a common one', async () => {
    const user = await client.createLibrary([
      { title: 'Book a table' },
      { title: 'Book a taxi' },
      { title: 'Book club' },
      { title: 'The number of our dentist' },
    ]);

    const [firstTitle] = await client.searchTitles(user, 'how do I book the dentist?');

    expect(firstTitle).toBe('The number of our dentist');
  });

  it('returns each match on exactly one page', async () => {
    const user = await client.createLibrary(['Soup 1', 'Soup 2', 'Soup 3'].map((title) => ({ title })));

    const pages: SearchPage[] = [
      await client.searchItems(user, 'soup', { limit: '2' }),
      await client.searchItems(user, 'soup', { limit: '2', offset: '2' }),
    ];

    expect(pages).toMatchObject([
      { total: 3, nextOffset: 2 },
      { total: 3, nextOffset: null },
    ]);
    expect(pages.flatMap((page) => page.results.map(({ item }) => item.title)).sort()).toEqual([
      'Soup 1',
      'Soup 2',
      'Soup 3',
    ]);
  });
});
