import { getItemEndpoint } from '@save-search/contract';
import { isRefusal } from '../api/errors';
import type { CacheSnapshot } from '../cache/snapshot';
import { getItemDirectory, getThumbnailPath } from '../storage/filePaths';
import type { SyncContext } from './syncContext';

const CONCURRENT_DOWNLOAD_COUNT = 8;

interface Thumbnail {
  itemId: string;
  url: string;
}

function listMissingThumbnails({ items, itemRecords }: CacheSnapshot): Thumbnail[] {
  return items.flatMap(({ id, thumbnailUrl }) => {
    const isMissing = itemRecords.get(id)?.getColumn('has_thumbnail') === false;
    return isMissing && thumbnailUrl !== null ? [{ itemId: id, url: thumbnailUrl }] : [];
  });
}

/** The cached `url` can have expired, so a refusal is retried with a new one. */
async function downloadThumbnail({ api }: SyncContext, { itemId, url }: Thumbnail): Promise<void> {
  const path = getThumbnailPath(itemId);
  try {
    await api.downloadFile({ url, path });
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    const { thumbnailUrl } = await api.callEndpoint(getItemEndpoint, { params: { id: itemId } });
    await api.downloadFile({ url: thumbnailUrl ?? url, path });
  }
}

async function recordThumbnails({ cache }: SyncContext, itemIds: string[]): Promise<void> {
  await cache.writeBatch(async ({ itemRecords }) => {
    const evictedIds = itemIds.filter((itemId) => !itemRecords.has(itemId));
    await Promise.all(evictedIds.map((itemId) => cache.files.deletePath(getItemDirectory(itemId))));
    return itemIds.flatMap((itemId) => itemRecords.get(itemId)?.prepareColumnUpdate({ has_thumbnail: true }) ?? []);
  });
}

/** Stores the missing thumbnails, newest first. It skips the items in `refusedIds`, and adds new refusals to it. */
export async function downloadThumbnails(context: SyncContext, refusedIds: Set<string>): Promise<void> {
  const getNextBatch = (): Thumbnail[] =>
    listMissingThumbnails(context.cache.getState())
      .filter(({ itemId }) => !refusedIds.has(itemId))
      .slice(0, CONCURRENT_DOWNLOAD_COUNT);

  for (let batch = getNextBatch(); batch.length > 0; batch = getNextBatch()) {
    const downloadedIds: string[] = [];
    await Promise.all(
      batch.map(async (thumbnail) => {
        try {
          await downloadThumbnail(context, thumbnail);
          downloadedIds.push(thumbnail.itemId);
        } catch (error) {
          if (!isRefusal(error)) {
            throw error;
          }
          refusedIds.add(thumbnail.itemId);
        }
      }),
    );
    await recordThumbnails(context, downloadedIds);
  }
}
