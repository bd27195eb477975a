import { getTagKey, type ItemSummary, type Tag } from '@save-search/contract';

export type TagCount = Pick<Tag, 'name' | 'itemCount'>;

/** Counts the tags of the `items` outside Trash, most used first. `minimumCounts` adds tags and raises counts. */
export function countTags(items: ItemSummary[], minimumCounts: TagCount[]): TagCount[] {
  const counts = new Map<string, TagCount>();
  for (const { name } of items.flatMap((item) => (item.deletedAt === null ? item.tags : []))) {
    counts.set(getTagKey(name), { name, itemCount: (counts.get(getTagKey(name))?.itemCount ?? 0) + 1 });
  }
  for (const { name, itemCount } of minimumCounts) {
    counts.set(getTagKey(name), { name, itemCount: Math.max(itemCount, counts.get(getTagKey(name))?.itemCount ?? 0) });
  }
  return [...counts.values()].sort((a, b) => b.itemCount - a.itemCount || (a.name < b.name ? -1 : 1));
}
