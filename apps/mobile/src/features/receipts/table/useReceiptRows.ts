import { listReceiptRowsEndpoint, type ReceiptRow, type ReceiptRowQuery } from '@save-search/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { getEndpointQueryKey } from '../../../data/api/queryClient';
import { useApiClient } from '../../../data/hooks/useEndpoint';

export type ReceiptRowsResult = UseInfiniteQueryResult<ReceiptRow[]>;

export function useReceiptRows(
  automationId: string,
  query: Pick<ReceiptRowQuery, 'month' | 'filter'>,
): ReceiptRowsResult {
  const api = useApiClient();
  const params = { id: automationId };
  return useInfiniteQuery({
    queryKey: getEndpointQueryKey(listReceiptRowsEndpoint, { params, query }),
    queryFn: ({ pageParam: cursor }) =>
      api.callEndpoint(listReceiptRowsEndpoint, { params, query: { ...query, cursor } }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.rows),
  });
}
