import type { ItemKey, ItemSummary } from '@save-search/contract';

function compareDescending(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first > second ? -1 : 1;
}

/** The server's order. All timestamps have the format of `toISOString`, so they compare as strings. */
export function compareNewestFirst(first: ItemKey, second: ItemKey): number {
  return compareDescending(first.createdAt, second.createdAt) || compareDescending(first.id, second.id);
}

export function compareLastDeletedFirst(first: ItemSummary, second: ItemSummary): number {
  return compareDescending(first.deletedAt ?? '', second.deletedAt ?? '') || compareNewestFirst(first, second);
}

/** True if `item` is `windowStart` or newer. A null `windowStart` includes every item. */
export function isInWindow(item: ItemKey, windowStart: ItemKey | null): boolean {
  return windowStart === null || compareNewestFirst(item, windowStart) <= 0;
}
