import { listSharedTagsEndpoint, type SharedTag } from '@save-search/contract';
import { useEndpointQuery } from '../../../data/hooks/useEndpoint';

/** Returns undefined while the tag loads, and once it is no longer shared with the user. */
export function useSharedTag(tagId: string): SharedTag | undefined {
  return useEndpointQuery(listSharedTagsEndpoint, {}).data?.sharedTags.find((tag) => tag.id === tagId);
}
