import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RowCard } from '../layout/Card';
import { ListSection } from '../layout/ListSection';
import { Column, Row } from '../primitives/Stack';
import { useTheme } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';

const PULSE_DURATION_MS = 800;

/** Pulses its blocks together and announces them as one loading element. */
export function Skeleton({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = radii.thumbnail,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.fill }} />;
}

/** The layout of a list of item cards. */
export function CardListSkeleton({ count = 6 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <RowCard key={index}>
          <SkeletonBlock width={80} height={80} />
          <Column flex={1} gap="md">
            <SkeletonBlock width="85%" height={14} />
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="35%" />
          </Column>
        </RowCard>
      ))}
    </Skeleton>
  );
}

/** The layout of a `ListSection`. */
export function RowListSkeleton({ count = 5 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      <ListSection>
        {Array.from({ length: count }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <SkeletonBlock width={40} height={40} />
            <Column flex={1} gap="sm">
              <SkeletonBlock width={index % 2 === 0 ? '65%' : '50%'} />
              <SkeletonBlock width="30%" height={10} />
            </Column>
          </Row>
        ))}
      </ListSection>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { paddingHorizontal: 14, paddingVertical: spacing.sm },
});
