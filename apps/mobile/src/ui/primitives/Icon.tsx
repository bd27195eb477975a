import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import LogOut from 'lucide-react-native/icons/log-out';
import Send from 'lucide-react-native/icons/send';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { getColor, type ColorName } from '../theme/themes';
import { sizes } from '../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** These icons point along the reading direction, so right-to-left layouts mirror them. */
const DIRECTIONAL_ICONS: readonly LucideIcon[] = [ChevronLeft, ChevronRight, List, LogOut, Send, TextAlignStart];

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ icon: Glyph, size = sizes.icon, color = 'primary' }: IconProps): ReactElement {
  const theme = useTheme();
  const isMirrored = theme.direction === 'rtl' && DIRECTIONAL_ICONS.includes(Glyph);

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={size} color={getColor(theme, color)} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
