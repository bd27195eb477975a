import { useIsFocused } from '@react-navigation/native';
import { listRemindersEndpoint, type Reminder } from '@save-search/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';

/** A reminder that is sent, or set in the chat, changes no item, so the sync does not report it. */
const REFETCH_INTERVAL_MS = 10_000;

export type RemindersQuery = UseQueryResult<{ reminders: Reminder[] }>;

/** Polls while the screen is focused. */
export function useReminders(): RemindersQuery {
  const isFocused = useIsFocused();
  return useEndpointQuery(
    listRemindersEndpoint,
    {},
    { enabled: isFocused, refetchInterval: ({ state }) => state.data !== undefined && REFETCH_INTERVAL_MS },
  );
}
