import { listSharedItemsEndpoint, type SharedItem } from '@save-search/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { getEndpointQueryKey } from '../../../data/api/queryClient';
import { useApiClient } from '../../../data/hooks/useEndpoint';

/** Another user's edits are polled for. The interval is under `URL_RENEWAL_INTERVAL_MS`, so it renews URLs too. */
export const SHARED_ITEM_REFETCH_INTERVAL_MS = 5 * 60_000;

export function useSharedItems(tagId: string): UseInfiniteQueryResult<SharedItem[]> {
  const api = useApiClient();
  const params = { id: tagId };

  return useInfiniteQuery({
    queryKey: getEndpointQueryKey(listSharedItemsEndpoint, { params }),
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      api.callEndpoint(listSharedItemsEndpoint, { params, query: { cursor: pageParam ?? undefined } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    refetchInterval: SHARED_ITEM_REFETCH_INTERVAL_MS,
  });
}
