import type { Locale } from '@save-search/contract';
import { selectLocale } from '@save-search/locales';
import { useTranslation } from 'react-i18next';

export function useLocale(): Locale {
  const { i18n } = useTranslation();
  return selectLocale([i18n.language]);
}
