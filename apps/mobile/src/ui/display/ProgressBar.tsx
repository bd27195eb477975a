import type { ToneName } from '@save-search/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../theme/ThemeProvider';
import { durations, radii } from '../theme/tokens';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  /** The accessibility label. */
  label: string;
  tone?: ToneName;
}

export function ProgressBar({ fraction, label, tone = 'accent' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = fraction > 0 ? Math.round(Math.min(fraction, 1) * 100) : 0;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durations.long }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors.tones[tone].color }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radii.pill, overflow: 'hidden' } });
