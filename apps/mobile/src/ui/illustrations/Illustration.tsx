import type { ToneName } from '@save-search/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useIsShortWindow } from '../layout/useIsShortWindow';
import { Icon } from '../primitives/Icon';
import { useTheme } from '../theme/ThemeProvider';

const SPARKLE_PATH = 'M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8z';
const SHORT_WINDOW_SCALE = 0.65;

/** Three fanned cards with `icon` on the front one: the picture of an empty, error or premium state. */
export function Illustration({ icon, tone = 'accent' }: { icon: LucideIcon; tone?: ToneName }): ReactElement {
  const { colors } = useTheme();
  const { color, tint } = colors.tones[tone];
  const scale = useIsShortWindow() ? SHORT_WINDOW_SCALE : 1;

  return (
    <View aria-hidden>
      <Svg width={240 * scale} height={176 * scale} viewBox="0 0 240 176">
        <Circle cx={120} cy={88} r={86} fill={colors.fill} opacity={0.7} />
        <MiniatureCard transform="translate(66 98) rotate(-13) scale(.8)" thumbnailColor={colors.tones.photo.tint} />
        <MiniatureCard transform="translate(174 98) rotate(13) scale(.8)" thumbnailColor={colors.tones.location.tint} />
        <MiniatureCard transform="translate(120 88)" thumbnailColor={tint} />
        <Path d={SPARKLE_PATH} transform="translate(204 26)" fill={color} />
        <Path d={SPARKLE_PATH} transform="translate(220 42) scale(.5)" fill={color} opacity={0.6} />
        <Path d={SPARKLE_PATH} transform="translate(24 40) scale(.7)" fill={color} opacity={0.45} />
      </Svg>
      <View style={{ position: 'absolute', top: 53 * scale, start: 102 * scale }}>
        <Icon icon={icon} size={36 * scale} color={tone} />
      </View>
    </View>
  );
}

/** Drawn around the origin; `transform` positions it. */
function MiniatureCard({ transform, thumbnailColor }: { transform: string; thumbnailColor: string }): ReactElement {
  const { colors } = useTheme();

  return (
    <G transform={transform}>
      <Rect x={-50} y={-56} width={100} height={122} rx={20} fill={colors.scrim} opacity={0.14} />
      <Rect x={-49} y={-60} width={98} height={120} rx={18} fill={colors.surface} stroke={colors.border} />
      <Rect x={-41} y={-52} width={82} height={70} rx={12} fill={thumbnailColor} />
      <Rect x={-39} y={28} width={66} height={8} rx={4} fill={colors.border} />
      <Rect x={-39} y={42} width={40} height={7} rx={3.5} fill={colors.fill} />
    </G>
  );
}
