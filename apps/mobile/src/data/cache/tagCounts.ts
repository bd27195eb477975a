import { getTagKey, type ItemSummary, type Tag } from '@save-search/contract';

export type TagCount = Pick<Tag, 'name' | 'itemCount'>;

function compareMostUsedFirst(first: TagCount, second: TagCount): number {
  if (first.itemCount !== second.itemCount) {
    return second.itemCount - first.itemCount;
  }
  return first.name < second.name ? -1 : 1;
}

/** Counts the tags of the `items` outside Trash, most used first. `minimumCounts` adds tags and raises counts. */
export function countTags(items: ItemSummary[], minimumCounts: TagCount[] = []): TagCount[] {
  const counts = new Map<string, TagCount>();
  const getItemCount = (name: string): number => counts.get(getTagKey(name))?.itemCount ?? 0;
  const activeItems = items.filter((item) => item.deletedAt === null);

  for (const { name } of activeItems.flatMap((item) => item.tags)) {
    counts.set(getTagKey(name), { name, itemCount: getItemCount(name) + 1 });
  }
  for (const { name, itemCount } of minimumCounts) {
    counts.set(getTagKey(name), { name, itemCount: Math.max(itemCount, getItemCount(name)) });
  }
  return [...counts.values()].sort(compareMostUsedFirst);
}
