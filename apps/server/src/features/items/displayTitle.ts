import type { Translator } from '@save-search/locales';
import type { ItemRow } from '../../database/tables/items.ts';

export type TitledItem = Pick<ItemRow, 'type' | 'title'>;

/** An item without a title is named after its type. */
export function getDisplayTitle(t: Translator, item: TitledItem): string {
  return item.title || t(`item.types.${item.type}`);
}
