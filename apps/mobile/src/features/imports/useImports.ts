import {
  getImportEndpoint,
  listImportsEndpoint,
  listSkippedRecordsEndpoint,
  type ImportDetail,
  type ImportJob,
  type SkippedRecord,
  type SkipReason,
} from '@save-search/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { getEndpointQueryKey, NOT_LIVE } from '../../data/api/queryClient';
import { useApiClient, useEndpointQuery } from '../../data/hooks/useEndpoint';

const POLL_INTERVAL_MS = 1000;

export function isImportActive({ status }: ImportJob): boolean {
  return status === 'uploaded' || status === 'running';
}

export function useImports(): UseQueryResult<{ imports: ImportJob[] }> {
  return useEndpointQuery(
    listImportsEndpoint,
    {},
    { refetchInterval: ({ state }) => (state.data?.imports.some(isImportActive) ? POLL_INTERVAL_MS : false) },
  );
}

export function useImportDetail(importId: string): UseQueryResult<ImportDetail> {
  return useEndpointQuery(
    getImportEndpoint,
    { params: { id: importId } },
    { refetchInterval: ({ state }) => (state.data && isImportActive(state.data) ? POLL_INTERVAL_MS : false) },
  );
}

/** Reads nothing without a `reason`. The records of an import that has ended never change. */
export function useSkippedRecords(
  importId: string,
  reason: SkipReason | undefined,
): UseInfiniteQueryResult<SkippedRecord[]> {
  const api = useApiClient();
  const params = { id: importId };
  return useInfiniteQuery({
    queryKey: getEndpointQueryKey(listSkippedRecordsEndpoint, { params, query: { reason } }),
    queryFn: ({ pageParam }) =>
      api.callEndpoint(listSkippedRecordsEndpoint, { params, query: { reason, cursor: pageParam } }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.records),
    enabled: reason !== undefined,
    staleTime: Infinity,
    meta: NOT_LIVE,
  });
}
