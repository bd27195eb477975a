import { selectLanguageTag, selectLocale } from './languageTags.ts';

describe('selectLocale', () => {
  it.each([
    [['ja-JP', 'pt-BR', 'en-US'], 'pt'],
    [['ja-JP'], 'en'],
  ])('gives %j the locale %s', (languageTags, expected) => {
    expect(selectLocale(languageTags)).toBe(expected);
  });
});

describe('selectLanguageTag', () => {
  it("takes the region of the device's matching language", () => {
    expect(selectLanguageTag('en', ['de-DE', 'en-GB'])).toBe('en-GB');
  });

  it('ignores the region of another language', () => {
    expect(selectLanguageTag('de', ['en-US'])).toBe('de');
  });
});
