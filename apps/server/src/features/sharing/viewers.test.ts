import { execFileSync } from 'node:child_process';
import { parseHTML } from 'linkedom';
import sharp from 'sharp';
import { buildTextPdf, buildVoiceNote, createImage, generateMedia } from '../../../test/sampleFiles.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
const { database } = server.services;
afterAll(server.stop);

async function readPage(path) {
  return parseHTML(await server.callApi(null, 'GET', path)).document;
}

async function getStatus(url, user = null) {
  return (await server.sendRequest(user, 'GET', url)).status;
}

function getOpenGraphValue(document, name) {
  return document.querySelector(`meta[property="og:${name}"]`).getAttribute('content');
}

function probeMedia(input: Buffer) {
  const options = ['-loglevel', 'error', '-show_format', '-show_streams', 'pipe:0'];
  return execFileSync('ffprobe', options, { input, encoding: 'utf8' });
}

function updateItem(itemId, columns) {
  return database.updateTable('items').set(columns).where('id', '=', itemId).execute();
}

async function publishFile(content, fileName, mimeType) {
  const owner = await server.createUser();
  const item = await server.saveFile(owner, content, fileName, mimeType);
  await server.runJobs();
  return readPage(await server.publishItem(owner, item.id));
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

describe.each(['itemLink', 'tagLink', 'team'])('a viewer through %s', (viewName) => {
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
  const revocations = {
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
    'deleting the account': ({ owner }) =>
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
    ['deleting the account', { itemLink: 404, tagLink: 404, team: 404 }],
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
  it('keeps its slug of 10 characters until it is revoked', async () => {
    const owner = await server.createUser();
    const { id } = await server.saveNote(owner, 'Soup');
    const firstPath = await server.publishItem(owner, id);

    const repeatedPath = await server.publishItem(owner, id);
    await server.callApi(owner, 'PUT', `/api/v1/items/${id}/public-link`, { isEnabled: false });

    expect(firstPath).toMatch(/^\/p\/[A-Za-z\d]{10}$/);
    expect(repeatedPath).toBe(firstPath);
    expect(await server.publishItem(owner, id)).not.toBe(firstPath);
  });

  it("serves no other item's media", async () => {
    const { owner, photo } = await sharePhoto();

    const notePath = await server.publishItem(owner, (await server.saveNote(owner, 'Soup')).id);

    expect(await getStatus(`${notePath}/${photo.id}/thumbnail`)).toBe(404);
  });
});

describe('a shared image that has no copy without EXIF data', () => {
  const createTiff = () => createImage(40, 30).tiff().toBuffer();
  const createHeicHeader = () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

  /** Only the frame header states the size, so the file stays small. */
  async function createOversizedJpeg() {
    const jpeg = await createImage(40, 30).jpeg().toBuffer();
    const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(11_000, frameOffset + 5);
    jpeg.writeUInt16BE(11_000, frameOffset + 7);
    return jpeg;
  }

  it.each([
    ['HEIC', 'application/octet-stream', createHeicHeader],
    ['HEIC', 'text/plain', createHeicHeader],
    ['TIFF', 'application/pdf', createTiff],
    ['TIFF', 'text/plain', createTiff],
    ['a JPEG of 121 megapixels', 'image/jpeg', createOversizedJpeg],
  ])('is withheld as %s, declared as %s', async (_format, declaredType, createContent) => {
    const owner = await server.createUser();
    const { id } = await server.saveFile(owner, await createContent(), 'scan', declaredType);
    await server.runJobs();

    const path = await server.publishItem(owner, id);

    expect(await getStatus(`${path}/${id}/content`)).toBe(404);
  });
});

describe('a shared recording', () => {
  const LOCATION_OPTIONS = '-metadata location=+38.7139-009.1394/ -metadata:s:0 title=+38.7139-009.1394/';
  /** ffmpeg writes only a fragmented MP4 or QuickTime file to a pipe. */
  const FRAGMENT_OPTIONS = '-movflags empty_moov';

  it.each([
    ['mp4', `-c:v mpeg4 ${FRAGMENT_OPTIONS}`],
    ['mov', `-c:v mpeg4 ${FRAGMENT_OPTIONS}`],
    ['webm', '-c:v libvpx'],
  ])('in %s format keeps its video and audio, and loses its location', async (format, formatOptions) => {
    const inputOptions = '-f lavfi -i testsrc=s=32x32:d=0.2 -f lavfi -i sine=d=0.2';
    const video = generateMedia(`${inputOptions} ${LOCATION_OPTIONS} ${formatOptions} -f ${format}`);
    const document = await publishFile(video, `coast.${format}`, '');

    const response = await fetch(document.querySelector('video').getAttribute('src'));

    const description = probeMedia(Buffer.from(await response.arrayBuffer()));
    expect(probeMedia(video)).toContain('38.7139');
    expect(description).not.toContain('38.7139');
    expect(description.match(/codec_type=\w+/g)).toEqual(['codec_type=video', 'codec_type=audio']);
  });

  it('is withheld until processing has made the copy of a voice note without metadata', async () => {
    const owner = await server.createUser();
    const { id } = await server.saveFile(owner, buildVoiceNote(1), 'memo.ogg', 'audio/ogg');
    await server.runJobs();
    await updateItem(id, { playbackKey: null });

    const itemPath = await server.publishItem(owner, id);

    expect(await getStatus(`${itemPath}/${id}/content`)).toBe(404);
  });
});

describe('a public page', () => {
  it('has Open Graph tags with an image that loads', async () => {
    const { owner, photo, views } = await sharePhoto();
    await server.editItem(owner, photo.id, { title: 'The coast' });

    const document = await readPage(views.itemLink.pageUrls[0]);

    expect(getOpenGraphValue(document, 'title')).toBe('The coast');
    expect((await fetch(getOpenGraphValue(document, 'image'))).headers.get('content-type')).toBe('image/jpeg');
  });

  it("shows an article's excerpt and source link, and not its end", async () => {
    const owner = await server.createUser();
    const { id } = await server.saveLink(owner, 'https://news.example/story');
    await updateItem(id, { articleText: `Opening. ${'Middle. '.repeat(100)}Conclusion.` });

    const article = (await readPage(await server.publishItem(owner, id))).querySelector('article');

    expect(article.textContent).toContain('Opening.');
    expect(article.textContent).not.toContain('Conclusion.');
    expect(article.querySelector('a').href).toBe('https://news.example/story');
  });

  it('omits the user name and password of a source URL', async () => {
    const owner = await server.createUser();
    const { id } = await server.saveLink(owner, 'https://ana:secret@news.example/story');

    const page = await server.callApi(null, 'GET', await server.publishItem(owner, id));

    expect(page).toContain('href="https://news.example/story"');
    expect(page).not.toContain('secret');
  });

  it('plays a voice note as AAC', async () => {
    const document = await publishFile(buildVoiceNote(1), 'memo.ogg', 'audio/ogg');

    const response = await fetch(document.querySelector('audio').getAttribute('src'));

    expect(response.headers.get('content-type')).toBe('audio/mp4');
  });

  it('offers a document as a download', async () => {
    const document = await publishFile(buildTextPdf(['Rental agreement']), 'lease.pdf', 'application/pdf');

    const response = await fetch(document.querySelector('a[download]').getAttribute('href'));

    expect(response.headers.get('content-disposition')).toBe('attachment; filename="lease.pdf"');
  });

  it('withholds an image whose metadata cannot be removed', async () => {
    const truncatedJpeg = (await createImage(40, 30).jpeg().toBuffer()).subarray(0, 40);

    const document = await publishFile(truncatedJpeg, 'coast.jpg', 'image/jpeg');

    expect(document.querySelector('article a')).toBeNull();
  });

  it('lists a large tag in pages', async () => {
    const owner = await server.createUser();
    await server.fillLibrary(owner, 50);
    await Promise.all((await server.listItems(owner)).map((item) => server.addAutomaticTag(owner, item.id, 'ideas')));
    const { slug } = await server.shareTag(owner, 'ideas', { mode: 'link' });

    const firstPage = await readPage(`/t/${slug}`);
    const secondPage = await readPage(firstPage.querySelector('a[rel=next]').getAttribute('href'));

    expect(firstPage.querySelectorAll('h2')).toHaveLength(48);
    expect(secondPage.querySelectorAll('h2')).toHaveLength(2);
  });

  it('shows markup in a title, note, article, tag and team name as text', async () => {
    const markup = '"></title><script>a()</script>';
    const owner = await server.createUser();
    const note = await server.saveNote(owner, markup, { tags: [markup] });
    const link = await server.saveLink(owner, `https://news.example/?q=${markup}`, { tags: [markup] });
    await updateItem(link.id, { title: markup, articleText: markup });
    const { slug } = await server.shareTag(owner, markup, { mode: 'link' });
    const { inviteToken } = await server.createTeam(owner, [], markup);
    const notePath = await server.publishItem(owner, note.id);

    for (const path of [notePath, `/t/${slug}`, `/t/${slug}/${link.id}`, `/join/${inviteToken}`]) {
      const document = await readPage(path);

      expect(document.querySelector('script')).toBeNull();
      expect(document.querySelector('h1').textContent).toContain(markup);
    }
  });

  it.each(['/p/unknown', '/t/unknown', '/t/unknown/not-a-uuid', '/join/unknown', '/p/%00'])(
    'answers %s with the "not found" page',
    async (path) => {
      const response = await server.sendRequest(null, 'GET', path);

      expect(response).toMatchObject({ status: 404, body: expect.stringContaining('Page not found') });
    },
  );
});
