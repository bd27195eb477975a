import type { Endpoint } from '@save-search/contract';
import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import type { RequestParts } from './endpointTypes';
import { hasErrorCode } from './errors';

/** The `refetchInterval` of a query that returns signed URLs, which are valid for at least 15 minutes. */
export const URL_RENEWAL_INTERVAL_MS = 14 * 60_000;

export const PUSH_REGISTRATION_QUERY_KEY = ['pushRegistration'];

export function createQueryClient(): QueryClient {
  // Without a network a request fails with an `OfflineError` that screens can show, instead of pausing.
  // The sync engine invalidates queries when the connection returns.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
}

/** Without `request`, the key is a prefix that matches every query of `endpoint`. */
export function getEndpointQueryKey(endpoint: Endpoint, request?: RequestParts): QueryKey {
  const prefix = [endpoint.method, endpoint.url];
  return request ? [...prefix, request] : prefix;
}

/** The `meta` of a query that `invalidateLiveQueries` repeats only after it has failed. */
export const NOT_LIVE = { isLive: false };

function isLiveQuery({ meta, state }: Query): boolean {
  // A refetch clears the error, so a "not found" screen would show its skeleton again at every sync.
  if (hasErrorCode(state.error, 'not_found')) {
    return false;
  }
  return meta?.isLive !== false || state.status === 'error';
}

export function invalidateLiveQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ predicate: isLiveQuery });
}
