import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, type ScrollViewProps } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { ItemList } from '../../data/hooks/useItemList';
import type { LibraryItem } from '../../data/libraryItem';
import type { Preferences } from '../../data/storage/preferences';
import { FLOATING_BAR_CLEARANCE, useBottomInset, useFormatter, VirtualList } from '../../ui';
import { ItemListFooter } from '../items/ItemListStates';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { CELL_PADDING, LibraryCell, LIST_PADDING } from './LibraryCell';
import type { ItemSelection } from './useItemSelection';
import { useScrollToNewItem } from './useScrollToNewItem';

interface LibraryListProps {
  list: ItemList;
  layout: Preferences['libraryLayout'];
  selection: ItemSelection;
  refreshControl: ScrollViewProps['refreshControl'];
}

const MIN_GRID_COLUMN_COUNT = 2;
const GRID_COLUMN_WIDTH = 190;

export function LibraryList({ list, layout, selection, refreshControl }: LibraryListProps): ReactElement {
  const { formatRelativeDay } = useFormatter();
  const { width } = useWindowDimensions();
  const endPadding = useBottomInset() + FLOATING_BAR_CLEARANCE;
  const { listRef, trackScrollOffset } = useScrollToNewItem(list.items[0]?.id);
  const openSwipeableRef = useRef<SwipeableMethods>(null);
  const [reminderItemId, setReminderItemId] = useState<string>();
  const columnCount = layout === 'list' ? 1 : Math.max(MIN_GRID_COLUMN_COUNT, Math.floor(width / GRID_COLUMN_WIDTH));

  function getDayHeading(item: LibraryItem, previousItem: LibraryItem | undefined): string | undefined {
    const day = formatRelativeDay(item.createdAt);
    return previousItem && formatRelativeDay(previousItem.createdAt) === day ? undefined : day;
  }

  return (
    <>
      <VirtualList
        ref={listRef}
        isAnchored
        data={list.items}
        masonry={layout === 'grid'}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <LibraryCell
            item={item}
            columnCount={columnCount}
            dayHeading={layout === 'list' ? getDayHeading(item, list.items[index - 1]) : undefined}
            isSelected={selection.isActive ? selection.selectedIds.has(item.id) : undefined}
            onToggleSelection={selection.toggleItem}
            onRemind={setReminderItemId}
            openSwipeableRef={openSwipeableRef}
          />
        )}
        onScroll={trackScrollOffset}
        onScrollBeginDrag={() => openSwipeableRef.current?.close()}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        refreshControl={refreshControl}
        ListFooterComponent={<ItemListFooter list={list} />}
        ListFooterComponentStyle={{ padding: CELL_PADDING }}
        contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: endPadding }}
      />
      <ReminderSheet
        isVisible={reminderItemId !== undefined}
        onClose={() => setReminderItemId(undefined)}
        itemId={reminderItemId}
      />
    </>
  );
}
