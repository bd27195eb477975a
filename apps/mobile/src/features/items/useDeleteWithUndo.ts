import type { ItemSummary } from '@save-search/contract';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemActions } from '../../data/hooks/useItemActions';
import { useDevice } from '../../device/DeviceProvider';
import { useErrorToast, useToast } from '../../ui';

/** Returns a function that moves `items` to Trash and shows a toast with Undo, or with the error. */
export function useDeleteWithUndo(): (items: ItemSummary[]) => void {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { deleteItems, restoreItems } = useItemActions();
  const showToast = useToast();
  const showError = useErrorToast();

  return useCallback(
    (items) => {
      const action = { label: t('common.undo'), onPress: () => restoreItems(items).catch(showError) };
      haptics.triggerFeedback('warning');
      deleteItems(items).then(
        () => showToast({ message: t('item.deleted', { count: items.length }), action }),
        showError,
      );
    },
    [deleteItems, haptics, restoreItems, showError, showToast, t],
  );
}
