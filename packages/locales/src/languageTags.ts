import { LOCALES, type Locale } from '@save-search/contract';

function getLanguage(languageTag: string): string | undefined {
  return languageTag.trim().toLowerCase().split(/[-_;]/)[0];
}

/** Returns the first supported language of `languageTags` (`['pt-BR', 'en']` gives `pt`), or English. */
export function selectLocale(languageTags: readonly string[]): Locale {
  for (const languageTag of languageTags) {
    const locale = LOCALES.find((candidate) => candidate === getLanguage(languageTag));
    if (locale) {
      return locale;
    }
  }
  return 'en';
}

/** Returns the device's regional variant of `locale` (`en` and `['de-DE', 'en-GB']` give `en-GB`), or `locale`. */
export function selectLanguageTag(locale: Locale, deviceLanguageTags: readonly string[]): string {
  return deviceLanguageTags.find((languageTag) => getLanguage(languageTag) === locale) ?? locale;
}
