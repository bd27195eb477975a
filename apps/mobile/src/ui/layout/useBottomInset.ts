import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';

/** The padding that keeps content clear of the home bar, or of the keyboard while that covers the home bar. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    // Android emits no `keyboardWill` events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, () => setIsKeyboardVisible(true)),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isKeyboardVisible ? spacing.md : Math.max(insets.bottom, spacing.lg);
}
