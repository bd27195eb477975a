import type { ToneName } from '@save-search/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { Spinner } from './Spinner';

interface BadgeProps extends Pick<ViewProps, 'style'> {
  label: string;
  /** `neutral` is a tag on a card. */
  tone?: ToneName | 'neutral';
  icon?: LucideIcon;
  isLoading?: boolean;
}

export function Badge({ label, tone = 'accent', icon, isLoading = false, style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const isNeutral = tone === 'neutral';
  const color = isNeutral ? 'secondary' : tone;
  const backgroundColor = isNeutral ? colors.fill : colors.tones[tone].tint;

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }, style]}>
      {isLoading && <Spinner size={12} color={color} />}
      {!isLoading && icon && <Icon icon={icon} size={12} color={color} />}
      <Text variant="tag" font={isNeutral ? 'medium' : 'semibold'} color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.badge },
  label: { flexShrink: 1 },
});
