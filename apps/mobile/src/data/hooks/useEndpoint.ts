import type { Endpoint } from '@save-search/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../api/apiClient';
import type { EndpointRequest, EndpointResponse } from '../api/endpointTypes';
import { getEndpointQueryKey } from '../api/queryClient';
import { useDataLayer } from '../DataProvider';

/** For file transfers and for queries that the hooks below do not cover, such as an infinite query. */
export function useApiClient(): ApiClient {
  return useDataLayer().api;
}

/** Reads uncached data. Unless it is not found, it is read again after a change, on foreground and on reconnect. */
export function useEndpointQuery<E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E>,
  options: Omit<UseQueryOptions<EndpointResponse<E>>, 'queryKey' | 'queryFn'> = {},
): UseQueryResult<EndpointResponse<E>> {
  const api = useApiClient();
  return useQuery({
    ...options,
    queryKey: getEndpointQueryKey(endpoint, request),
    queryFn: () => api.callEndpoint(endpoint, request),
  });
}

/** The mutation stays pending until the mounted queries of the `invalidates` endpoints have been read again. */
export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [] }: { invalidates?: Endpoint[] } = {},
): UseMutationResult<EndpointResponse<E>, Error, EndpointRequest<E>> {
  const { api, queryClient } = useDataLayer();
  return useMutation({
    mutationFn: (request: EndpointRequest<E>) => api.callEndpoint(endpoint, request),
    onSuccess: () =>
      Promise.all(
        invalidates.map((queryEndpoint) =>
          queryClient.invalidateQueries({ queryKey: getEndpointQueryKey(queryEndpoint) }),
        ),
      ),
  });
}
