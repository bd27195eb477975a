import { LOCALES, type Locale } from '@save-search/contract';

/** Ends the language in "pt-BR", "pt_BR" and the "pt;q=0.8" of an Accept-Language header. */
const LANGUAGE_END = /[-_;]/;

function getLanguage(languageTag: string): string | undefined {
  return languageTag.trim().toLowerCase().split(LANGUAGE_END)[0];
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
