import { createFakePageFetcher } from '../../../../test/fakePageFetcher.ts';
import { buildArticleHtml, createImage } from '../../../../test/sampleFiles.ts';
import { startTestServer } from '../../../../test/testServer.ts';

const server = await startTestServer();
afterAll(server.stop);

const thumbnailUrl = 'https://images.example/frame.jpg';
const thumbnail = await createImage(160, 90).jpeg().toBuffer();

let user;
beforeEach(async () => {
  user = await server.createUser();
});

/** `pages` are the only responses: no host is contacted. */
async function processLink(url, pages = {}) {
  server.services.pageFetcher = createFakePageFetcher({ ...pages, [thumbnailUrl]: { body: thumbnail } });
  const { id } = await server.saveLink(user, url);
  await server.runJobs();
  return server.getItem(user, id);
}

function buildEmbedPage(endpoint, url, embed) {
  return { [`${endpoint}?url=${encodeURIComponent(url)}&format=json`]: { body: JSON.stringify(embed) } };
}

it('reads a YouTube video from oEmbed', async () => {
  const url = 'https://youtu.be/abc123';
  const embed = { title: 'Knife skills', author_name: 'Chef Ana', thumbnail_url: thumbnailUrl };

  expect(await processLink(url, buildEmbedPage('https://www.youtube.com/oembed', url, embed))).toMatchObject({
    title: 'Knife skills',
    siteName: 'YouTube',
    aspectRatio: 16 / 9,
    readingMinutes: null,
  });
});

it('resolves a TikTok short link for oEmbed', async () => {
  const url = 'https://www.tiktok.com/@ana/video/123';
  const pages = {
    'https://vm.tiktok.com/ZM1/': { url, body: '' },
    ...buildEmbedPage('https://www.tiktok.com/oembed', url, { title: 'One-pan gnocchi', author_name: 'Ana' }),
  };

  expect(await processLink('https://vm.tiktok.com/ZM1/', pages)).toMatchObject({
    title: 'One-pan gnocchi',
    siteName: 'TikTok',
  });
});

it('reads the text of a post on X', async () => {
  const html = '<blockquote><p>Salt &amp; pepper<br>are enough</p>&mdash; Ana (@ana) <a>June 3</a></blockquote>';
  const pages = buildEmbedPage('https://publish.twitter.com/oembed', 'https://twitter.com/ana/status/1', {
    author_name: 'Ana',
    html,
  });

  expect(await processLink('https://x.com/ana/status/1?s=20', pages)).toMatchObject({
    title: 'Ana: Salt & pepper',
    articleText: 'Salt & pepper\nare enough',
  });
});

describe('Reddit', () => {
  const url = 'https://www.reddit.com/r/Cooking/comments/1abc/best_pan/';
  const apiUrl = 'https://www.reddit.com/comments/1abc.json?raw_json=1&limit=1';

  it('reads a post from its JSON listing', async () => {
    const listings = [{ data: { children: [{ data: { title: 'Best pan?', selftext: 'Mine warped.' } }] } }, {}];

    expect(await processLink(url, { [apiUrl]: { body: JSON.stringify(listings) } })).toMatchObject({
      title: 'Best pan?',
      articleText: 'Mine warped.',
    });
  });

  it('uses the page if the listing is refused', async () => {
    const pages = { [apiUrl]: { statusCode: 403, body: 'Blocked' }, [url]: { body: '<title>Best pan?</title>' } };

    expect(await processLink(url, pages)).toMatchObject({ title: 'Best pan?', siteName: 'Reddit' });
  });
});

describe('Instagram', () => {
  const url = 'https://www.instagram.com/p/abc/';

  it('uses Open Graph metadata and not the text of the page', async () => {
    const head =
      '<meta property="og:title" content="Ana on Instagram"><meta property="og:description" content="Sunset">';

    expect(await processLink(url, { [url]: { body: buildArticleHtml({ head }) } })).toMatchObject({
      title: 'Ana on Instagram',
      articleText: 'Sunset',
    });
  });

  it.each([
    { body: '<title>Login • Instagram</title>' },
    { body: '<title>Instagram</title>' },
    { statusCode: 429, body: '' },
  ])('keeps the URL as the title after %j', async (page) => {
    expect(await processLink(url, { [url]: page })).toMatchObject({
      status: 'ready',
      title: 'instagram.com/p/abc',
      siteName: 'Instagram',
    });
  });
});

describe('maps', () => {
  const placeUrl = 'https://www.google.com/maps/place/Caf%C3%A9+Lisboa/@38.1,-9.1,17z/data=!3d38.7069!4d-9.1459';
  const location = { title: 'Café Lisboa', placeName: 'Café Lisboa', lat: 38.7069, lng: -9.1459 };

  it.each([
    [placeUrl, location],
    ['https://maps.apple.com/?q=Caf%C3%A9+Lisboa&ll=38.7069,-9.1459', location],
    ['https://maps.google.com/?q=-6.2,106.8', { title: '-6.2, 106.8', lat: -6.2, lng: 106.8 }],
    ['https://maps.google.com/?q=Central+Station', { title: 'Central Station', lat: null }],
    ['https://maps.google.com/?q=loc:-6.2,106.8', { title: '-6.2, 106.8', lat: -6.2, lng: 106.8 }],
    ['https://www.google.com/maps/place/?q=place_id:ChIJN1t', { title: 'google.com/maps/place', placeName: null }],
  ])('reads the place in %s', async (url, expected) => {
    expect(await processLink(url)).toMatchObject(expected);
  });

  it('reads a short link that redirects to a consent page', async () => {
    const consentPage = { url: `https://consent.google.com/ml?continue=${encodeURIComponent(placeUrl)}`, body: '' };

    expect(
      await processLink('https://maps.app.goo.gl/a1', { 'https://maps.app.goo.gl/a1': consentPage }),
    ).toMatchObject(location);
  });
});

it("reads the destination of Facebook's redirector", async () => {
  const pages = { 'https://news.example/pasta': { body: buildArticleHtml() } };

  expect(await processLink('https://l.facebook.com/l.php?u=https%3A%2F%2Fnews.example%2Fpasta', pages)).toMatchObject({
    title: 'Lemon pasta',
  });
});

describe('a short link', () => {
  const shortUrl = 'https://short.example/a1';
  const destinationUrl = 'https://news.example/spaghetti';
  const processShortLink = (url) => processLink(shortUrl, { [shortUrl]: { url, body: buildArticleHtml() } });

  it("reads the destination behind a redirector's notice", async () => {
    const noticePage = {
      url: `https://www.google.com/url?q=${destinationUrl}`,
      body: '<title>Redirect Notice</title>',
    };

    const item = await processLink(shortUrl, {
      [shortUrl]: noticePage,
      [destinationUrl]: { body: buildArticleHtml() },
    });

    expect(item.title).toBe('Lemon pasta');
  });

  it('reads a long article whose path names a login', async () => {
    const body = buildArticleHtml({ body: '<p>Zest the lemon, and stir it into the warm butter.</p>'.repeat(60) });

    const item = await processLink(shortUrl, { [shortUrl]: { url: 'https://docs.example/guides/login', body } });

    expect(item.articleText).toContain('Zest the lemon');
  });

  it("is found by the words of its destination's URL", async () => {
    const { id } = await processShortLink(destinationUrl);

    expect(await server.callApi(user, 'GET', '/api/v1/search?q=spaghetti')).toMatchObject({
      results: [{ item: { id } }],
    });
  });

  it('makes a later save of its destination a duplicate', async () => {
    const { id } = await processShortLink(destinationUrl);

    expect(await server.saveLink(user, destinationUrl)).toMatchObject({ id, url: shortUrl });
  });

  it.each(['https://news.example/login', 'https://news.example/'])('is no duplicate of %s', async (url) => {
    await processShortLink(url);

    expect(await server.saveLink(user, url)).toMatchObject({ url });
  });
});
