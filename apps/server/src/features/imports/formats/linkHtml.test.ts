import fc from 'fast-check';
import { wrapBookmarks } from '../../../../test/importFiles.ts';
import { parseImport, parseRecords } from '../../../../test/parseImport.ts';
import { convertRecord } from '../recordContent.ts';

const CREATED_AT = new Date('2023-11-14T22:13:20Z');

describe('HTML files', () => {
  it("reads Pocket's dates and tags", async () => {
    const html = `<title>Pocket Export</title><h1>Unread</h1><ul>
      <li><a href="https://example.com/a" time_added="1700000000" tags="food,slow food">Crème</a></li></ul>`;

    expect(await parseImport(html)).toMatchObject({
      source: 'pocket',
      records: [
        { url: 'https://example.com/a', title: 'Crème', tagNames: ['food', 'slow food'], createdAt: CREATED_AT },
      ],
    });
  });

  it("distinguishes Instapaper's states from the user's directories", async () => {
    const html = `<title>Instapaper: Export</title>
      <h1>Archive</h1><ol><li><a href="https://example.com/a">A</a></ol>
      <h1>Recipes</h1><ol><li><a href="https://example.com/b">B</a></ol>`;

    expect(await parseRecords(html)).toMatchObject([
      { directories: [{ name: 'Archive', isBuiltIn: true }] },
      { directories: [{ name: 'Recipes', isBuiltIn: false }] },
    ]);
  });

  it("does not take a directory's description as the previous link's note", async () => {
    const html = wrapBookmarks('<DT><A HREF="https://example.com">A</A><DT><H3>Comics</H3><DD>Fun<DL><p></DL><p>');

    expect(await parseRecords(html)).toMatchObject([{ note: '' }]);
  });

  it('separates highlights from the note', async () => {
    const html = wrapBookmarks(`<DT><A HREF="https://example.com">A</A>
      <DD>First line\nsecond line<DD><blockquote>Quoted</blockquote>My comment`);

    expect(await parseRecords(html)).toMatchObject([
      { note: 'First line\nsecond line\n\nMy comment', highlights: ['Quoted'] },
    ]);
  });

  it('reads an anchor in a note as text', async () => {
    const html = wrapBookmarks('<DT><A HREF="https://example.com">A</A><DD>See <a href="https://b.example">B</a> too');

    expect(await parseRecords(html)).toMatchObject([{ note: 'See B too' }]);
  });

  it('keeps a query parameter that is named like an entity', async () => {
    const url = 'https://example.com/?a=1&copy=2';

    expect(await parseRecords(wrapBookmarks(`<DT><A HREF="${url}">A</A>`))).toMatchObject([{ url }]);
  });

  it.each([
    ['1700000000', CREATED_AT],
    ['1700000000000', CREATED_AT],
    ['1700000000000000', CREATED_AT],
    ['0', undefined],
    ['soon', undefined],
  ])('reads the date %s as %s', async (value, createdAt) => {
    const html = wrapBookmarks(`<DT><A HREF="https://example.com" ADD_DATE="${value}">A</A>`);

    expect(await parseRecords(html)).toMatchObject([{ createdAt }]);
  });
});

describe('properties of the bookmark parser', () => {
  const PARAMETERS = { seed: 8, numRuns: 100 };
  const text = fc.string({ unit: fc.constantFrom(...'ab <>&"\';#é日😀') }).map((value) => value.trim());
  const link = fc.record({ url: fc.webUrl({ withQueryParameters: true }), title: text, note: text });
  const { entries } = fc.letrec((tie) => ({
    entries: fc.array(fc.oneof({ maxDepth: 3 }, link, fc.record({ name: text, children: tie('entries') })), {
      maxLength: 4,
    }),
  }));

  function escapeHtml(value) {
    return value.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');
  }

  function formatEntry({ url, title, note, name, children }) {
    return children
      ? `<DT><H3>${escapeHtml(name)}</H3>\n<DL><p>\n${children.map(formatEntry).join('')}</DL><p>\n`
      : `<DT><A HREF="${escapeHtml(url)}">${escapeHtml(title)}</A>\n${note && `<DD>${escapeHtml(note)}\n`}`;
  }

  function flattenEntries(tree, directories = []) {
    return tree.flatMap(({ name, children, ...fields }) =>
      children ? flattenEntries(children, [...directories, { name }]) : { ...fields, directories },
    );
  }

  it('returns each link of any tree with its directories', async () => {
    const property = fc.asyncProperty(entries, async (tree) => {
      expect(await parseRecords(wrapBookmarks(tree.map(formatEntry).join('')))).toMatchObject(flattenEntries(tree));
    });

    await fc.assert(property, PARAMETERS);
  });

  it('converts or skips a link with any URL, and never throws', async () => {
    const fragment = fc.constantFrom(
      ...'www. a.example xn-- % %E0 %zz ? & = # / // : @ [ ] \\ . é \0 \uD800'.split(' '),
    );
    const property = fc.asyncProperty(fc.array(fragment), async (fragments) => {
      const url = `https://${fragments.join('')}`;
      const record = { kind: 'link', url, title: '', note: '', tagNames: [], highlights: [], directories: [] };

      const { content, skipReason } = await convertRecord(record, 'bookmarks');

      expect([url, 'invalid_url']).toContain(content?.url ?? skipReason);
    });

    await fc.assert(property, { ...PARAMETERS, numRuns: 3000 });
  });

  it('finds a link after any sequence of misplaced tags', async () => {
    const tags = fc.constantFrom(
      ...'<DL> </DL> <DT> <DD> <H3> </H3> <A> </A> <p> <ul> </ul> <blockquote> x'.split(' '),
    );
    const property = fc.asyncProperty(fc.array(tags, { maxLength: 30 }), async (sequence) => {
      const records = await parseRecords(wrapBookmarks(`${sequence.join('')}<DT><A HREF="https://z.example">Z</A>`));

      expect(records.at(-1)).toMatchObject({ url: 'https://z.example', title: 'Z' });
    });

    await fc.assert(property, PARAMETERS);
  });
});
