import { computeDotProduct } from '../embeddings/vectors.ts';
import { createTagger } from './tagger.ts';

const tagger = createTagger();
afterAll(() => tagger.close());

async function suggestTags({ title = '', text = '', ...overrides }) {
  return tagger.suggestTags({
    type: 'text',
    title,
    text,
    url: null,
    mimeType: null,
    aspectRatio: null,
    isReceipt: false,
    embedding: await tagger.embedText(`${title} ${text}`),
    locale: 'en',
    existingTags: [],
    ...overrides,
  });
}

function buildTags(...names) {
  return names.map((name) => ({ name, examples: [] }));
}

describe('embedText', () => {
  it.each(['dinner ideas', 'pasta recipe', 'hotel in Lisbon', 'dog', 'WIFI PASSWORD'])(
    'embeds "%s" at unit length',
    async (text) => {
      const embedding = await tagger.embedText(text);

      expect(computeDotProduct(embedding, embedding)).toBeCloseTo(1);
    },
  );

  it.each([
    '',
    ' \n',
    '12345',
    '🎉',
    'xqzvw kjhg',
    'ideas para cenar',
    'Milch kaufen',
    'वजन कैसे घटाएं',
    'وصفة كيك',
    'Le gouvernement a présenté mercredi un projet de loi qui doit simplifier les démarches des petites entreprises dès le mois de janvier.',
  ])('returns null for %j', async (text) => {
    expect(await tagger.embedText(text)).toBeNull();
  });

  it('embeds the beginning of a very long text', async () => {
    expect(await tagger.embedText('The train leaves in the morning. 🚆 '.repeat(10_000))).toHaveLength(512);
  });
});

describe('topics', () => {
  it.each([
    ['en', 'Whisk two eggs with a cup of flour and bake for 20 minutes', 'recipe'],
    ['en', 'Three days in Kyoto: where to stay and what to see', 'travel'],
    ['en', 'Understanding Closures In JavaScript', 'programming'],
    ['en', 'Remember to return the library card on Monday', 'to-do'],
    ['es', 'Vuelos baratos y hoteles en Sevilla', 'viajes'],
    ['pt', 'Marcar consulta com o dentista', 'saúde'],
    ['fr', 'Déclarer mes impôts avant la fin du mois', 'finances'],
    ['de', 'Zahnarzt Termin', 'Gesundheit'],
    ['it', 'Le migliori ricette della nonna', 'ricetta'],
    ['nl', 'Met de hond naar de dierenarts', 'huisdieren'],
    ['id', 'Resep rendang dengan bumbu sederhana', 'resep'],
    ['hi', 'भारत ने क्रिकेट मैच जीता', 'खेल'],
    ['ar', 'أفضل الفنادق قرب المطار', 'سفر'],
  ])('tags the %s text "%s" as %s', async (locale, text, expectedTag) => {
    expect((await suggestTags({ locale, text }))[0]).toBe(expectedTag);
  });

  it("names the topic of an English text in the user's language", async () => {
    expect(await suggestTags({ locale: 'de', title: 'How to find the cheapest flights and hotels' })).toEqual([
      'Reisen',
    ]);
  });

  it("tags a text in a language other than the user's", async () => {
    expect(await suggestTags({ text: 'Tengo el pasaporte y los billetes para el vuelo de mañana' })).toEqual([
      'travel',
    ]);
  });

  it('ignores a keyphrase that a long text mentions once', async () => {
    const text = `${'Lo que pasó aquella tarde nadie lo supo explicar del todo. '.repeat(20)} Había un perro.`;

    expect(await suggestTags({ locale: 'es', text })).toEqual(['idea']);
  });
});

describe('forms', () => {
  it.each([
    [{ type: 'text', text: 'ok see you later' }, 'idea'],
    [{ type: 'link', url: 'https://example.com/youtube.com/' }, 'article'],
    [{ type: 'link', url: 'https://youtu.be/abc' }, 'video'],
    [{ type: 'link', url: 'https://maps.app.goo.gl/abc' }, 'place'],
    [{ type: 'photo', mimeType: 'image/jpeg', aspectRatio: 3 / 4 }, 'photo'],
    [{ type: 'photo', mimeType: 'image/jpeg', aspectRatio: 1170 / 2532 }, 'screenshot'],
    [{ type: 'document', mimeType: 'video/mp4' }, 'video'],
    [{ type: 'document', mimeType: 'application/pdf' }, 'document'],
    [{ type: 'voice' }, 'voice note'],
    [{ type: 'location' }, 'place'],
  ])('tags %j, which has no topic, as %s', async (item, expectedTag) => {
    expect(await suggestTags(item)).toEqual([expectedTag]);
  });

  it('puts the receipt tag first', async () => {
    const tags = await suggestTags({ type: 'photo', text: 'Corner Cafe latte 4.50 total 4.50', isReceipt: true });

    expect(tags[0]).toBe('receipt');
  });
});

describe("the user's tags", () => {
  it.each([
    ['Recipes', 'Whisk two eggs with a cup of flour and bake for 20 minutes'],
    ['✈️ Travel', 'How to find the cheapest flights and hotels'],
    ['TODO', 'Remember to return the library card on Monday'],
  ])('reuses the similar name "%s"', async (name, text) => {
    expect((await suggestTags({ text, existingTags: buildTags(name) }))[0]).toBe(name);
  });

  it('prefers the exact name to a similar one', async () => {
    expect(await suggestTags({ isReceipt: true, existingTags: buildTags('receipts', 'Receipt') })).toEqual(['Receipt']);
  });

  it('reuses an English name for a user of another language', async () => {
    expect(await suggestTags({ locale: 'es', isReceipt: true, existingTags: buildTags('receipts') })).toEqual([
      'receipts',
    ]);
  });

  it('puts a tag that the title names before the topics', async () => {
    const tags = await suggestTags({ title: 'Cheap flights to Japan', existingTags: buildTags('peru', 'japan') });

    expect(tags).toEqual(['japan', 'travel']);
  });

  it('does not apply a tag because its name is a common word', async () => {
    expect(await suggestTags({ title: 'How vaccines work', existingTags: buildTags('work') })).not.toContain('work');
  });

  it('truncates the suggestions to five', async () => {
    const tags = await suggestTags({
      title: 'Anna, Ben, Carla and Dev: hotel, flight, restaurant, cafe, dinner and wine',
      isReceipt: true,
      existingTags: buildTags('anna', 'ben', 'carla', 'dev'),
    });

    expect(tags).toHaveLength(5);
  });

  describe('with examples', () => {
    let existingTags;
    beforeAll(async () => {
      const exampleTitles = [
        'Coral bleaching accelerates as ocean temperatures rise',
        'How reef ecosystems recover after marine heatwaves',
        'Ocean acidification slows the growth of coral skeletons',
      ];
      existingTags = [{ name: 'thesis', examples: await Promise.all(exampleTitles.map(tagger.embedText)) }];
    });

    it('applies the tag to a similar item', async () => {
      expect((await suggestTags({ title: 'Warmer seas threaten tropical coral reefs', existingTags }))[0]).toBe(
        'thesis',
      );
    });

    it('does not apply the tag to an unrelated item', async () => {
      expect(await suggestTags({ title: 'Astronomers find a new moon of Saturn', existingTags })).not.toContain(
        'thesis',
      );
    });
  });
});
