import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type Ref } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { LibraryItem } from '../../data/libraryItem';

/** Up to this scroll offset, the list counts as being at its top. */
const MAX_TOP_OFFSET = 40;

interface ListBindings {
  listRef: Ref<FlashListRef<LibraryItem>>;
  /** For the list's `onScroll`. */
  trackScrollOffset: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** An anchored list leaves a new save above the viewport. This scrolls to it if the list was at its top. */
export function useScrollToNewItem(newestItemId: string | undefined): ListBindings {
  const listRef = useRef<FlashListRef<LibraryItem>>(null);
  const isAtTopRef = useRef(true);
  const previousNewestItemIdRef = useRef(newestItemId);

  useEffect(() => {
    if (isAtTopRef.current && newestItemId !== previousNewestItemIdRef.current) {
      void listRef.current?.scrollToIndex({ index: 0, animated: false });
    }
    previousNewestItemIdRef.current = newestItemId;
  }, [newestItemId]);

  return {
    listRef,
    trackScrollOffset({ nativeEvent }) {
      isAtTopRef.current = nativeEvent.contentOffset.y <= MAX_TOP_OFFSET;
    },
  };
}
