import { createFakeAiService } from '../../../test/fakeAiService.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { createTagger } from '../../adapters/ai/tagging/tagger.ts';
import { loadExistingTags } from './loadExistingTags.ts';
import { tagItem } from './tagItem.ts';

const TRAVEL_NOTE = 'How to find the cheapest flights and hotels';
const CORAL_NOTE = 'Warmer seas threaten tropical coral reefs';
const THESIS_NOTES = [
  'Coral bleaching accelerates as ocean temperatures rise',
  'How reef ecosystems recover after marine heatwaves',
];

const server = await startTestServer({ ai: { ...createFakeAiService(), ...createTagger() } });
const { database } = server.services;
afterAll(server.stop);

let user;
beforeEach(async () => {
  user = await server.createUser();
});

function runTagging(item, { isReceipt = false, ...aiOverrides } = {}) {
  const ai = { ...server.services.ai, ...aiOverrides };
  return tagItem({ ...server.services, ai }, { itemId: item.id, isReceipt });
}

function listEmbeddings(item) {
  return database.selectFrom('itemEmbeddings').select('embedding').where('itemId', '=', item.id).execute();
}

async function saveThesisNotes(owner, notes) {
  for (const note of notes) {
    const item = await server.saveNote(owner, note);
    await server.editItem(owner, item.id, { addedTags: ['thesis'] });
    await runTagging(item);
  }
}

describe('an edit', () => {
  it("replaces the AI tags of a text item's previous note", async () => {
    const item = await server.saveNote(user, CORAL_NOTE);
    await server.runJobs();

    await server.editItem(user, item.id, { note: TRAVEL_NOTE });
    await server.runJobs();

    expect(await server.listItemTagNames(user, item.id)).toEqual(['travel']);
  });

  it('is tagged if it arrives while the model runs', async () => {
    const item = await server.saveNote(user, 'before');
    async function suggestTags({ text }) {
      await server.editItem(user, item.id, { note: 'after' });
      return [text];
    }

    await runTagging(item, { suggestTags });

    expect(await server.listItemTagNames(user, item.id)).toEqual(['after']);
  });

  describe("of a link's note", () => {
    let item;
    let previousEmbeddings;
    beforeEach(async () => {
      item = await server.saveLink(user, 'https://news.example/1', { note: TRAVEL_NOTE });
      await server.runJobs();
      previousEmbeddings = await listEmbeddings(item);
      await server.editItem(user, item.id, { note: CORAL_NOTE });
      await server.runJobs();
    });

    it('replaces the embedding', async () => {
      const embeddings = await listEmbeddings(item);

      expect(embeddings).toHaveLength(1);
      expect(embeddings).not.toEqual(previousEmbeddings);
    });

    it('keeps the AI tags', async () => {
      expect(await server.listItemTagNames(user, item.id)).toEqual(['travel']);
    });
  });
});

it('attaches the topic as an AI tag', async () => {
  const item = await server.saveNote(user, TRAVEL_NOTE);

  await runTagging(item);

  expect((await server.getItem(user, item.id)).tags).toEqual([{ name: 'travel', source: 'ai' }]);
});

it("names a receipt in the user's language", async () => {
  user = await server.createUser({ locale: 'de' });
  const item = await server.saveNote(user, '18,40');

  await runTagging(item, { isReceipt: true });

  expect(await server.listItemTagNames(user, item.id)).toEqual(['Beleg']);
});

it.each([
  [{ type: 'photo', title: '' }, 'photo'],
  [{ type: 'link', title: 'example.com', url: 'https://example.com/' }, 'article'],
  [{ type: 'document', title: 'income_tax-refund.pdf', fileName: 'income_tax-refund.pdf' }, 'finance'],
  [{ type: 'document', title: 'Income tax refund', fileName: '41.pdf', url: 'https://example.com/41' }, 'finance'],
  [{ type: 'voice', title: '', transcript: TRAVEL_NOTE }, 'travel'],
])('tags %j as %s', async (columns, expectedTag) => {
  const item = await server.saveNote(user, 'Replaced');
  await server.updateItem(item.id, { ...columns, note: '', isTitleProvisional: true });

  await runTagging(item);

  expect(await server.listItemTagNames(user, item.id)).toEqual([expectedTag]);
});

describe('a renamed automatic tag', () => {
  let item;
  let tagPath;
  beforeEach(async () => {
    item = await server.saveNote(user, TRAVEL_NOTE);
    await runTagging(item);
    tagPath = `/api/v1/tags/${(await server.getTag(user, 'travel')).id}`;
    await server.callApi(user, 'PATCH', tagPath, { name: 'getaways' });
  });

  it('is applied to a later item under its new name', async () => {
    const laterItem = await server.saveNote(user, TRAVEL_NOTE);

    await runTagging(laterItem);

    expect(await server.listItemTagNames(user, laterItem.id)).toEqual(['getaways']);
  });

  it('does not return under its former name once it is deleted', async () => {
    await server.callApi(user, 'DELETE', tagPath);

    await runTagging(item);

    expect(await server.listItemTagNames(user, item.id)).toEqual([]);
  });
});

it.each([
  ['Beleg', 'Beleg'],
  ['Bonn', 'receipt'],
])('with an existing tag %s, tags a receipt %s', async (existingName, expectedName) => {
  await server.saveNote(user, 'Lunch', { tags: [existingName] });
  const item = await server.saveNote(user, '18,40');

  await runTagging(item, { isReceipt: true });

  expect(await server.listItemTagNames(user, item.id)).toEqual([expectedName]);
});

it('stores nothing for an item that is purged while the model runs', async () => {
  const item = await server.saveNote(user, TRAVEL_NOTE);
  async function suggestTags() {
    await database.deleteFrom('items').where('id', '=', item.id).execute();
    return ['travel'];
  }

  await runTagging(item, { suggestTags });

  expect(await listEmbeddings(item)).toEqual([]);
  expect(await database.selectFrom('tags').select('name').where('ownerId', '=', user.id).execute()).toEqual([]);
});

describe('examples', () => {
  it('applies the tag that the user gave to similar items', async () => {
    await saveThesisNotes(user, THESIS_NOTES);
    const item = await server.saveNote(user, CORAL_NOTE);

    await runTagging(item);

    expect(await server.listItemTagNames(user, item.id)).toContain('thesis');
  });

  it("ignores another user's tags", async () => {
    await saveThesisNotes(await server.createUser(), THESIS_NOTES);
    const item = await server.saveNote(user, CORAL_NOTE);

    await runTagging(item);

    expect(await server.listItemTagNames(user, item.id)).not.toContain('thesis');
  });

  it('loads six examples of a user tag and none of an AI tag', async () => {
    await saveThesisNotes(user, Array(8).fill(TRAVEL_NOTE));
    const item = await server.saveNote(user, CORAL_NOTE);

    const tags = await loadExistingTags(database, { ownerId: user.id, itemId: item.id });

    expect(tags.map(({ name, examples }) => `${name} ${examples.length}`)).toEqual(['thesis 6', 'travel 0']);
  });
});

describe('a repeated run', () => {
  let item;
  beforeEach(async () => {
    item = await server.saveNote(user, TRAVEL_NOTE);
    await runTagging(item);
  });

  it('leaves one embedding and the same tags', async () => {
    await runTagging(item);

    expect(await listEmbeddings(item)).toHaveLength(1);
    expect(await server.listItemTagNames(user, item.id)).toEqual(['travel']);
  });

  it('does not restore a tag that the user removed', async () => {
    await server.editItem(user, item.id, { removedTags: ['travel'] });

    await runTagging(item);

    expect(await server.listItemTagNames(user, item.id)).toEqual([]);
  });

  it("replaces outdated AI tags and keeps the user's", async () => {
    await server.editItem(user, item.id, { addedTags: ['mine'] });

    await runTagging(item, { suggestTags: async () => ['recipe'] });

    expect(await server.listItemTagNames(user, item.id)).toEqual(['mine', 'recipe']);
  });

  it('keeps an accepted AI tag and counts it among the five', async () => {
    await database.updateTable('itemTags').set({ isApproved: true }).where('itemId', '=', item.id).execute();

    await runTagging(item, { suggestTags: async () => ['a', 'b', 'c', 'd', 'e'] });

    expect((await server.listItemTagNames(user, item.id)).sort()).toEqual(['a', 'b', 'c', 'd', 'travel']);
  });
});
