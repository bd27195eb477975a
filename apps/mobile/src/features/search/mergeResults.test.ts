import { mergeResults } from './mergeResults';

/** Each character of `ids` is the ID of one item. */
function buildCachedResults(ids, { isSynced = true } = {}) {
  return { hits: [...ids].map((id) => ({ item: { id }, isSynced })), parsedQuery: { text: 'pasta' } };
}

function buildPage(ids, fields = {}) {
  const results = [...ids].map((id) => ({ item: { id } }));
  return { results, parsedQuery: { text: 'pasta' }, total: results.length, nextOffset: null, ...fields };
}

function getMergedIds(cachedResults, pages) {
  return mergeResults(cachedResults, pages)
    .hits.map((hit) => hit.item.id)
    .join('');
}

it('keeps the order of the visible cached hits when the server ranks them differently', () => {
  expect(getMergedIds(buildCachedResults('abc'), [buildPage('Xcba')])).toBe('abcX');
});

it("puts the server's best results before the cached hits that are off screen", () => {
  expect(getMergedIds(buildCachedResults('abcdefghij'), [buildPage('Xa', { nextOffset: 2 })])).toBe('abcdefghXij');
});

it('only appends the results of a later page', () => {
  const pages = [buildPage('Xa', { nextOffset: 2 }), buildPage('Yj')];

  expect(getMergedIds(buildCachedResults('abcdefghij'), pages)).toBe('abcdefghXijY');
});

it("drops cached hits when the server's complete answer has only other items", () => {
  expect(getMergedIds(buildCachedResults('ab'), [buildPage('X')])).toBe('X');
});

it('keeps a hit that the server has not received', () => {
  expect(getMergedIds(buildCachedResults('a', { isSynced: false }), [buildPage('X')])).toBe('aX');
});
