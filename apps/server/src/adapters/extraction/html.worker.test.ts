import { ARTICLE_PARAGRAPH, buildArticleHtml } from '../../../test/sampleFiles.ts';
import { createLocalContentExtractor } from './localContentExtractor.ts';

const extractor = createLocalContentExtractor();
afterAll(extractor.close);

function readHtml(html, contentType = 'text/html') {
  return extractor.readHtml({
    html: Buffer.from(html),
    contentType,
    url: 'https://news.example/food/pasta',
    includesArchive: true,
  });
}

/** Returns the text and markdown that `body` adds to an article. */
async function readArticleEnd(body) {
  const { articleText, archive } = await readHtml(buildArticleHtml({ body }));
  const [text, markdown] = [articleText, archive.markdown].map((content) =>
    content.split(ARTICLE_PARAGRAPH).at(-1).trim(),
  );
  return { text, markdown };
}

describe('decoding', () => {
  it.each([
    ['undeclared UTF-8', Buffer.from('<title>Café</title>'), 'text/html', 'Café'],
    [
      'a charset that is declared late',
      Buffer.from(`${' '.repeat(2000)}<meta charset="latin1"><title>Café</title>`, 'latin1'),
      'text/html',
      'Café',
    ],
    [
      'the charset of the header',
      Buffer.from('<title>\xd7\xe0\xe9</title>', 'latin1'),
      'text/html; charset=windows-1251',
      'Чай',
    ],
    [
      'the charset of a meta element',
      Buffer.from('<meta charset="windows-1251"><title>\xd7\xe0\xe9</title>', 'latin1'),
      '',
      'Чай',
    ],
    ['entities in the title', '<title>Fish &amp; chips</title>', 'text/html', 'Fish & chips'],
    ['entities in Open Graph', '<meta property="og:title" content="Fish &amp; chips">', 'text/html', 'Fish & chips'],
  ])('decodes %s', async (_description, html, contentType, title) => {
    expect(await readHtml(html, contentType)).toMatchObject({ title });
  });
});

describe('article text', () => {
  it('is null, as is the archive, for a page that needs JavaScript', async () => {
    expect(await readHtml('<title>App</title><div id="root">Loading</div>')).toMatchObject({
      articleText: null,
      archive: null,
    });
  });

  it('separates adjacent blocks', async () => {
    expect((await readArticleEnd('<ul><li>Two lemons</li><li>Butter</li></ul>')).text).toBe('Two lemons\n\nButter');
  });

  it.each([
    ['a caption', '<figure><img src="a.jpg"><figcaption>Photo by Ana</figcaption></figure>'],
    ['a newsletter box', '<p class="newsletter-box">Get a new recipe from us every Friday.</p>'],
    ['a list of links', `<ul>${'<li><a href="/soup">Tomato soup</a></li>'.repeat(3)}</ul>`],
  ])('omits %s', async (_description, body) => {
    expect((await readArticleEnd(body)).text).toBe('');
  });

  it('keeps a list of links that is a large part of the article', async () => {
    const body = `<ul>${'<li><a href="/soup">Tomato soup with basil and garlic</a></li>'.repeat(15)}</ul>`;

    expect((await readArticleEnd(body)).text).toContain('Tomato soup');
  });

  it('keeps an article whose container has "caption" in its class', async () => {
    const html = buildArticleHtml().replace('<article>', '<article class="has-captions">');

    expect((await readHtml(html)).articleText).toContain(ARTICLE_PARAGRAPH);
  });

  it('omits text that is nested 2,000 levels deep', async () => {
    expect((await readArticleEnd(`${'<div>'.repeat(2000)}Nested`)).text).toBe('');
  });

  it('omits text after the first 80,000 nodes', async () => {
    expect((await readArticleEnd(`${'<!---->'.repeat(80_000)}<p>The last paragraph.</p>`)).text).toBe('');
  });

  it('keeps the indentation of code', async () => {
    expect((await readArticleEnd('<pre>if hot:\n    serve()</pre>')).text).toBe('if hot:\n    serve()');
  });
});

describe('markdown', () => {
  it.each([
    ['code without a code element', '<pre>a_b * 2</pre>', '```\na_b * 2\n```'],
    ['an angle bracket', '<p>&lt;script&gt; tags run first.</p>', '\\<script> tags run first.'],
    [
      'a relative link',
      '<p>Serve with <a href="soup">soup</a>.</p>',
      'Serve with [soup](https://news.example/food/soup).',
    ],
    ['a link with another scheme', '<p>Open <a href="intent://scan">the app</a>.</p>', 'Open the app.'],
    [
      'a linked image',
      '<p><a href="/big.jpg"><img src="/a.jpg" alt="A [ripe] lemon" title="Zoom"></a></p>',
      '![A ripe lemon](image-1.jpg)',
    ],
    ['a tracking pixel', '<p>Enjoy.<img src="/t.gif" width="1"></p>', 'Enjoy.'],
  ])('converts %s', async (_description, body, expected) => {
    expect((await readArticleEnd(body)).markdown).toBe(expected);
  });

  it.each(['Two', '<ul><li>Two</li></ul>', '<code>Two</code>'])(
    'converts a table with the cell %s without HTML',
    async (cell) => {
      const { markdown } = await readArticleEnd(
        `<table><tr><th>Item</th><th>Count</th></tr><tr><td>Lemon</td><td>${cell}</td></tr></table>`,
      );

      expect(markdown).toMatch(/^\| Lemon +\| .*Two/m);
    },
  );
});
