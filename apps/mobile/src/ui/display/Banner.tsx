import type { ToneName } from '@save-search/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeProvider';
import { sizes } from '../theme/tokens';

interface BannerProps {
  message: string;
  icon: LucideIcon;
  tone?: ToneName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, icon, tone = 'warning', action, style }: BannerProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Row gap="sm" aria-live="polite" style={[styles.banner, { backgroundColor: colors.tones[tone].tint }, style]}>
      <Icon icon={icon} size={18} color={tone} />
      <Text variant="label" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" font="semibold" color={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: 14 },
  message: { flex: 1, paddingVertical: 9 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '40%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
