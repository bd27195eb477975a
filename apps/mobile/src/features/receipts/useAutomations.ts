import { listAutomationsEndpoint, type AutomationList } from '@save-search/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';

export function useAutomations(): UseQueryResult<AutomationList> {
  return useEndpointQuery(listAutomationsEndpoint, {});
}
