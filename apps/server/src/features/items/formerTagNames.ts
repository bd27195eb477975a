import { getTagKey } from '@save-search/contract';
import type { Transaction } from '../../database/database.ts';

const NAME_COLUMNS = ['name', 'nameKey', 'formerNameKeys'] as const;

interface NamedTag {
  name: string;
  nameKey: string;
  formerNameKeys: string[];
}

/** Maps a tag's name before a rename or a merge to its current one. Any other name stays. */
type TagNameResolver = (name: string) => string;

function createNameResolver(tags: NamedTag[]): TagNameResolver {
  const namesByFormerKey = new Map(tags.flatMap((tag) => tag.formerNameKeys.map((key) => [key, tag.name] as const)));
  for (const tag of tags) {
    namesByFormerKey.delete(tag.nameKey);
  }
  return (name) => namesByFormerKey.get(getTagKey(name)) ?? name;
}

export async function loadTagNameResolver(transaction: Transaction, ownerId: string): Promise<TagNameResolver> {
  return createNameResolver(
    await transaction.selectFrom('tags').select(NAME_COLUMNS).where('ownerId', '=', ownerId).execute(),
  );
}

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
    .select(NAME_COLUMNS)
    .where('itemId', '=', itemId)
    .execute();
  return names.map(createNameResolver(tags));
}
