import type { Locale, SharedContent } from '@save-search/contract';
import { createNumberFormatter, describeFile, getTranslator, joinMetaParts } from '@save-search/locales';
import { getHostName } from '@save-search/text';

/** Examples: "news.example · 4 min read", "PDF · 6 pages · 420 KB". */
export function describeItem(item: SharedContent, locale: Locale): string {
  const t = getTranslator(locale);
  const formatter = createNumberFormatter(locale);
  if (item.type === 'document') {
    return describeFile(item, t, formatter);
  }
  return joinMetaParts([
    item.type === 'link' && item.url ? getHostName(item.url) : t(`item.types.${item.type}`),
    item.readingMinutes && t('item.readingTime', { minutes: item.readingMinutes }),
    item.durationSeconds && formatter.formatDuration(item.durationSeconds),
    item.placeAddress,
  ]);
}
