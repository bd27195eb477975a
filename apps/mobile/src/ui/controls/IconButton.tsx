import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Spinner } from '../display/Spinner';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { createStyles } from '../theme/createStyles';
import type { ColorName } from '../theme/themes';
import { radii, sizes } from '../theme/tokens';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  /** `outlined` is for headers, `plain` for rows and fields, `floating` for a screen's main action. */
  variant?: 'outlined' | 'plain' | 'floating';
  color?: ColorName;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const DEFAULT_COLORS = { outlined: 'primary', plain: 'secondary', floating: 'onAccent' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = DEFAULT_COLORS[variant],
  isLoading = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const iconSize = variant === 'floating' ? 26 : sizes.icon;

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? <Spinner color={color} /> : <Icon icon={icon} size={iconSize} color={color} />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: { backgroundColor: 'transparent' },
  floating: {
    width: sizes.floatingBar,
    height: sizes.floatingBar,
    backgroundColor: colors.tones.accent.color,
    boxShadow: floatingShadow,
  },
}));
