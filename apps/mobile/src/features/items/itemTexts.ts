import { MAX_IMAGE_MEGAPIXELS, MAX_PAGE_MEGABYTES, type ItemSummary, type SharedContent } from '@save-search/contract';
import { describeFile, joinMetaParts } from '@save-search/locales';
import { getHostName } from '@save-search/text';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../ui';

/** Another user's item has no processing status. */
type DescribedItem = ItemSummary | SharedContent;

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
