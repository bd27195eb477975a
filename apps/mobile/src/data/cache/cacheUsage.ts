import { ITEMS_DIRECTORY, UPLOADS_DIRECTORY } from '../storage/filePaths';
import type { ItemCache } from './itemCache';
import { queryTextChunks } from './textChunks';

export interface CacheUsage {
  /** Items outside Trash. */
  itemCount: number;
  /** The size of the files, plus one byte for each character of text. */
  sizeBytes: number;
}

export async function measureCacheUsage(cache: ItemCache): Promise<CacheUsage> {
  const { items, itemRecords } = cache.getState();
  const chunks = await queryTextChunks(cache.database, [...itemRecords.keys()]).fetch();
  const sizes = [
    await cache.files.getDirectorySize(ITEMS_DIRECTORY),
    await cache.files.getDirectorySize(UPLOADS_DIRECTORY),
    ...[...itemRecords.values()].map((record) => record.getColumn('summary_json').length),
    ...chunks.map((chunk) => chunk.getColumn('text').length),
  ];
  return {
    itemCount: items.filter((item) => item.deletedAt === null).length,
    sizeBytes: sizes.reduce((total, size) => total + size, 0),
  };
}
