import { randomUUID } from 'node:crypto';
import { buildLocationMessage } from '../dev/fakes/webhookMessages.ts';
import { addMilliseconds, DAY_MS } from '../src/clock.ts';
import { createImportClient } from './importClient.ts';
import { wrapBookmarks } from './importFiles.ts';
import { createLinkedUser } from './testChat.ts';
import { startTestServer } from './testServer.ts';

const server = await startTestServer();
const { uploadFile } = createImportClient(server);
afterAll(server.stop);

let user;
beforeEach(async () => {
  user = await createLinkedUser(server, { plan: 'premium' });
});

function buildNote(fields) {
  return { id: randomUUID(), type: 'text', note: 'Buy stamps', ...fields };
}

function buildReminder(text) {
  return { id: randomUUID(), text, dueAt: addMilliseconds(server.clock.getNow(), DAY_MS).toISOString() };
}

async function importFile(content) {
  await uploadFile(user, content);
  await server.runJobs();
}

describe('text with a NUL character and a lone surrogate', () => {
  const TEXT = 'le\0mon \ud83d';
  const STORED_TEXT = 'lemon \ufffd';

  it("is saved as a document's name and caption", async () => {
    const fields = { type: 'document', mimeType: 'text/plain', fileName: TEXT, caption: TEXT } as const;

    await server.deliverMedia(user, Buffer.from('Zest'), fields);

    expect(await server.listItems(user)).toMatchObject([{ status: 'ready', fileName: STORED_TEXT, note: STORED_TEXT }]);
  });

  it("is saved as a location's name", async () => {
    const location = { latitude: 1, longitude: 2, name: TEXT };

    await server.deliverMessage(buildLocationMessage({ from: user.messengerPhone, ...location }));

    expect(await server.listItems(user)).toMatchObject([{ status: 'ready', placeName: STORED_TEXT }]);
  });

  it('is saved as a reminder from the chat', async () => {
    await server.deliverText(user, `remind me tomorrow ${TEXT} cake`);

    expect(await server.listReminders(user)).toMatchObject([{ text: expect.stringMatching(/lemon \ufffd cake/i) }]);
  });

  it('is saved in a URL', async () => {
    const { url } = await server.saveLink(user, `https://example.com/${TEXT}`);

    expect(new URL(url).href).toBe('https://example.com/lemon%20%EF%BF%BD');
  });

  it("is saved as an upload's name and content", async () => {
    const { id } = await server.saveFile(user, Buffer.from(TEXT), TEXT, 'text/plain');

    await server.runJobs();

    expect(await server.getItem(user, id)).toMatchObject({ fileName: STORED_TEXT, documentText: STORED_TEXT });
  });

  it('is saved by an edit', async () => {
    const { id } = await server.saveNote(user, 'Buy stamps');

    const item = await server.editItem(user, id, { title: TEXT, note: TEXT, addedTags: [TEXT] });

    expect(item).toMatchObject({ title: STORED_TEXT, note: STORED_TEXT, tags: [{ name: STORED_TEXT }] });
  });

  it('names the same tag as its stored form', async () => {
    const { tags } = await server.saveNote(user, 'Buy stamps', { tags: [TEXT, STORED_TEXT] });

    expect(tags).toEqual([{ name: STORED_TEXT, source: 'user' }]);
  });

  it('is saved as the new name of a tag', async () => {
    await server.saveNote(user, 'Buy stamps', { tags: ['errands'] });
    const tag = await server.getTag(user, 'errands');

    await server.callApi(user, 'PATCH', `/api/v1/tags/${tag.id}`, { name: TEXT });

    expect(await server.listItems(user)).toMatchObject([{ tags: [{ name: STORED_TEXT }] }]);
  });

  it('is saved from the extension', async () => {
    const { token } = await server.callApi(user, 'GET', '/api/v1/desktop/token');
    const page = { url: 'https://example.com', title: TEXT, note: TEXT, tags: [TEXT], html: `<p>${TEXT}` };

    await server.callApi({ sessionToken: token }, 'POST', '/api/v1/desktop/items', page);

    expect(await server.listItems(user)).toMatchObject([
      { title: STORED_TEXT, note: STORED_TEXT, tags: [{ name: STORED_TEXT }] },
    ]);
  });

  it("is saved as a team's name", async () => {
    expect(await server.callApi(user, 'POST', '/api/v1/teams', { name: TEXT })).toMatchObject({ name: STORED_TEXT });
  });

  it('is saved as a reminder from the app', async () => {
    const reminder = await server.callApi(user, 'POST', '/api/v1/reminders', buildReminder(TEXT));

    expect(reminder.text).toBe(STORED_TEXT);
  });
});

describe('a NUL character', () => {
  it('does not split a hashtag', async () => {
    await server.deliverText(user, 'Zest #le\0mon');

    expect(await server.listItems(user)).toMatchObject([{ tags: [{ name: 'lemon' }] }]);
  });

  it('is ignored in a query', async () => {
    await server.saveNote(user, 'lemon');

    expect((await server.callApi(user, 'GET', '/api/v1/search?q=le%00mon')).results).toHaveLength(1);
  });

  it.each([
    ['bookmarks', wrapBookmarks('<DT><A HREF="https://example.com" TAGS="\0,le\0mon,lemon">le\0mon</A>')],
    ['CSV', 'title,url,time_added,tags,status\nle\0mon,https://example.com,1700000000,\0|le\0mon|lemon,unread\n'],
  ])('is removed from imported %s', async (_format, content) => {
    await importFile(content);

    expect(await server.listItems(user)).toMatchObject([{ title: 'lemon', tags: [{ name: 'lemon' }] }]);
  });

  it('is removed from an imported chat', async () => {
    await importFile('[25/12/2024, 10:00:00] Ana: le\0mon\n');

    expect(await server.listItems(user)).toMatchObject([{ note: 'lemon' }]);
  });

  it.each([
    ['note', '/api/v1/items', buildNote({ note: '\0' })],
    ['tag name', '/api/v1/items', buildNote({ tags: ['\0'] })],
    ['team name', '/api/v1/teams', { name: '\0' }],
    ['reminder', '/api/v1/reminders', buildReminder('\0')],
  ])('is refused as a whole %s', async (_field, path, body) => {
    expect((await server.sendRequest(user, 'POST', path, body)).status).toBe(400);
  });
});

describe.each([
  ['title', 500],
  ['note', 100_000],
])('the %s', (field, maxLength) => {
  async function editField(length) {
    const { id } = await server.saveNote(user, 'Buy stamps');
    return server.sendRequest(user, 'PATCH', `/api/v1/items/${id}`, { [field]: 'क'.repeat(length) });
  }

  it(`accepts ${maxLength} characters`, async () => {
    expect((await editField(maxLength)).body[field]).toHaveLength(maxLength);
  });

  it('refuses one more character, and names the limit', async () => {
    expect(await editField(maxLength + 1)).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining(`${maxLength} characters`) } },
    });
  });
});

it.each([
  ['of 500 characters', 'क'.repeat(500)],
  ['with a percent-encoded surrogate', '%ED%A0%BD'],
])('accepts a query %s', async (_description, query) => {
  expect((await server.sendRequest(user, 'GET', `/api/v1/search?q=${query}`)).status).toBe(200);
});

it('saves a URL that is longer than a B-tree entry', async () => {
  const url = `https://example.com/${Array.from({ length: 300 }, () => randomUUID()).join('')}`;

  expect(await server.saveLink(user, url)).toMatchObject({ url });
});

it('saves a message with more than 100 URLs as one note', async () => {
  const text = Array.from({ length: 101 }, (_, index) => `https://example.com/${index}`).join('\n');

  await server.deliverText(user, text);

  expect(await server.listItems(user)).toMatchObject([{ type: 'text', note: text }]);
});

it('refuses a body of 100,000 nested arrays', async () => {
  const response = await fetch(`${server.url}/api/v1/items`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.sessionToken}`, 'content-type': 'application/json' },
    body: '['.repeat(100_000) + ']'.repeat(100_000),
  });

  expect(response.status).toBe(400);
});
