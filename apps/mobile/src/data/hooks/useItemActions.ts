import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDataLayer } from '../DataProvider';
import { emptyTrash } from '../outbox/emptyTrash';
import { createItemActions, type ItemActions } from '../outbox/itemActions';

/** The result and its functions keep their identity across renders. */
export function useItemActions(): ItemActions {
  const data = useDataLayer();
  return useMemo(() => createItemActions(data), [data]);
}

export function useEmptyTrash(): UseMutationResult<void, Error, void> {
  const data = useDataLayer();
  return useMutation({ mutationFn: () => emptyTrash(data) });
}
