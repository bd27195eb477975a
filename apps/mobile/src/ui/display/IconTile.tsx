import type { ToneName } from '@save-search/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '../primitives/Icon';
import { Column } from '../primitives/Stack';
import { useTheme } from '../theme/ThemeProvider';

const DIMENSIONS = {
  /** The round source badge of a card. */
  badge: { length: 20, borderRadius: 10, iconSize: 12 },
  small: { length: 32, borderRadius: 10, iconSize: 17 },
  medium: { length: 40, borderRadius: 12, iconSize: 20 },
  large: { length: 48, borderRadius: 15, iconSize: 24 },
  hero: { length: 72, borderRadius: 22, iconSize: 36 },
};

interface IconTileProps {
  icon: LucideIcon;
  tone?: ToneName;
  size?: keyof typeof DIMENSIONS;
}

export function IconTile({ icon, tone = 'accent', size = 'medium' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { length, borderRadius, iconSize } = DIMENSIONS[size];

  return (
    <Column
      align="center"
      justify="center"
      style={{ width: length, height: length, borderRadius, backgroundColor: colors.tones[tone].tint }}
    >
      <Icon icon={icon} size={iconSize} color={tone} />
    </Column>
  );
}
