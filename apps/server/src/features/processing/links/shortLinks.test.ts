import { randomUUID } from 'node:crypto';
import { createFakePageFetcher } from '../../../../test/fakePageFetcher.ts';
import { buildArticleHtml } from '../../../../test/sampleFiles.ts';
import { createLinkedUser } from '../../../../test/testChat.ts';
import { startTestServer } from '../../../../test/testServer.ts';

const SHORT_URL = 'https://short.example/a1';
const DESTINATION_URL = 'https://news.example/spaghetti';

const server = await startTestServer();
afterAll(server.stop);

function redirectShortLink(url) {
  server.services.pageFetcher = createFakePageFetcher({ [SHORT_URL]: { url, body: buildArticleHtml() } });
}

let user;
beforeEach(async () => {
  user = await createLinkedUser(server, { plan: 'premium' });
  redirectShortLink(DESTINATION_URL);
});

async function processLink(url, fields) {
  const item = await server.saveLink(user, url, fields);
  await server.runJobs();
  return item;
}

describe('a short link', () => {
  it("is found by the words of its destination's URL", async () => {
    const { id } = await processLink(SHORT_URL);

    expect(await server.callApi(user, 'GET', '/api/v1/search?q=spaghetti')).toMatchObject({
      results: [{ item: { id } }],
    });
  });

  it('makes a later save of its destination a duplicate', async () => {
    const { id } = await processLink(SHORT_URL);

    expect(await server.saveLink(user, DESTINATION_URL)).toMatchObject({ id, url: SHORT_URL });
  });

  it.each(['https://news.example/login', 'https://news.example/'])('is no duplicate of %s', async (url) => {
    redirectShortLink(url);
    await processLink(SHORT_URL);

    expect(await server.saveLink(user, url)).toMatchObject({ url });
  });
});

describe('a short link that is saved after its destination', () => {
  let destination;
  let shortLink;
  beforeEach(async () => {
    destination = await processLink(DESTINATION_URL, { note: 'First', tags: ['dinner'] });
    shortLink = await server.saveLink(user, SHORT_URL, { note: 'Second', tags: ['italy'] });
  });

  it("adds its note and tags to the destination's item", async () => {
    await server.runJobs();

    expect(await server.listItems(user)).toMatchObject([
      { id: destination.id, note: 'First\n\nSecond', tags: [{ name: 'dinner' }, { name: 'italy' }] },
    ]);
  });

  it('keeps the title that the user chose', async () => {
    await server.editItem(user, shortLink.id, { title: 'For Friday' });

    await server.runJobs();

    expect(await server.listItems(user)).toMatchObject([{ id: destination.id, title: 'For Friday' }]);
  });

  it('keeps its reminder', async () => {
    const reminder = { id: randomUUID(), itemId: shortLink.id, text: 'Cook', dueAt: '2030-01-01T09:00:00.000Z' };
    await server.callApi(user, 'POST', '/api/v1/reminders', reminder);

    await server.runJobs();

    expect(await server.callApi(user, 'GET', '/api/v1/reminders')).toMatchObject({
      reminders: [{ text: 'Cook', itemId: destination.id }],
    });
  });

  it('keeps its public link', async () => {
    const publicPath = await server.publishItem(user, shortLink.id);

    await server.runJobs();

    expect((await server.listItems(user)).map(({ publicSlug }) => `/p/${publicSlug}`)).toEqual([publicPath]);
  });

  it("stays in a team's tag", async () => {
    const teamOwner = await server.createUser();
    await server.saveNote(teamOwner, 'Menu', { tags: ['lunch'] });
    const { id: teamId } = await server.createTeam(teamOwner, [user]);
    const { tagId } = await server.shareTag(teamOwner, 'lunch', { mode: 'team', teamId });
    await server.addTeamItem(user, { tagId, teamId }, shortLink.id);

    await server.runJobs();

    expect((await server.listSharedItems(teamOwner, tagId)).map(({ id }) => id)).toContain(destination.id);
  });

  it('restores the destination from Trash', async () => {
    await server.editItem(user, destination.id, { isDeleted: true });

    await server.runJobs();

    expect(await server.listItems(user)).toMatchObject([{ id: destination.id }]);
  });

  it('does not change the destination if it is in Trash itself', async () => {
    await server.editItem(user, shortLink.id, { isDeleted: true });

    await server.runJobs();

    expect(await server.listItems(user)).toMatchObject([{ note: 'First' }]);
  });

  it.each([
    ['a public link', ({ id }) => server.publishItem(user, id)],
    ['a chosen title', ({ id }) => server.editItem(user, id, { title: `Title of ${id}` })],
    ['over half of the longest note', ({ id }) => server.editItem(user, id, { note: id.padEnd(50_001, 'a') })],
  ])('stays a second item if both have %s', async (_description, updateItem) => {
    await updateItem(destination);
    await updateItem(shortLink);

    await server.runJobs();

    expect(await server.listItems(user)).toMatchObject([{ status: 'ready' }, { status: 'ready' }]);
  });
});

describe('a message with a short link to a saved destination', () => {
  let message;
  beforeEach(async () => {
    await processLink(DESTINATION_URL);
    message = await server.deliverText(user, SHORT_URL);
  });

  it("can be quoted to tag the destination's item", async () => {
    await server.deliverText(user, '#italy', { quotedMessageId: message.id });

    expect(await server.listItems(user)).toMatchObject([{ url: DESTINATION_URL, tags: [{ name: 'italy' }] }]);
  });

  it("does not let /undo delete the destination's item", async () => {
    await server.deliverText(user, '/undo');

    expect(await server.listItems(user)).toMatchObject([{ url: DESTINATION_URL }]);
  });
});

it('keeps an imported link that redirects to a saved page', async () => {
  await processLink(DESTINATION_URL);
  await server.callApi(user, 'POST', '/api/v1/imports?source=pocket', Buffer.from(`url,time_added\n${SHORT_URL},1`));

  await server.runJobs();

  expect(await server.listItems(user)).toMatchObject([{ url: DESTINATION_URL }, { url: SHORT_URL, status: 'ready' }]);
});
