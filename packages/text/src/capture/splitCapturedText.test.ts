import { splitAnnotation, splitCapturedText } from './splitCapturedText.ts';

describe('splitCapturedText', () => {
  it.each([
    ['https://example.com/dal', ['https://example.com/dal']],
    ['Read https://example.com/dal.', ['https://example.com/dal']],
    ['(see https://example.com/dal)', ['https://example.com/dal']],
    ['https://example.com/wiki/Dal_(dish)', ['https://example.com/wiki/Dal_(dish)']],
    ['http://127.0.0.1:8080/page?id=1', ['http://127.0.0.1:8080/page?id=1']],
    ['https://news.example/a https://news.example/b', ['https://news.example/a', 'https://news.example/b']],
    ['https://news.example/a and https://news.example/a', ['https://news.example/a']],
    ['www.example.com', ['https://www.example.com']],
    ['example.org/recipes/dal', ['https://example.org/recipes/dal']],
    ['Update notes.md and main.py', []],
    ['use ASP.NET for the job', []],
    ['edit README.md/usage', []],
    ['BBC.com/news', ['https://BBC.com/news']],
    ['Example.com', ['https://Example.com']],
    ['Write to dana@example.com', []],
    ['ftp://example.com/file', []],
    ['https://', []],
  ])('finds the URLs of %j', (text, expectedUrls) => {
    expect(splitCapturedText(text).urls).toEqual(expectedUrls);
  });

  it.each([
    ['Worth reading https://example.com/a', 'Worth reading'],
    ['Read https://example.com/a before Friday', 'Read before Friday'],
    ['Dal\nhttps://example.com/a\nHalf the salt', 'Dal\nHalf the salt'],
    ['- https://example.com/a,\n- https://example.com/b', ''],
    ['Buy at amazon.com tomorrow', 'Buy at amazon.com tomorrow'],
    ['Netflix.com: 15 a month', 'Netflix.com: 15 a month'],
    ['amazon.com #shopping', ''],
    ['For Sunday #recipes https://example.com/a', 'For Sunday'],
    ['https://example.com/a 😋', '😋'],
  ])('keeps the text beside the URLs of %j as the note', (text, expectedNote) => {
    expect(splitCapturedText(text).note).toBe(expectedNote);
  });

  it('keeps the whole text as the note when it has no URL', () => {
    expect(splitCapturedText(' Buy stamps #errands\n').note).toBe('Buy stamps #errands');
  });

  it('keeps a text with more than 100 URLs as one note', () => {
    const text = Array.from({ length: 101 }, (_, index) => `https://news.example/${index}`).join('\n');

    expect(splitCapturedText(text)).toEqual({ urls: [], note: text, tagNames: [] });
  });

  it.each([
    ['Dal #recipes #to-cook', ['recipes', 'to-cook']],
    ['#Travel, then #travel.', ['Travel']],
    ['#café #यात्रा #سفر', ['café', 'यात्रा', 'سفر']],
    ['Order #1042 in C#', []],
    ['https://example.com/page#section', []],
    [`#${'a'.repeat(41)}`, []],
  ])('finds the tags of %j', (text, expectedNames) => {
    expect(splitCapturedText(text).tagNames).toEqual(expectedNames);
  });

  it('keeps the hashtags of forwarded text in the note', () => {
    expect(splitCapturedText('https://example.com/a Wow #viral', { isForwarded: true })).toMatchObject({
      note: 'Wow #viral',
      tagNames: [],
    });
  });
});

describe('splitAnnotation', () => {
  it('removes only the trailing tags from the note', () => {
    expect(splitAnnotation('Great #vegan dal #recipes')).toEqual({
      note: 'Great #vegan dal',
      tagNames: ['vegan', 'recipes'],
    });
  });

  it('returns an empty note for a text of only tags', () => {
    expect(splitAnnotation('#tax #2026-return').note).toBe('');
  });

  it('keeps a URL in the note', () => {
    expect(splitAnnotation('From https://example.com/a').note).toBe('From https://example.com/a');
  });
});

describe('formatting markers', () => {
  it.each(['*https://a.example/x*', '_https://a.example/x_', '~https://a.example/x~'])(
    'removes both markers of %s',
    (text) => {
      expect(splitCapturedText(text)).toMatchObject({ urls: ['https://a.example/x'], note: '' });
    },
  );

  it('leaves the closing marker of a phrase out of the URL', () => {
    expect(splitCapturedText('_see https://a.example/x_').urls).toEqual(['https://a.example/x']);
  });

  it('keeps a final underscore that closes no formatting', () => {
    expect(splitCapturedText('_Nice_ https://a.example/x_').urls).toEqual(['https://a.example/x_']);
  });
});
