import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../layout/useBottomInset';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { durations, radii, sizes, spacing } from '../theme/tokens';
import { useSheetStack } from './SheetProvider';

export interface SheetProps {
  isVisible: boolean;
  /** Called for a drag down, a press on the backdrop and the Android back button. */
  onClose: () => void;
  title: string;
  /** Shown beside the title. Both then stay visible while the content scrolls. */
  titleButton?: ReactElement;
  /** Turn it off where `onClose` can leave the sheet open. */
  isDraggable?: boolean;
  children: ReactNode;
}

const ANIMATION = { duration: durations.long, easing: Easing.out(Easing.cubic) };
/** Only a vertical drag moves the sheet. Otherwise, on Android, it takes the drags of a horizontal list inside it. */
const DRAG_THRESHOLDS: [number, number] = [-4, 4];

type SheetContent = Pick<SheetProps, 'title' | 'children'>;

/** Callers often clear a sheet's data as they hide it, so the exit animation shows the last visible content. */
function useLastVisibleContent({ isVisible, title, children }: SheetContent & { isVisible: boolean }): SheetContent {
  const [content, setContent] = useState({ title, children });
  if (isVisible && (content.title !== title || content.children !== children)) {
    setContent({ title, children });
  }
  return content;
}

export function SheetPanel({
  isVisible,
  onClose,
  title,
  titleButton,
  isDraggable = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTopSheet = useSheetStack({ isOpen: isVisible });
  const sheetRef = useRef<BottomSheet>(null);
  const snapIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: snapIndex.get() + 1 }));
  const content = useLastVisibleContent({ isVisible, title, children });

  useEffect(() => {
    if (isVisible) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [isVisible]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      aria-label={content.title}
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isVisible && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable role="button" aria-label={t('common.dismiss')} onPress={() => onClose()} style={styles.fill} />
      </Animated.View>
      <View style={[styles.container, { marginTop: insets.top + spacing.xl }]}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={snapIndex}
          animationConfigs={ANIMATION}
          activeOffsetY={DRAG_THRESHOLDS}
          enablePanDownToClose={isDraggable}
          onClose={isVisible ? onClose : undefined}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={styles.sheet}
        >
          <SheetBody {...content} titleButton={titleButton} />
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

function SheetBody({ title, titleButton, children }: SheetContent & Pick<SheetProps, 'titleButton'>): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={titleButton ? [0] : undefined}>
      {/* React Native moves a sticky child's style to a wrapper, so the row needs its own view. */}
      <View style={styles.header}>
        <Row gap="md">
          <Text role="heading" variant="title" style={styles.fill}>
            {title}
          </Text>
          {titleButton}
        </Row>
      </View>
      <View style={[styles.content, { paddingBottom: bottomInset }]}>{children}</View>
    </BottomSheetScrollView>
  );
}

/** Replaces the library's handle, whose accessibility label is not translatable. */
function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
  container: { flex: 1, pointerEvents: 'box-none' },
  sheet: {
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin },
}));
