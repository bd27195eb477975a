import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { LibraryItem } from '../../data/libraryItem';
import { SectionHeading, sizes, spacing, type Action } from '../../ui';
import type { ItemCardProps } from '../items/ItemCard';
import { ItemGridCard } from '../items/ItemGridCard';
import { useDeleteWithUndo } from '../items/useDeleteWithUndo';
import { SwipeableItemCard } from './SwipeableItemCard';

interface LibraryCellProps {
  item: LibraryItem;
  /** 1 in the list layout. */
  columnCount: number;
  /** Set for the first item of a day. */
  dayHeading: string | undefined;
  /** Undefined outside multi-select. */
  isSelected: boolean | undefined;
  onToggleSelection: (item: LibraryItem) => void;
  onRemind: (itemId: string) => void;
  openSwipeableRef: RefObject<SwipeableMethods | null>;
}

export const CELL_PADDING = spacing.xs;
export const LIST_PADDING = sizes.screenMargin - CELL_PADDING;

export const LibraryCell = memo(function LibraryCell({
  item,
  columnCount,
  dayHeading,
  isSelected,
  onToggleSelection,
  onRemind,
  openSwipeableRef,
}: LibraryCellProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const deleteWithUndo = useDeleteWithUndo();

  const toggleSelection = (): void => onToggleSelection(item);
  const swipeActions: Action[] = [
    { label: t('reminders.remind'), icon: Bell, onPress: () => onRemind(item.id) },
    { label: t('common.delete'), icon: Trash2, isDestructive: true, onPress: () => deleteWithUndo([item]) },
  ];
  const screenReaderActions = [{ label: t('library.selection.select'), onPress: toggleSelection }, ...swipeActions];
  const cardProps = {
    item,
    isSelected,
    onPress: isSelected === undefined ? () => navigation.navigate('ItemDetail', { itemId: item.id }) : toggleSelection,
    onLongPress: toggleSelection,
    accessibilityActions: screenReaderActions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      screenReaderActions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  } satisfies ItemCardProps;

  return (
    <View style={styles.cell}>
      {dayHeading !== undefined && <SectionHeading title={dayHeading} />}
      {columnCount === 1 ? (
        <SwipeableItemCard {...cardProps} actions={swipeActions} openSwipeableRef={openSwipeableRef} />
      ) : (
        <ItemGridCard {...cardProps} width={(width - 2 * LIST_PADDING) / columnCount - 2 * CELL_PADDING} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ cell: { padding: CELL_PADDING } });
