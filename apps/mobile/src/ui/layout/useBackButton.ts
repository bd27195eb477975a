import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `isEnabled` and the screen is focused, the Android back button calls `onPress` instead of navigating.
 * The last one enabled wins.
 */
export function useBackButton({ isEnabled, onPress }: { isEnabled: boolean; onPress: () => void }): void {
  const isActive = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
