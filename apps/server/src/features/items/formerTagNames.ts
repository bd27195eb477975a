import { getTagKey } from '@save-search/contract';
import type { Transaction } from '../../database/database.ts';

/** Replaces each former name of one of the item's tags, which an offline phone can still show, with the current one. */
export async function resolveFormerTagNames(
  transaction: Transaction,
  itemId: string,
  names: string[],
): Promise<string[]> {
  if (names.length === 0) {
    return [];
  }
  const tags = await transaction
    .selectFrom('itemTags')
    .innerJoin('tags', 'tags.id', 'itemTags.tagId')
    .select(['name', 'nameKey', 'formerNameKeys'])
    .where('itemId', '=', itemId)
    .execute();
  return names.map((name) => {
    const key = getTagKey(name);
    if (tags.some((tag) => tag.nameKey === key)) {
      return name;
    }
    return tags.find((tag) => tag.formerNameKeys.includes(key))?.name ?? name;
  });
}
