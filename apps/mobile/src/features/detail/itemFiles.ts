import type { ItemSummary } from '@save-search/contract';
import { getFileExtension } from '@save-search/text';

export function isPdf({ mimeType }: Pick<ItemSummary, 'mimeType'>): boolean {
  return mimeType === 'application/pdf';
}

export function getMimeType({ mimeType }: Pick<ItemSummary, 'mimeType'>): string {
  return mimeType || 'application/octet-stream';
}

/** WhatsApp sends photos, recordings and videos without a file name, so those are named after their title. */
export function getFileName(item: Pick<ItemSummary, 'fileName' | 'mimeType' | 'title' | 'type'>): string {
  return item.fileName ?? `${item.title || item.type}.${getFileExtension(item.mimeType)}`;
}
