import { LOCALES, type Locale } from '@save-search/contract';
import { createInstance, type i18n, type TFunction } from 'i18next';
import { en } from './en/index.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translator = TFunction;

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React and Preact escape at render time, and chat messages are plain text.
    interpolation: { escapeValue: false },
  });
  return instance;
}

const sharedInstance = createI18n('en');

/** For code that serves several users, and so has no current language. */
export function getTranslator(locale: Locale): Translator {
  return sharedInstance.getFixedT(locale);
}

/** Returns the first supported language of `languageTags` (`['pt-BR', 'en']` gives `pt`), or English. */
export function selectLocale(languageTags: readonly string[]): Locale {
  for (const languageTag of languageTags) {
    const [language] = languageTag.trim().toLowerCase().split(/[-_;]/);
    const locale = LOCALES.find((candidate) => candidate === language);
    if (locale) {
      return locale;
    }
  }
  return 'en';
}

export function getTextDirection(locale: Locale): 'ltr' | 'rtl' {
  return locale === 'ar' ? 'rtl' : 'ltr';
}
