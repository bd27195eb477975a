import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import { useEffect, type ReactElement } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Icon } from '../primitives/Icon';
import type { ColorName } from '../theme/themes';
import { sizes } from '../theme/tokens';

const ROTATION_DURATION_MS = 900;

export function Spinner({
  size = sizes.icon,
  color = 'secondary',
}: {
  size?: number;
  color?: ColorName;
}): ReactElement {
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  useEffect(() => {
    degrees.set(withRepeat(withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear }), -1));
  }, [degrees]);

  return (
    <Animated.View style={[{ width: size, height: size }, rotationStyle]}>
      <Icon icon={LoaderCircle} size={size} color={color} />
    </Animated.View>
  );
}
