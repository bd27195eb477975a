import { jest } from '@jest/globals';
import { createSearchClient } from '../../../test/searchClient.ts';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { createEncoder } from '../../adapters/ai/embeddings/encoder.ts';

const FOOD_EMBEDDING = [1, 0, 0];
const TRAVEL_EMBEDDING = [0, 1, 0];
const UNRELATED_EMBEDDING = [0, 0, 1];

const server = await startTestServer();
const client = createSearchClient(server);
let user: TestUser;

function stubQueryEmbedding(embedding: number[]) {
  return jest.spyOn(server.services.ai, 'embedText').mockResolvedValueOnce(Float32Array.from(embedding));
}

beforeAll(async () => {
  user = await client.createLibrary([
    { title: 'Shakshuka', type: 'link', embedding: FOOD_EMBEDDING },
    { title: 'Dinner reservation', embedding: FOOD_EMBEDDING },
    { title: 'Hotel reservation', embedding: TRAVEL_EMBEDDING },
    { title: 'Lasagne', embedding: FOOD_EMBEDDING, deletedAt: new Date() },
  ]);
  await client.createLibrary([{ title: 'Risotto of another user', embedding: FOOD_EMBEDDING }]);
});
afterEach(() => jest.restoreAllMocks());
afterAll(server.stop);

describe('search', () => {
  it.each([
    [FOOD_EMBEDDING, ['Dinner reservation', 'Hotel reservation']],
    [TRAVEL_EMBEDDING, ['Hotel reservation', 'Dinner reservation']],
  ])('orders equal answers to a question by their similarity to %j', async (embedding, expectedTitles) => {
    stubQueryEmbedding(embedding);

    expect(await client.searchTitles(user, 'which reservation did we make?')).toEqual(expectedTitles);
  });

  it.each(['reservation', 'hotel reservation', 'doctor who episodes'])(
    'does not call the model for %j',
    async (query) => {
      const embedText = stubQueryEmbedding(FOOD_EMBEDDING);

      await client.searchItems(user, query);

      expect(embedText).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['fails', () => Promise.reject(new Error('The worker exited'))],
    ['never answers', () => new Promise<never>(() => undefined)],
  ])('answers a question by its keywords if the model %s', async (_name, embedText) => {
    jest.spyOn(server.services.ai, 'embedText').mockImplementation(embedText);

    expect(await client.searchTitles(user, 'which hotel did we book?')).toEqual(['Hotel reservation']);
  });

  it('searches plain keywords if the parser fails', async () => {
    jest.spyOn(server.services.ai, 'parseQuery').mockImplementation(() => {
      throw new Error('The grammar is invalid');
    });

    expect(await client.searchTitles(user, 'hotel')).toEqual(['Hotel reservation']);
  });
});

describe('Related', () => {
  it("lists the user's similar items outside Trash that are not keyword matches", async () => {
    stubQueryEmbedding(FOOD_EMBEDDING);

    expect(await client.listRelatedTitles(user, 'dinner')).toEqual(['Shakshuka']);
  });

  it('applies the parsed filters', async () => {
    stubQueryEmbedding(FOOD_EMBEDDING);

    expect(await client.listRelatedTitles(user, 'notes about eating')).toEqual(['Dinner reservation']);
  });

  it('is empty if no item reaches the threshold', async () => {
    stubQueryEmbedding(UNRELATED_EMBEDDING);

    expect(await client.listRelatedTitles(user, 'quantum physics')).toEqual([]);
  });

  it('is empty if the model fails', async () => {
    jest.spyOn(server.services.ai, 'embedText').mockRejectedValue(new Error('The worker exited'));

    expect(await client.listRelatedTitles(user, 'dinner')).toEqual([]);
  });
});

describe('Related, with the real encoder', () => {
  const encoder = createEncoder();
  let owner: TestUser;

  beforeAll(async () => {
    const items = [
      {
        title: 'Weeknight shakshuka',
        note: 'Eggs poached in a spiced tomato sauce, ready in thirty minutes. Serve with bread.',
      },
      { title: 'Rental agreement', note: 'The monthly rent is due on the first day. The deposit is two months.' },
      { title: 'Wifi password', note: 'xK29fjq8' },
    ];
    const embedItem = async (item: (typeof items)[number]) => ({
      ...item,
      embedding: [...(await encoder.embedText(`${item.title}\n${item.note}`))],
    });
    owner = await client.createLibrary(await Promise.all(items.map(embedItem)));
  });
  afterAll(() => encoder.close());

  it.each([
    ['dinner ideas', ['Weeknight shakshuka']],
    ['apartment lease', ['Rental agreement']],
    ['qqqq', []],
    ['asdf', []],
  ])('lists for %j the items %j', async (query, expectedTitles) => {
    jest.spyOn(server.services.ai, 'embedText').mockImplementation(encoder.embedText);

    expect(await client.listRelatedTitles(owner, query)).toEqual(expectedTitles);
  });
});
