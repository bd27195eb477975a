import { getHostName } from '@save-search/text';
import { extname } from 'node:path';
import { isVideo, type Locale, type SharedContent } from '@save-search/contract';
import { getTranslator, joinMetaParts, type Translator } from '@save-search/locales';
import { Duration } from 'luxon';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * 1024;

function formatFileSize(byteCount: number, locale: Locale): string {
  const t = getTranslator(locale);
  if (byteCount < MEGABYTE) {
    return t('common.format.kilobytes', { size: Math.ceil(byteCount / KILOBYTE).toLocaleString(locale) });
  }
  const size = (byteCount / MEGABYTE).toLocaleString(locale, { maximumFractionDigits: 1 });
  return t('common.format.megabytes', { size });
}

/** Returns a link's host, a document's file extension, or the name of the item's type. */
function describeKind({ type, url, fileName, mimeType }: SharedContent, t: Translator): string {
  if (type === 'link' && url) {
    return getHostName(url);
  }
  if (isVideo({ mimeType })) {
    return t('item.video');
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
