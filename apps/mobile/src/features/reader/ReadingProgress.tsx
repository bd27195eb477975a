import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, durations } from '../../ui';

export function ReadingProgress({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durations.short }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('reader.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Animated.View style={[styles.bar, widthStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({ bar: { height: 3, backgroundColor: colors.tones.accent.color } }));
