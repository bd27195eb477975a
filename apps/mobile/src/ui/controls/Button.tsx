import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Spinner } from '../display/Spinner';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import type { ColorName } from '../theme/themes';
import { radii, sizes, spacing } from '../theme/tokens';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'primary',
  tinted: 'accent',
  danger: 'danger',
  plain: 'secondary',
  link: 'accent',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'medium';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = isDisabled ? 'secondary' : LABEL_COLORS[variant];
  const background = isDisabled && variant === 'primary' ? styles.secondary : styles[variant];

  return (
    <Pressable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], background, isDisabled && styles.disabled, style]}
    >
      {isLoading && <Spinner size={18} color={color} />}
      {!isLoading && icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant="cardTitle"
        font={variant === 'plain' ? 'medium' : 'semibold'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  large: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.tones.accent.color },
  secondary: { backgroundColor: colors.fill },
  tinted: { backgroundColor: colors.tones.accent.tint },
  danger: { backgroundColor: colors.tones.danger.tint },
  plain: { backgroundColor: 'transparent' },
  link: { backgroundColor: 'transparent' },
  disabled: { opacity: 0.7 },
}));
