import { extname } from 'node:path';
import type { Locale, SharedContent } from '@save-search/contract';
import { getTranslator, joinMetaParts, type Translator } from '@save-search/locales';
import { Duration } from 'luxon';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * 1024;

/** "https://www.news.example/long-read" gives "news.example". */
export function getHostName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

export function isVideo({ mimeType }: SharedContent): boolean {
  return mimeType?.startsWith('video/') ?? false;
}

function formatFileSize(byteCount: number, locale: Locale): string {
  const t = getTranslator(locale);
  if (byteCount < MEGABYTE) {
    return t('common.format.kilobytes', { size: Math.ceil(byteCount / KILOBYTE).toLocaleString(locale) });
  }
  const size = (byteCount / MEGABYTE).toLocaleString(locale, { maximumFractionDigits: 1 });
  return t('common.format.megabytes', { size });
}

/** Returns a link's host, a document's file extension, or the name of the item's type. */
function describeKind({ type, url, fileName }: SharedContent, t: Translator): string {
  if (type === 'link' && url) {
    return getHostName(url);
  }
  const extension = extname(fileName ?? '').slice(1);
  return type === 'document' && extension ? extension.toUpperCase() : t(`item.types.${type}`);
}

/** Examples: "news.example · 4 min read", "PDF · 6 pages · 420 KB". */
export function describeItem(item: SharedContent, locale: Locale): string {
  const t = getTranslator(locale);
  const parts = [
    describeKind(item, t),
    item.readingMinutes && t('item.readingTime', { minutes: item.readingMinutes }),
    item.durationSeconds && Duration.fromObject({ seconds: item.durationSeconds }, { locale }).toFormat('m:ss'),
    item.pageCount && t('item.pageCount', { count: item.pageCount }),
    item.type === 'document' && item.sizeBytes && formatFileSize(item.sizeBytes, locale),
    item.placeAddress,
  ];
  return joinMetaParts(parts);
}
