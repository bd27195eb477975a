import type { Locale } from '@save-search/contract';
import { createInstance, type i18n, type TFunction } from 'i18next';
import { loadCatalog } from './catalogs.ts';
import type { en } from './en/index.ts';
import { selectLocale } from './languageTags.ts';
import { isolateText } from './textDirection.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translator = TFunction;

/** The language of `languageTag` selects the catalog, and its region the number format. */
export function createI18n(languageTag: string): i18n {
  const locale = selectLocale([languageTag]);
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: locale,
    resources: { [locale]: { translation: loadCatalog(locale) } },
    initAsync: false,
    // React and Preact escape at render time, and chat messages are plain text.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('isolate', isolateText);
  return instance;
}

const translatorsByLocale = new Map<Locale, Translator>();

/** For code that serves several users, and so has no current language. */
export function getTranslator(locale: Locale): Translator {
  const translator = translatorsByLocale.get(locale) ?? createI18n(locale).getFixedT(locale);
  translatorsByLocale.set(locale, translator);
  return translator;
}
