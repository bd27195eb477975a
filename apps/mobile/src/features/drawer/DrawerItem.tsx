import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createStyles, Icon, Pressable, radii, spacing, Text, useFormatter } from '../../ui';

interface DrawerItemProps {
  icon: LucideIcon;
  label: string;
  count?: number;
  isActive: boolean;
  onPress: () => void;
}

export function DrawerItem({ icon, label, count = 0, isActive, onPress }: DrawerItemProps): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const color = isActive ? 'accent' : 'primary';

  return (
    <Pressable
      feedback="highlight"
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <Icon icon={icon} color={color} />
      <Text font={isActive ? 'semibold' : 'medium'} color={color} style={styles.label}>
        {label}
      </Text>
      {count > 0 && (
        <Text variant="caption" font={isActive ? 'semibold' : 'medium'} color="secondary">
          {formatNumber(count)}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  activeItem: { backgroundColor: colors.tones.accent.tint },
  label: { flex: 1 },
}));
