import { listTagsEndpoint, type SharedTag, type Tag } from '@save-search/contract';
import type { TagCount } from '../../data/cache/tagCounts';
import { useAccount } from '../../data/hooks/useAccount';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import { useIsOffline } from '../../data/hooks/useIsOffline';
import { useTagCounts } from '../../data/hooks/useTagCounts';
import { filterTags } from '../items/filterTags';
import { useSharedTags } from '../sharing/useSharedTags';
import type { TagSortKey } from './TagsHeader';

interface TagLists {
  /** Every tag of the user, as the server last listed them. */
  serverTags: Tag[];
  /** Offline, these are counted from the cache. */
  ownTags: (Tag | TagCount)[];
  sharedTags: SharedTag[];
  isLoading: boolean;
  /** Set only if a list has never loaded. */
  error: Error | null;
  refetch: () => void;
}

/** `ownTags` and `sharedTags` are those that match `query`. */
export function useTagLists(query: string, sortKey: TagSortKey): TagLists {
  const { email, locale } = useAccount();
  const isOffline = useIsOffline();
  const cachedTags = useTagCounts();
  const tagsQuery = useEndpointQuery(listTagsEndpoint, {});
  const { sharedTags, query: sharedTagsQuery } = useSharedTags();

  const serverTags = tagsQuery.data?.tags ?? [];
  // Shared tags are waited for only if the screen would otherwise say that there are no tags.
  const onlineQueries = serverTags.length > 0 ? [tagsQuery] : [tagsQuery, sharedTagsQuery];
  const requiredQueries = isOffline ? [] : onlineQueries;
  const ownTags = filterTags(isOffline ? cachedTags : serverTags, query);
  if (sortKey === 'name') {
    const collator = new Intl.Collator(locale);
    ownTags.sort((first, second) => collator.compare(first.name, second.name));
  }

  return {
    serverTags,
    ownTags,
    sharedTags: filterTags(sharedTags, query).filter((tag) => tag.ownerEmail !== email),
    isLoading: requiredQueries.some(({ isPending }) => isPending),
    error: requiredQueries.find(({ isLoadingError }) => isLoadingError)?.error ?? null,
    refetch: () => requiredQueries.forEach(({ refetch }) => void refetch()),
  };
}
