import {
  isVideo,
  MAX_IMAGE_MEGAPIXELS,
  MAX_PAGE_MEGABYTES,
  type ItemSummary,
  type SharedContent,
} from '@save-search/contract';
import { joinMetaParts } from '@save-search/locales';
import { getHostName } from '@save-search/text';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../ui';

/** Captures "pdf" in "lease.pdf". */
const FILE_EXTENSION = /\.([a-z\d]{1,5})$/i;

export function getDisplayTitle(item: Pick<ItemSummary, 'title' | 'type'>, t: TFunction): string {
  return item.title || t(`item.types.${item.type}`);
}

/** Another user's item has no processing status. */
type DescribedItem = ItemSummary | SharedContent;

function getFileKind(item: DescribedItem, t: TFunction): string {
  const extension = item.fileName?.match(FILE_EXTENSION)?.[1];
  return isVideo(item) ? t('item.video') : (extension?.toUpperCase() ?? t('item.types.document'));
}

/** "PDF · 6 pages · 420 KB" */
export function describeFile(item: DescribedItem, t: TFunction, formatter: Formatter): string {
  return joinMetaParts([
    getFileKind(item, t),
    item.durationSeconds !== null && formatter.formatDuration(item.durationSeconds),
    item.pageCount !== null && t('item.pageCount', { count: item.pageCount }),
    item.sizeBytes !== null && formatter.formatFileSize(item.sizeBytes),
  ]);
}

export function describeProcessingError({ processingError }: ItemSummary, t: TFunction): string {
  const limits = { megabytes: MAX_PAGE_MEGABYTES, megapixels: MAX_IMAGE_MEGAPIXELS };
  return t(`item.processingErrors.${processingError ?? 'processing_failed'}`, limits);
}

/** The meta line of a card. It ends with `savedAt`, a formatted time or day, unless the item has better facts. */
export function describeItem(item: DescribedItem, savedAt: string, t: TFunction, formatter: Formatter): string {
  if ('status' in item && item.status === 'failed') {
    return describeProcessingError(item, t);
  }

  switch (item.type) {
    case 'link':
      return joinMetaParts([
        item.url && getHostName(item.url),
        item.readingMinutes ? t('item.readingTime', { minutes: item.readingMinutes }) : savedAt,
      ]);
    case 'document':
      return describeFile(item, t, formatter);
    case 'voice':
      return joinMetaParts([item.durationSeconds !== null && formatter.formatDuration(item.durationSeconds), savedAt]);
    case 'location':
      return item.placeAddress || joinMetaParts([t('item.types.location'), savedAt]);
    case 'photo':
    case 'text':
      return joinMetaParts([item.title && t(`item.types.${item.type}`), savedAt]);
  }
}
