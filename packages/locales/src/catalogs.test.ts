import { LOCALES } from '@save-search/contract';
import { loadCatalog } from './catalogs.ts';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** A singular or a dual can state its count in words. */
const EXACT_COUNT_SUFFIX = /_(one|two)$/;
/** Matches "{{count, number}}", and captures "count". */
const PLACEHOLDER = /\{\{(\w+)(?:, (?:number|isolate))?\}\}/g;

function flattenCatalog(catalog, keyPrefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : flattenCatalog(value, `${keyPrefix}${key}.`),
  );
}

function listPlaceholders(key, text) {
  const names = Array.from(text.matchAll(PLACEHOLDER), ([, name]) => name);
  return new Set(names.filter((name) => name !== 'count' || !EXACT_COUNT_SUFFIX.test(key)));
}

const englishTexts = new Map(flattenCatalog(loadCatalog('en')));

describe.each(LOCALES)('the %s catalog', (locale) => {
  const texts = new Map(flattenCatalog(loadCatalog(locale)));

  it('has exactly the English keys, each with the plural forms of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has exactly the English placeholders in each text', () => {
    const placeholders = {};
    const expectedPlaceholders = {};
    for (const [key, text] of texts) {
      placeholders[key] = listPlaceholders(key, text);
      expectedPlaceholders[key] = listPlaceholders(key, englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '');
    }

    expect(placeholders).toEqual(expectedPlaceholders);
  });

  it.each([
    ['chat.search.button', 20],
    ['templates.stopDigestButton', 25],
    ['desktop.extension.description', 132],
  ])("keeps %s within its platform's limit of %d characters", (key, maxLength) => {
    expect(texts.get(key).length).toBeLessThanOrEqual(maxLength);
  });
});

it('has a separate catalog for each locale', () => {
  expect(new Set(LOCALES.map(loadCatalog)).size).toBe(LOCALES.length);
});
