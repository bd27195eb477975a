import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { emptyTrash, listUnappliedRestores } from '../actions/emptyTrash';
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

/** While this is true, Trash cannot be emptied. */
export function useHasRejectedRestore(): boolean {
  const { cache } = useDataLayer();
  return useStore(cache, (snapshot) => listUnappliedRestores(snapshot).some((entry) => entry.errorCode !== null));
}
