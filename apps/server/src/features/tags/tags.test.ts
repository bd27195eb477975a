import { createSearchClient } from '../../../test/searchClient.ts';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
const { searchTitles } = createSearchClient(server);
afterAll(server.stop);

async function renameTag(user: TestUser, name: string, newName: string) {
  const { id } = await server.getTag(user, name);
  return server.sendRequest(user, 'PATCH', `/api/v1/tags/${id}`, { name: newName });
}

async function countExposedItems(user: TestUser, name: string, targetName: string) {
  const [source, target] = [await server.getTag(user, name), await server.getTag(user, targetName)];
  const preview = await server.callApi(user, 'GET', `/api/v1/tags/${source.id}/merge?targetTagId=${target.id}`);
  return preview.exposedItemCount;
}

async function deleteTag(user: TestUser, name: string) {
  await server.callApi(user, 'DELETE', `/api/v1/tags/${(await server.getTag(user, name)).id}`);
}

/** A user with the note Soup, tagged "cooking", and the note Bread, tagged "baking". */
async function createTaggedNotes() {
  const user = await server.createUser();
  const soup = await server.saveNote(user, 'Soup', { tags: ['cooking'] });
  const bread = await server.saveNote(user, 'Bread', { tags: ['baking'] });
  return { user, soup, bread };
}

async function createAutomation(user: TestUser, triggerTagName: string) {
  await server.updateUser(user, { plan: 'premium' });
  await server.callApi(user, 'POST', '/api/v1/automations', { kind: 'receipt', triggerTagName });
}

describe('renaming', () => {
  it('changes the name on items', async () => {
    const { user, soup } = await createTaggedNotes();

    await renameTag(user, 'cooking', ' Dinner ');

    expect(await server.listItemTagNames(user, soup.id)).toEqual(['Dinner']);
  });

  it('changes the name in search', async () => {
    const { user } = await createTaggedNotes();

    await renameTag(user, 'cooking', 'dinner');

    expect(await searchTitles(user, 'dinner')).toEqual(['Soup']);
    expect(await searchTitles(user, 'cooking')).toEqual([]);
  });

  it.each([
    ['its own name in another letter case', 204, 'Cooking'],
    ['40 characters', 204, 'a'.repeat(40)],
    ['41 characters', 400, 'a'.repeat(41)],
    ['a blank name', 400, '  '],
    ["another tag's name in another letter case", 409, 'BAKING'],
  ])('answers %s with status %i', async (_description, expectedStatus, newName) => {
    const { user } = await createTaggedNotes();

    expect((await renameTag(user, 'cooking', newName)).status).toBe(expectedStatus);
  });

  it('keeps the tag off an item from which the user removed it', async () => {
    const { user, soup } = await createTaggedNotes();
    await server.editItem(user, soup.id, { removedTags: ['cooking'] });

    await renameTag(user, 'cooking', 'dinner');
    await server.addAutomaticTag(user, soup.id, 'dinner');

    expect(await server.listItemTagNames(user, soup.id)).toEqual([]);
  });

  describe('a tag of 201 items', () => {
    let user: TestUser;
    beforeEach(async () => {
      ({ user } = await createTaggedNotes());
      await server.runJobs();
      server.clock.advanceTime(1000);
      await server.fillLibrary(user, 200);
      const notes = await server.listItems(user, { limit: '200' });
      await Promise.all(notes.map((note) => server.addAutomaticTag(user, note.id, 'cooking')));

      await renameTag(user, 'cooking', 'dinner');
    });

    it('defers the reindexing of its oldest item', async () => {
      expect(await searchTitles(user, 'cooking')).toEqual(['Soup']);
    });

    it('reindexes its oldest item in a job', async () => {
      await server.runJobs();

      expect(await searchTitles(user, 'cooking')).toEqual([]);
    });
  });
});

describe('merging', () => {
  it('counts an item that has both tags once', async () => {
    const { user } = await createTaggedNotes();
    await server.saveNote(user, 'Pie', { tags: ['cooking', 'baking'] });

    await server.mergeTag(user, 'baking', 'cooking');

    expect(await server.listTags(user)).toMatchObject([{ name: 'cooking', itemCount: 3 }]);
  });

  it("indexes the moved items under the target's name", async () => {
    const { user } = await createTaggedNotes();

    await server.mergeTag(user, 'baking', 'cooking');

    expect((await searchTitles(user, 'cooking')).sort()).toEqual(['Bread', 'Soup']);
    expect(await searchTitles(user, 'baking')).toEqual([]);
  });

  it('refuses to merge a tag into itself', async () => {
    const { user } = await createTaggedNotes();

    expect((await server.mergeTag(user, 'baking', 'baking')).status).toBe(400);
  });

  it('keeps the target off an item from which the user removed the source', async () => {
    const { user, bread } = await createTaggedNotes();
    await server.editItem(user, bread.id, { removedTags: ['baking'] });

    await server.mergeTag(user, 'baking', 'cooking');
    await server.addAutomaticTag(user, bread.id, 'cooking');

    expect(await server.listItemTagNames(user, bread.id)).toEqual([]);
  });

  it('moves the automation', async () => {
    const { user } = await createTaggedNotes();
    await createAutomation(user, 'baking');

    await server.mergeTag(user, 'baking', 'cooking');

    expect(await server.listTags(user)).toMatchObject([{ name: 'cooking', hasAutomation: true }]);
  });

  describe.each(['baking', 'cooking'])('when %s is shared', (sharedName) => {
    let user: TestUser;
    beforeEach(async () => {
      ({ user } = await createTaggedNotes());
      await server.shareTag(user, sharedName, { mode: 'link' });
    });

    it('previews the number of exposed items', async () => {
      expect(await countExposedItems(user, 'baking', 'cooking')).toBe(1);
    });

    it.each([
      [0, 409],
      [1, 204],
    ])('answers a confirmation of %i items with status %i', async (confirmedItemCount, expectedStatus) => {
      expect((await server.mergeTag(user, 'baking', 'cooking', confirmedItemCount)).status).toBe(expectedStatus);
    });
  });

  it('keeps the links of both tags working', async () => {
    const { user } = await createTaggedNotes();
    const sourceShare = await server.shareTag(user, 'baking', { mode: 'link' });
    const targetShare = await server.shareTag(user, 'cooking', { mode: 'link' });

    await server.mergeTag(user, 'baking', 'cooking', 2);

    expect(await server.callApi(null, 'GET', `/t/${sourceShare.slug}`)).toContain('Soup');
    expect(await server.callApi(null, 'GET', `/t/${targetShare.slug}`)).toContain('Bread');
  });

  it('leaves the pending items of a shared tag pending', async () => {
    const { user } = await createTaggedNotes();
    await server.shareTag(user, 'baking', { mode: 'link' });
    await server.addAutomaticTag(user, (await server.saveNote(user, 'Diet plan')).id, 'baking');

    await server.mergeTag(user, 'baking', 'cooking', 1);

    expect(await server.listTags(user)).toMatchObject([{ itemCount: 3, pendingItemCount: 1 }]);
  });

  it('hides a restored item that was in Trash when two shared tags were merged', async () => {
    const { user, bread } = await createTaggedNotes();
    await server.shareTag(user, 'baking', { mode: 'people', email: 'rui@example.com' });
    const { slug } = await server.shareTag(user, 'cooking', { mode: 'link' });
    await server.editItem(user, bread.id, { isDeleted: true });
    await server.mergeTag(user, 'baking', 'cooking', 1);

    await server.editItem(user, bread.id, { isDeleted: false });

    expect(await server.listItemTagNames(user, bread.id)).toEqual(['cooking']);
    expect(await server.callApi(null, 'GET', `/t/${slug}`)).not.toContain('Bread');
  });

  it("keeps members' items when both tags are shared with one team", async () => {
    const { user } = await createTaggedNotes();
    const member = await server.createUser();
    const audience = { mode: 'team', teamId: (await server.createTeam(user, [member])).id } as const;
    const sourceShare = await server.shareTag(user, 'baking', audience);
    const targetShare = await server.shareTag(user, 'cooking', audience);
    await server.addTeamItem(member, sourceShare, (await server.saveNote(member, 'Scones')).id);

    await server.mergeTag(user, 'baking', 'cooking', 2);

    const items = await server.listSharedItems(member, targetShare.tagId);
    expect(items.map((item) => item.title).sort()).toEqual(['Bread', 'Scones', 'Soup']);
  });
});

describe('an offline removal under a former name', () => {
  it('removes a tag that was renamed twice', async () => {
    const { user, soup } = await createTaggedNotes();
    await renameTag(user, 'cooking', 'dinner');
    await renameTag(user, 'dinner', 'meals');

    await server.editItem(user, soup.id, { removedTags: ['Cooking'] });

    expect(await server.listItemTagNames(user, soup.id)).toEqual([]);
  });

  it('removes the target of a merge', async () => {
    const { user, bread } = await createTaggedNotes();
    await server.mergeTag(user, 'baking', 'cooking');

    await server.editItem(user, bread.id, { removedTags: ['baking'] });

    expect(await server.listItemTagNames(user, bread.id)).toEqual([]);
  });

  it("removes only the item's tag that has this name now", async () => {
    const { user, soup } = await createTaggedNotes();
    await renameTag(user, 'cooking', 'dinner');
    await server.editItem(user, soup.id, { addedTags: ['cooking'] });

    await server.editItem(user, soup.id, { removedTags: ['cooking'] });

    expect(await server.listItemTagNames(user, soup.id)).toEqual(['dinner']);
  });
});

describe('deleting', () => {
  it('removes the tag from its items', async () => {
    const { user, soup } = await createTaggedNotes();

    await deleteTag(user, 'cooking');

    expect(await server.listItemTagNames(user, soup.id)).toEqual([]);
  });

  it('removes the tag from search', async () => {
    const { user } = await createTaggedNotes();

    await deleteTag(user, 'cooking');

    expect(await searchTitles(user, 'cooking')).toEqual([]);
  });

  it('keeps AI from adding the tag to its items again', async () => {
    const { user, soup } = await createTaggedNotes();

    await deleteTag(user, 'cooking');
    await server.addAutomaticTag(user, soup.id, 'cooking');

    expect(await server.listItemTagNames(user, soup.id)).toEqual([]);
  });

  it('keeps the automation, without a trigger', async () => {
    const { user } = await createTaggedNotes();
    await createAutomation(user, 'cooking');

    await deleteTag(user, 'cooking');

    const { automations } = await server.callApi(user, 'GET', '/api/v1/automations');
    expect(automations).toMatchObject([{ triggerTagId: null }]);
  });
});
