import type { ToneName } from '@save-search/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useHasLargeText } from '../layout/useFontScale';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Column, Row } from '../primitives/Stack';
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
  const hasLargeText = useHasLargeText();
  const actionButton = action && (
    <Pressable
      onPress={() => action.onPress()}
      style={[styles.action, hasLargeText ? styles.stackedAction : styles.inlineAction]}
    >
      <Text variant="label" font="semibold" color={tone} style={styles.actionLabel}>
        {action.label}
      </Text>
    </Pressable>
  );

  return (
    <Row gap="sm" aria-live="polite" style={[styles.banner, { backgroundColor: colors.tones[tone].tint }, style]}>
      <Icon icon={icon} size={18} color={tone} />
      <Column flex={1} style={styles.content}>
        <Text variant="label" color={tone}>
          {message}
        </Text>
        {hasLargeText && actionButton}
      </Column>
      {!hasLargeText && actionButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: 14 },
  content: { paddingVertical: 9 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  inlineAction: { maxWidth: '40%' },
  stackedAction: { alignSelf: 'flex-start' },
  actionLabel: { textDecorationLine: 'underline' },
});
