import {
  listPendingItemsEndpoint,
  listSharedItemsEndpoint,
  listSharedTagsEndpoint,
  listTagsEndpoint,
  listTeamsEndpoint,
  type Endpoint,
} from '@save-search/contract';
import { useEndpointMutation } from '../../data/hooks/useEndpoint';

const AFFECTED_ENDPOINTS = [
  listPendingItemsEndpoint,
  listSharedItemsEndpoint,
  listSharedTagsEndpoint,
  listTagsEndpoint,
  listTeamsEndpoint,
];

/** A change of a tag, share or team. It stays pending until the lists that it can affect have been read again. */
export function useSharingMutation<E extends Endpoint>(endpoint: E): ReturnType<typeof useEndpointMutation<E>> {
  return useEndpointMutation(endpoint, { invalidates: AFFECTED_ENDPOINTS });
}
