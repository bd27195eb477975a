import { darkPalette } from '@save-search/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useBottomInset } from '../layout/useBottomInset';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';
import { durations, radii, sizes, spacing } from '../theme/tokens';

export interface Toast {
  message: string;
  /** Such as Undo. Pressing it dismisses the toast. */
  action?: { label: string; onPress: () => void };
  isError?: boolean;
}

interface ToastViewProps {
  toast: Toast;
  /** The height of the screen's bottom bar. */
  clearance: number;
  onDismiss: () => void;
}

export function ToastView({ toast: { message, action, isError }, clearance, onDismiss }: ToastViewProps): ReactElement {
  const theme = useTheme();
  const marginBottom = useBottomInset() + clearance + spacing.md;
  const backgroundColor = theme.name === 'dark' ? darkPalette.border : darkPalette.surface;
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * spacing.lg }] }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.short }));
  }, [progress]);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <ThemeProvider name="dark">
      <Animated.View
        role="status"
        style={[styles.toast, { marginBottom, backgroundColor, boxShadow: theme.floatingShadow }, entranceStyle]}
      >
        {isError && <Icon icon={CircleAlert} size={18} color="danger" />}
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable onPress={runAction} style={styles.action}>
            <Text variant="label" font="semibold" color="accent" align="center">
              {action.label}
            </Text>
          </Pressable>
        )}
      </Animated.View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: sizes.screenMargin,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
  },
  message: { flex: 1, paddingVertical: 15 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
