import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type Ref } from 'react';
import { usePreference } from '../../data/hooks/usePreference';
import { useDebouncedSave } from '../../ui';

interface ReadingPosition<Row> {
  listProps: Pick<FlashListProps<Row>, 'onLoad' | 'viewabilityConfig' | 'style'> & { ref: Ref<FlashListRef<Row>> };
  /** Call it with the index of the first visible row. */
  trackPosition: (position: number) => void;
}

const SAVE_DELAY_MS = 1000;
const MAX_SCROLL_ATTEMPT_COUNT = 3;
const VIEWABILITY_CONFIG = { minimumViewTime: 0, viewAreaCoveragePercentThreshold: 3 };

/**
 * Saves the index of the first visible row, and scrolls back to it after the first layout and after a change of the
 * font size. `initialScrollIndex` misses a distant row, because it uses estimated heights.
 */
export function useReadingPosition<Row>(
  initialPosition: number,
  savePosition: (position: number) => void,
): ReadingPosition<Row> {
  const [fontSize] = usePreference('readerFontSize');
  const { scheduleSave } = useDebouncedSave(SAVE_DELAY_MS);
  const listRef = useRef<FlashListRef<Row>>(null);
  const positionRef = useRef(initialPosition);
  const [isLoaded, setIsLoaded] = useState(false);
  const [restoredFontSize, setRestoredFontSize] = useState(initialPosition === 0 ? fontSize : null);

  useEffect(() => {
    let isCancelled = false;

    // Each scroll measures more rows, which changes the estimated offset of `index`.
    async function restorePosition(list: FlashListRef<Row>, index: number): Promise<void> {
      for (let attempt = 0; attempt < MAX_SCROLL_ATTEMPT_COUNT && index > 0; attempt++) {
        await list.scrollToIndex({ index, animated: false });
        if (isCancelled) {
          return;
        }
        if (list.getFirstVisibleIndex() === index) {
          break;
        }
      }
      setRestoredFontSize(fontSize);
    }

    if (isLoaded && listRef.current) {
      void restorePosition(listRef.current, positionRef.current);
    }
    return () => {
      isCancelled = true;
    };
  }, [fontSize, isLoaded]);

  return {
    listProps: {
      ref: listRef,
      style: { opacity: restoredFontSize === null ? 0 : 1 },
      viewabilityConfig: VIEWABILITY_CONFIG,
      onLoad: () => setIsLoaded(true),
    },
    trackPosition(position) {
      if (restoredFontSize === fontSize && position !== positionRef.current) {
        positionRef.current = position;
        scheduleSave(() => savePosition(position));
      }
    },
  };
}
