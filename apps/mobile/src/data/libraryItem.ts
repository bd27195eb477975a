import type { Item, ItemSummary, TEXT_FIELDS } from '@save-search/contract';

export type TextField = (typeof TEXT_FIELDS)[number];
export type ItemText = Pick<Item, TextField>;
export const EMPTY_ITEM_TEXT: ItemText = { ocrText: null, transcript: null, articleText: null, documentText: null };

/** An item as the user sees it: with pending changes applied, and a local `thumbnailUrl` once that is on disk. */
export interface LibraryItem extends ItemSummary {
  syncStatus: 'synced' | 'pending' | 'rejected';
}

export type LibraryItemWithText = LibraryItem & ItemText;

/** `item` without the fields that its subtypes add. */
export function toItemSummary(item: ItemSummary & Partial<LibraryItemWithText>): ItemSummary {
  const summary = { ...item };
  delete summary.syncStatus;
  delete summary.ocrText;
  delete summary.transcript;
  delete summary.articleText;
  delete summary.documentText;
  return summary;
}

export function toSyncedItem(item: ItemSummary): LibraryItem {
  return { ...toItemSummary(item), syncStatus: 'synced' };
}
