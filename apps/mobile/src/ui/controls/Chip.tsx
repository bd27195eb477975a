import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewProps } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { radii, sizes, spacing } from '../theme/tokens';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Tints the chip with the accent color. */
  isActive?: boolean;
  accessibilityLabel?: string;
}

/** The pill is 34 points tall inside a 44-point target. */
export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isActive = false,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();

  return (
    <Pressable aria-label={accessibilityLabel} aria-selected={isActive} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.pill, isActive && styles.activePill]}>
        {icon && <Icon icon={icon} size={14} color="accent" />}
        <Text
          variant="label"
          font={isActive ? 'semibold' : 'medium'}
          color={isActive ? 'accent' : 'primary'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={isActive ? 'accent' : 'secondary'} />}
      </View>
    </Pressable>
  );
}

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      label={label}
      accessibilityLabel={t('common.removeNamed', { name: label })}
      trailingIcon={X}
      isActive
      onPress={onRemove}
    />
  );
}

/** One line of chips that scrolls to the screen's edges. It supplies the screen margin itself. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap. Their targets are taller than their pills, so the rows need no gap. */
export function ChipGroup({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const styles = useStyles();
  return <View style={[styles.group, style]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 34,
    marginVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activePill: { borderColor: colors.tones.accent.tint, backgroundColor: colors.tones.accent.tint },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
}));
