import { randomUUID } from 'node:crypto';
import { parseHTML } from 'linkedom';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
afterAll(server.stop);

/** The owner has the note Soup, tagged "recipe". */
async function createOwner() {
  const owner = await server.createUser();
  return { owner, soup: await server.saveNote(owner, 'Soup', { tags: ['recipe'] }) };
}

async function inviteViewer(owner: TestUser) {
  const viewer = await server.createUser();
  const { tagId } = await server.shareTag(owner, 'recipe', { mode: 'people', email: viewer.email });
  const listTitles = async () => (await server.listSharedItems(viewer, tagId)).map((item) => item.title).sort();
  return { tagId, listTitles };
}

async function saveMatch(owner: TestUser, origin: 'ai' | 'import' = 'ai') {
  const match = await server.saveNote(owner, 'Diet plan');
  await server.addAutomaticTag(owner, match.id, 'recipe', origin);
  return match;
}

describe('approval', () => {
  it('shows the AI matches that the owner confirmed with the first share', async () => {
    const { owner } = await createOwner();
    await saveMatch(owner);

    const { listTitles } = await inviteViewer(owner);

    expect(await listTitles()).toEqual(['Diet plan', 'Soup']);
  });

  it('refuses a share that would show more items than the owner confirmed', async () => {
    const { owner } = await createOwner();
    const tag = await server.getTag(owner, 'recipe');
    await saveMatch(owner);

    const body = { audience: { mode: 'link' }, confirmedItemCount: 1 };
    const response = await server.sendRequest(owner, 'POST', `/api/v1/tags/${tag.id}/shares`, body);

    expect(response.status).toBe(409);
  });

  it.each(['ai', 'import'] as const)('hides a later %s match', async (origin) => {
    const { owner } = await createOwner();
    const { listTitles } = await inviteViewer(owner);

    await saveMatch(owner, origin);

    expect(await listTitles()).toEqual(['Soup']);
  });

  it.each(['ai', 'import'] as const)('shows a later %s match that the owner approves', async (origin) => {
    const { owner } = await createOwner();
    const { tagId, listTitles } = await inviteViewer(owner);
    const match = await saveMatch(owner, origin);

    await server.callApi(owner, 'POST', `/api/v1/tags/${tagId}/approvals`, { itemIds: [match.id] });

    expect(await listTitles()).toEqual(['Diet plan', 'Soup']);
  });

  it('keeps a match pending when the tag gets another share', async () => {
    const { owner } = await createOwner();
    await inviteViewer(owner);
    await saveMatch(owner);

    const { tagId, listTitles } = await inviteViewer(owner);

    const pending = await server.callApi(owner, 'GET', `/api/v1/tags/${tagId}/pending-items`);
    expect(pending.items).toMatchObject([{ title: 'Diet plan' }]);
    expect(await listTitles()).toEqual(['Soup']);
  });

  it('shows an item that the owner tags later', async () => {
    const { owner } = await createOwner();
    const { listTitles } = await inviteViewer(owner);

    await server.saveNote(owner, 'Bread', { tags: ['Recipe'] });

    expect(await listTitles()).toEqual(['Bread', 'Soup']);
  });

  it('hides a restored item that was in Trash when the owner confirmed the share', async () => {
    const { owner, soup } = await createOwner();
    await server.editItem(owner, soup.id, { isDeleted: true });
    const { listTitles } = await inviteViewer(owner);

    await server.editItem(owner, soup.id, { isDeleted: false });

    expect(await listTitles()).toEqual([]);
  });

  it('hides a restored item that was in Trash when the tag got another share', async () => {
    const { owner, soup } = await createOwner();
    await inviteViewer(owner);
    await server.editItem(owner, soup.id, { isDeleted: true });
    const { listTitles } = await inviteViewer(owner);

    await server.editItem(owner, soup.id, { isDeleted: false });

    expect(await listTitles()).toEqual([]);
  });
});

it('lists a shared note without its trailing tags', async () => {
  const owner = await server.createUser();
  await server.saveNote(owner, 'Soup #recipe #diet', { tags: ['recipe', 'diet'] });
  const viewer = await server.createUser();

  const { tagId } = await server.shareTag(owner, 'recipe', { mode: 'people', email: viewer.email });

  expect(await server.listSharedItems(viewer, tagId)).toMatchObject([{ title: 'Soup', text: 'Soup' }]);
});

describe('invitations', () => {
  async function listEmails(address: string) {
    await server.runJobs();
    return server.emails.filter((email) => email.to === address);
  }

  it('sends one email for a repeated invitation', async () => {
    const { owner } = await createOwner();

    await server.shareTag(owner, 'recipe', { mode: 'people', email: 'rui@example.com' });
    const { tagId } = await server.shareTag(owner, 'recipe', { mode: 'people', email: 'Rui@Example.com' });

    expect(await listEmails('rui@example.com')).toMatchObject([
      { subject: '“recipe” was shared with you', text: expect.stringContaining(`${server.url}/shared/${tagId}`) },
    ]);
  });

  it('gives access to an account that is created after the invitation', async () => {
    const { owner } = await createOwner();
    await server.shareTag(owner, 'recipe', { mode: 'people', email: 'new@example.com' });

    const viewer = await server.createUser({ email: 'new@example.com' });

    const { sharedTags } = await server.callApi(viewer, 'GET', '/api/v1/shared-tags');
    expect(sharedTags).toMatchObject([{ name: 'recipe', ownerEmail: owner.email, itemCount: 1, teams: [] }]);
  });

  it('keeps markup and line breaks in a tag name as text', async () => {
    const owner = await server.createUser();
    const name = '<img src=x>\r\nBcc: eve@example.com';
    await server.saveNote(owner, 'Soup', { tags: [name] });

    await server.shareTag(owner, name, { mode: 'people', email: 'ana@example.com' });

    const [email] = await listEmails('ana@example.com');
    const { document } = parseHTML(email.html);
    expect(document.querySelector('img')).toBeNull();
    expect(document.querySelector('h1').textContent).toContain('<img src=x>');
  });

  it('refuses the 51st invitation of a day', async () => {
    const { owner } = await createOwner();
    const sendInvitation = () =>
      server.shareTag(owner, 'recipe', { mode: 'people', email: `${randomUUID()}@example.com` });
    await Promise.all(Array.from({ length: 50 }, sendInvitation));

    await expect(sendInvitation()).rejects.toThrow('returned 429');
  });
});
