import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../ui';

/** The width between the screen margins. It is computed, so a preview has its size on the first frame. */
export function usePreviewWidth(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return width - 2 * (sizes.screenMargin + Math.max(insets.left, insets.right));
}
