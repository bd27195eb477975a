import { lightPalette } from '@save-search/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useDevice } from '../../device/DeviceProvider';
import { Pressable } from '../primitives/Pressable';
import { useTheme } from '../theme/ThemeProvider';
import { durations, radii, sizes } from '../theme/tokens';

interface SwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const TIMING = { duration: durations.short };

export function Switch({ label, value, onChange, isDisabled = false }: SwitchProps): ReactElement {
  const { colors, direction } = useTheme();
  const { haptics } = useDevice();
  const trackColor = value ? colors.tones.accent.color : colors.inactive;
  const checkedOffset = direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const trackStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(trackColor, TIMING) }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? checkedOffset : 0, TIMING) }],
  }));

  function toggleValue(): void {
    haptics.triggerFeedback('selection');
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={toggleValue}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: lightPalette.surface },
  disabled: { opacity: 0.45 },
});
