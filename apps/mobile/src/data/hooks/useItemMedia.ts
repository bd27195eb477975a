import { getItemEndpoint, type ItemSummary } from '@save-search/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { getTemporaryPath } from '../../device/files';
import { ApiError } from '../api/errors';
import { NOT_LIVE } from '../api/queryClient';
import type { CacheSnapshot } from '../cache/snapshot';
import type { DataLayer } from '../dataLayer';
import { useDataLayer } from '../DataProvider';
import { getUploadPath } from '../storage/filePaths';

type MediaUrls = Pick<ItemSummary, 'mediaUrl' | 'playbackUrl'>;

interface MediaDownload {
  itemId: string;
  /** The name that another app shows, with its extension. */
  fileName: string;
  onProgress?: (fraction: number) => void;
}

function hasQueuedUpload({ outbox }: CacheSnapshot, itemId: string): boolean {
  return outbox.some((entry) => entry.itemId === itemId && entry.change.kind === 'upload');
}

/**
 * Newly signed URLs, because those of a cached item expire. They stay the same while the component is mounted,
 * so an image or a player is not reloaded; `refetch` renews them. A queued upload has a local URI.
 */
export function useMediaUrls(item: ItemSummary): UseQueryResult<MediaUrls> {
  const { api, cache } = useDataLayer();
  const isLocal = useStore(cache, (snapshot) => hasQueuedUpload(snapshot, item.id));
  return useQuery({
    queryKey: [
      'mediaUrls',
      item.id,
      { isLocal, hasMedia: item.mediaUrl !== null, hasPlayback: item.playbackUrl !== null },
    ],
    queryFn: async () => {
      const source = isLocal ? item : await api.callEndpoint(getItemEndpoint, { params: { id: item.id } });
      return { mediaUrl: source.mediaUrl, playbackUrl: source.playbackUrl };
    },
    gcTime: 0,
    meta: NOT_LIVE,
  });
}

async function downloadMedia({ api, cache }: DataLayer, download: MediaDownload): Promise<string> {
  const { itemId, fileName, onProgress } = download;
  const path = getTemporaryPath(itemId, fileName);
  if (await cache.files.hasFile(path)) {
    return path;
  }
  if (hasQueuedUpload(cache.getState(), itemId)) {
    await cache.files.copyFile(getUploadPath(itemId), path);
    return path;
  }

  const { mediaUrl } = await api.callEndpoint(getItemEndpoint, { params: { id: itemId } });
  if (mediaUrl === null) {
    throw new ApiError('not_found', `Item ${itemId} has no media file`);
  }
  await api.downloadFile({ url: mediaUrl, path, onProgress });
  return path;
}

/** Downloads an item's original file, once per launch. Resolves with a temporary path for a viewer or the share sheet. */
export function useDownloadMedia(): UseMutationResult<string, Error, MediaDownload> {
  const data = useDataLayer();
  return useMutation({ mutationFn: (download) => downloadMedia(data, download) });
}
