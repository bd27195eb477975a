import { createI18n, getTranslator } from './translators.ts';

describe('translators', () => {
  it("formats a count for the language tag's region", () => {
    expect(createI18n('es-MX').t('search.resultCount', { count: 12_345 })).toBe('12,345 resultados');
  });

  it.each([
    [0, 'cardCount_zero'],
    [1, 'cardCount_one'],
    [2, 'cardCount_two'],
    [3, 'cardCount_few'],
    [11, 'cardCount_many'],
    [100, 'cardCount_other'],
  ])('resolves the Arabic count %d to %s', (count, expectedKey) => {
    const details = createI18n('ar-EG').t('sharing.cardCount', { count, returnDetails: true });

    expect(details).toMatchObject({ usedLng: 'ar', exactUsedKey: `sharing.${expectedKey}` });
  });

  it('isolates an email address inside Arabic text', () => {
    const text = getTranslator('ar')('teams.join.message', { email: '42.ana@example.com' });

    expect(text).toBe('دعوة من \u206842.ana@example.com\u2069');
  });
});
