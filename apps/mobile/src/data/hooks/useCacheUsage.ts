import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { NOT_LIVE } from '../api/queryClient';
import { measureCacheUsage, type CacheUsage } from '../cache/cacheUsage';
import { useDataLayer } from '../DataProvider';

/** The `cacheSize` preference sets the size of the cache, and takes effect at the next sync. */
export function useCacheUsage(): UseQueryResult<CacheUsage> {
  const { cache } = useDataLayer();
  const itemCount = useStore(cache, (snapshot) => snapshot.items.length);
  return useQuery({
    queryKey: ['cacheUsage', itemCount],
    queryFn: () => measureCacheUsage(cache),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: NOT_LIVE,
  });
}
