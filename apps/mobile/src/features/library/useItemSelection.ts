import { useCallback, useMemo, useState } from 'react';
import type { LibraryItem } from '../../data/libraryItem';
import { useDevice } from '../../device/DeviceProvider';
import { useBackButton } from '../../ui';

export interface ItemSelection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  selectedItems: LibraryItem[];
  toggleItem: (item: LibraryItem) => void;
  clearSelection: () => void;
}

function toggleId(ids: ReadonlySet<string>, id: string): Set<string> {
  const newIds = new Set(ids);
  if (ids.has(id)) {
    newIds.delete(id);
  } else {
    newIds.add(id);
  }
  return newIds;
}

/** Multi-select lasts while one of `items` is selected. The Android back button ends it. */
export function useItemSelection(items: LibraryItem[]): ItemSelection {
  const { haptics } = useDevice();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedItems = useMemo(() => items.filter((item) => selectedIds.has(item.id)), [items, selectedIds]);
  const isActive = selectedItems.length > 0;

  // Otherwise items that an edit removed from the list would be selected when they return.
  if (!isActive && selectedIds.size > 0) {
    clearSelection();
  }

  const toggleItem = useCallback(
    ({ id }: LibraryItem) => {
      haptics.triggerFeedback('selection');
      setSelectedIds((ids) => toggleId(ids, id));
    },
    [haptics],
  );

  function clearSelection(): void {
    setSelectedIds(new Set());
  }

  useBackButton({ isEnabled: isActive, onPress: clearSelection });
  return { isActive, selectedIds, selectedItems, toggleItem, clearSelection };
}
