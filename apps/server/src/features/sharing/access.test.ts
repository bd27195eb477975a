import sharp from 'sharp';
import { createImage } from '../../../test/sampleFiles.ts';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
const { database } = server.services;
afterAll(server.stop);

async function getStatus(url: string, user: TestUser | null = null) {
  return (await server.sendRequest(user, 'GET', url)).status;
}

/** A photo with EXIF data, a note and a second tag, shared by its own link, by a tag's link and with a team. */
async function sharePhoto() {
  const [owner, member] = [await server.createUser(), await server.createUser()];
  const jpeg = await createImage(40, 30)
    .withExif({ IFD0: { Artist: 'Ana' } })
    .jpeg()
    .toBuffer();
  const photo = await server.saveFile(owner, jpeg, 'coast.jpg', 'image/jpeg');
  await server.editItem(owner, photo.id, { note: 'secret note', addedTags: ['trip', 'secret tag'] });
  await server.runJobs();

  const team = await server.createTeam(owner, [member]);
  const itemPath = await server.publishItem(owner, photo.id);
  const linkShare = await server.shareTag(owner, 'trip', { mode: 'link' });
  const teamShare = await server.shareTag(owner, 'trip', { mode: 'team', teamId: team.id });
  const [sharedItem] = await server.listSharedItems(member, teamShare.tagId);
  const tagPath = `/t/${linkShare.slug}`;
  const apiPath = `/api/v1/shared-tags/${teamShare.tagId}/items`;
  const views = {
    itemLink: { user: null, pageUrls: [itemPath], mediaUrl: `${itemPath}/${photo.id}/content` },
    tagLink: { user: null, pageUrls: [`${tagPath}/${photo.id}`, tagPath], mediaUrl: `${tagPath}/${photo.id}/content` },
    team: { user: member, pageUrls: [`${apiPath}/${photo.id}`, apiPath], mediaUrl: sharedItem.mediaUrl },
  };
  return { owner, member, photo, team, linkShare, teamShare, views };
}

type Scenario = Awaited<ReturnType<typeof sharePhoto>>;

describe.each(['itemLink', 'tagLink', 'team'] as const)('a viewer through %s', (viewName) => {
  it('gets neither the note nor the other tags', async () => {
    const { user, pageUrls } = (await sharePhoto()).views[viewName];

    const bodies = await Promise.all(pageUrls.map((url) => server.callApi(user, 'GET', url)));

    expect(JSON.stringify(bodies)).not.toContain('secret');
  });

  it('gets the photo without EXIF data', async () => {
    const { mediaUrl } = (await sharePhoto()).views[viewName];

    const response = await fetch(new URL(mediaUrl, server.url));

    const { width, exif } = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
    expect({ width, exif }).toEqual({ width: 40, exif: undefined });
  });
});

describe('access ends on the next request', () => {
  const revocations: Record<string, (scenario: Scenario) => Promise<unknown>> = {
    "revoking the item's link": ({ owner, photo }) =>
      server.callApi(owner, 'PUT', `/api/v1/items/${photo.id}/public-link`, { isEnabled: false }),
    "revoking the tag's link": ({ owner, linkShare }) =>
      server.callApi(owner, 'DELETE', `/api/v1/tag-shares/${linkShare.id}`),
    "revoking the team's share": ({ owner, teamShare }) =>
      server.callApi(owner, 'DELETE', `/api/v1/tag-shares/${teamShare.id}`),
    'removing the member': ({ owner, team, member }) =>
      server.callApi(owner, 'DELETE', `/api/v1/teams/${team.id}/members/${member.id}`),
    'deleting the team': ({ owner, team }) => server.callApi(owner, 'DELETE', `/api/v1/teams/${team.id}`),
    'untagging the item': ({ owner, photo }) => server.editItem(owner, photo.id, { removedTags: ['trip'] }),
    'deleting the tag': ({ owner, teamShare }) => server.callApi(owner, 'DELETE', `/api/v1/tags/${teamShare.tagId}`),
    'deleting the item': ({ owner, photo }) => server.editItem(owner, photo.id, { isDeleted: true }),
    'marking the account deleted': ({ owner }) =>
      database.updateTable('users').set({ deletionRequestedAt: new Date() }).where('id', '=', owner.id).execute(),
  };

  it.each([
    ["revoking the item's link", { itemLink: 404, tagLink: 200, team: 200 }],
    ["revoking the tag's link", { itemLink: 200, tagLink: 404, team: 200 }],
    ["revoking the team's share", { itemLink: 200, tagLink: 200, team: 404 }],
    ['removing the member', { itemLink: 200, tagLink: 200, team: 404 }],
    ['deleting the team', { itemLink: 200, tagLink: 200, team: 404 }],
    ['untagging the item', { itemLink: 200, tagLink: 404, team: 404 }],
    ['deleting the tag', { itemLink: 200, tagLink: 404, team: 404 }],
    ['deleting the item', { itemLink: 404, tagLink: 404, team: 404 }],
    ['marking the account deleted', { itemLink: 404, tagLink: 404, team: 404 }],
  ])('to the item and its media after %s', async (revocationName, expectedStatuses) => {
    const scenario = await sharePhoto();

    await revocations[revocationName](scenario);

    const pageStatuses = {};
    const mediaStatuses = {};
    for (const [viewName, { user, pageUrls, mediaUrl }] of Object.entries(scenario.views)) {
      pageStatuses[viewName] = await getStatus(pageUrls[0], user);
      mediaStatuses[viewName] = await getStatus(mediaUrl);
    }
    expect(pageStatuses).toEqual(expectedStatuses);
    expect(mediaStatuses).toEqual(expectedStatuses);
  });
});

describe('a public link', () => {
  async function publishNote() {
    const owner = await server.createUser();
    const { id } = await server.saveNote(owner, 'Soup');
    return { owner, id, path: await server.publishItem(owner, id) };
  }

  it('has a slug of 10 letters and digits', async () => {
    expect((await publishNote()).path).toMatch(/^\/p\/[A-Za-z\d]{10}$/);
  });

  it('keeps its slug when it is enabled again', async () => {
    const { owner, id, path } = await publishNote();

    expect(await server.publishItem(owner, id)).toBe(path);
  });

  it('gets a new slug after a revocation', async () => {
    const { owner, id, path } = await publishNote();

    await server.callApi(owner, 'PUT', `/api/v1/items/${id}/public-link`, { isEnabled: false });

    expect(await server.publishItem(owner, id)).not.toBe(path);
  });

  it('does not return with an item that is restored from Trash', async () => {
    const { owner, id, path } = await publishNote();
    await server.editItem(owner, id, { isDeleted: true });

    await server.editItem(owner, id, { isDeleted: false });

    expect(await getStatus(path)).toBe(404);
  });

  it("serves no other item's media", async () => {
    const { owner, photo } = await sharePhoto();

    const notePath = await server.publishItem(owner, (await server.saveNote(owner, 'Soup')).id);

    expect(await getStatus(`${notePath}/${photo.id}/thumbnail`)).toBe(404);
  });
});
