import { listSharedTagsEndpoint, type SharedTag } from '@save-search/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';

/** `sharedTags` is empty until `query` has succeeded. */
export function useSharedTags(): { sharedTags: SharedTag[]; query: UseQueryResult } {
  const query = useEndpointQuery(listSharedTagsEndpoint, {});
  return { sharedTags: query.data?.sharedTags ?? [], query };
}
