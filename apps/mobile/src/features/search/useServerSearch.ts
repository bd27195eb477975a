import {
  searchEndpoint,
  searchRelatedEndpoint,
  type ItemSummary,
  type SearchCriteria,
  type SearchPage,
} from '@save-search/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getEndpointQueryKey } from '../../data/api/queryClient';
import { useApiClient, useEndpointQuery } from '../../data/hooks/useEndpoint';

interface ServerSearch {
  pages: SearchPage[] | undefined;
  relatedItems: ItemSummary[] | undefined;
  /** The first page or Related is still expected. */
  isPending: boolean;
  isLoadingMore: boolean;
  error: Error | null;
  loadMore: () => void;
  retrySearch: () => void;
}

const DEBOUNCE_DELAY_MS = 150;

/** Requests are debounced but query keys are not, so the response to earlier `criteria` is never returned. */
export function useServerSearch(criteria: SearchCriteria, { isEnabled }: { isEnabled: boolean }): ServerSearch {
  const api = useApiClient();
  const [debouncedCriteria, setDebouncedCriteria] = useState(criteria);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedCriteria(criteria), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [criteria]);

  const options = { enabled: isEnabled && debouncedCriteria === criteria, gcTime: 0 };
  const related = useEndpointQuery(searchRelatedEndpoint, { query: criteria }, options);
  const results = useInfiniteQuery({
    ...options,
    queryKey: getEndpointQueryKey(searchEndpoint, { query: criteria }),
    queryFn: ({ pageParam: offset }) => api.callEndpoint(searchEndpoint, { query: { ...criteria, offset } }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
  });

  function loadMore(): void {
    if (isEnabled && results.hasNextPage && !results.isFetching) {
      void results.fetchNextPage();
    }
  }

  return {
    pages: results.data?.pages,
    // Related ends the list, so it waits until no more results can be inserted above it.
    relatedItems: results.isPending || results.hasNextPage ? undefined : related.data?.items,
    isPending: isEnabled && (results.isPending || related.isPending),
    isLoadingMore: results.isFetchingNextPage,
    error: results.error,
    loadMore,
    retrySearch: results.isFetchNextPageError ? loadMore : () => void results.refetch(),
  };
}
