import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { emptyTrash } from '../actions/emptyTrash';
import { createItemActions, type ItemActions } from '../actions/itemActions';
import { useDataLayer } from '../DataProvider';

/** The result and its functions keep their identity across renders. */
export function useItemActions(): ItemActions {
  const data = useDataLayer();
  return useMemo(() => createItemActions(data), [data]);
}

export function useEmptyTrash(): UseMutationResult<void, Error, void> {
  const data = useDataLayer();
  return useMutation({ mutationFn: () => emptyTrash(data) });
}
