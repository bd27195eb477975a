import { listTagsEndpoint } from '@save-search/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { countTags, type TagCount } from '../cache/tagCounts';
import { useDataLayer } from '../DataProvider';
import { useEndpointQuery } from './useEndpoint';

/** The user's tags, most used first, with unused and unsynced ones. Offline, it counts the cached items. */
export function useTagCounts(): TagCount[] {
  const { cache, syncState } = useDataLayer();
  const items = useStore(cache, (snapshot) => snapshot.items);
  const isLibraryCached = useStore(syncState, ({ cursor }) => cursor?.windowStart === null);
  const serverTags = useEndpointQuery(listTagsEndpoint, {}).data?.tags;

  return useMemo(() => {
    const minimumCounts = (serverTags ?? []).map((tag) => (isLibraryCached ? { ...tag, itemCount: 0 } : tag));
    return countTags(items, minimumCounts);
  }, [isLibraryCached, items, serverTags]);
}
