import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** The padding that keeps content clear of the home bar, or of the keyboard while that covers the home bar. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useIsKeyboardVisible() ? spacing.md : Math.max(insets.bottom, spacing.lg);
}
