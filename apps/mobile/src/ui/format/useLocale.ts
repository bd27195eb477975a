import type { Locale } from '@save-search/contract';
import { selectLocale } from '@save-search/locales';
import { useTranslation } from 'react-i18next';

/** The app's language with the device's region (`en-GB`), for formatting. */
export function useLanguageTag(): string {
  return useTranslation().i18n.language;
}

export function useLocale(): Locale {
  return selectLocale([useLanguageTag()]);
}
