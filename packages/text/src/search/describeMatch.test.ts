import { createMatchDescriber } from './describeMatch.ts';
import type { SearchableItem } from './itemFields.ts';

const EMPTY_ITEM: SearchableItem = {
  title: '',
  note: '',
  tags: [],
  url: null,
  siteName: null,
  fileName: null,
  placeName: null,
  placeAddress: null,
  ocrText: null,
  transcript: null,
  articleText: null,
  documentText: null,
};
const FILLER = 'Nothing relevant is here. '.repeat(20);

function buildSnippet(fields: Partial<SearchableItem>, words: string[]) {
  const terms = words.map((word) => ({ words: [word], prefix: null, isCorrection: false, itemCount: 1 }));
  return createMatchDescriber(terms)({ ...EMPTY_ITEM, ...fields }).snippet;
}

describe('a snippet', () => {
  it('starts at a whole word shortly before the match', () => {
    const snippet = buildSnippet({ articleText: `${FILLER}Add the basil.` }, ['basil']);

    expect(snippet).toEqual({
      field: 'articleText',
      text: '…relevant is here. Add the basil.',
      ranges: [{ start: 27, end: 32 }],
    });
  });

  it('ends with an ellipsis where the text continues', () => {
    expect(buildSnippet({ note: `Basil. ${FILLER}` }, ['basil']).text).toMatch(/^Basil\. .{130,152}…$/);
  });

  it('is one line', () => {
    expect(buildSnippet({ ocrText: 'Tea\n\n  Coffee\t5,60' }, ['coffee']).text).toBe('Tea Coffee 5,60');
  });

  it('comes from the passage with the most terms', () => {
    const snippet = buildSnippet({ note: 'Buy basil', articleText: `Basil. ${FILLER}Tomato and basil.` }, [
      'tomato',
      'basil',
    ]);

    expect(snippet.text).toContain('Tomato and basil.');
  });

  it('comes from the content if the URL matches too', () => {
    const snippet = buildSnippet({ url: 'https://www.kitchen.example/basil', articleText: 'Fresh basil' }, ['basil']);

    expect(snippet.field).toBe('articleText');
  });

  it('comes from the URL if the content has no match', () => {
    const snippet = buildSnippet({ url: 'https://www.kitchen.example/basil' }, ['basil']);

    expect(snippet).toMatchObject({ field: 'url', text: 'kitchen.example/basil' });
  });
});
