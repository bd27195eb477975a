import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A layout event can arrive after its cell was recycled or removed, and FlashList throws if the old handler's index
 * no longer exists (Shopify/flash-list#2291). This cell passes an event to its current handler only.
 */
function VirtualListCell({ onLayout, ...viewProps }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const layoutHandlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    layoutHandlerRef.current = onLayout;
    return () => {
      layoutHandlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => layoutHandlerRef.current?.(event)} />;
}

interface VirtualListProps<Row> extends Omit<FlashListProps<Row>, 'maintainVisibleContentPosition'> {
  ref?: Ref<FlashListRef<Row>>;
  /** Keeps the visible rows in position when the rows above them change. Otherwise the scroll offset is kept. */
  isAnchored?: boolean;
}

/**
 * `data` must not change in a transition or a deferred render. FlashList records its rows while it renders, so after
 * React discards such a render, it reads indices that `data` lacks (Shopify/flash-list#2440).
 */
export function VirtualList<Row>({ isAnchored = false, ...props }: VirtualListProps<Row>): ReactElement {
  return (
    <FlashList
      {...props}
      maintainVisibleContentPosition={{ disabled: !isAnchored }}
      CellRendererComponent={VirtualListCell}
    />
  );
}
