import type { ItemSummary } from '@save-search/contract';
import type { Translator } from './translators.ts';

export type TitledItem = Pick<ItemSummary, 'type' | 'title'>;

/** An item without a title is named after its type. */
export function getDisplayTitle(item: TitledItem, t: Translator): string {
  return item.title || t(`item.types.${item.type}`);
}
