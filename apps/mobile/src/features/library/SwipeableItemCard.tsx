import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import {
  createStyles,
  Icon,
  MAX_LABEL_FONT_SCALE,
  Pressable,
  radii,
  spacing,
  Text,
  useTheme,
  type Action,
} from '../../ui';
import { ItemCard, type ItemCardProps } from '../items/ItemCard';

interface SwipeableItemCardProps extends ItemCardProps {
  onPress: () => void;
  actions: readonly Action[];
  /** Shared by the cards of one list, so that opening a card closes the previous one. */
  openSwipeableRef: RefObject<SwipeableMethods | null>;
}

const ACTION_WIDTH = 84;

/** An `ItemCard` that reveals `actions` when it is swiped toward the start edge. */
export function SwipeableItemCard({
  actions,
  openSwipeableRef,
  onPress,
  ...cardProps
}: SwipeableItemCardProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  const isRightToLeft = useTheme().direction === 'rtl';

  // The list recycles this component for other items.
  useEffect(() => {
    swipeableRef.current?.reset();
    setIsOpen(false);
  }, [cardProps.item.id]);

  function revealActions(): void {
    if (openSwipeableRef.current !== swipeableRef.current) {
      openSwipeableRef.current?.close();
    }
    openSwipeableRef.current = swipeableRef.current;
    setIsOpen(true);
  }

  function hideActions(): void {
    swipeableRef.current?.close();
  }

  function pressCard(): void {
    if (!isOpen) {
      onPress();
    }
  }

  function renderActions(): ReactElement {
    return (
      <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
        {isOpen && actions.map((action) => <SwipeAction key={action.label} action={action} onChoose={hideActions} />)}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={cardProps.isSelected === undefined}
      renderLeftActions={isRightToLeft ? renderActions : undefined}
      renderRightActions={isRightToLeft ? undefined : renderActions}
      overshootFriction={8}
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableClose={() => setIsOpen(false)}
      containerStyle={styles.container}
    >
      <ItemCard {...cardProps} onPress={pressCard} />
    </Swipeable>
  );
}

function SwipeAction({ action, onChoose }: { action: Action; onChoose: () => void }): ReactElement {
  const styles = useStyles();
  const tone = action.isDestructive ? 'danger' : 'accent';

  function runAction(): void {
    onChoose();
    action.onPress();
  }

  return (
    <Pressable onPress={runAction} style={[styles.action, styles[tone]]}>
      <Icon icon={action.icon} color={tone} />
      <Text
        variant="tag"
        font="semibold"
        color={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {action.label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingStart: spacing.sm },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, borderRadius: radii.card },
  accent: { backgroundColor: colors.tones.accent.tint },
  danger: { backgroundColor: colors.tones.danger.tint },
}));
