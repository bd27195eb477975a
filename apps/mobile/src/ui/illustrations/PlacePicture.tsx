import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

const RING_RADII = [40, 66, 92, 118];

/** A pin on rings. It fills its parent. */
export function PlacePicture(): ReactElement {
  const { color, tint } = useTheme().colors.tones.location;

  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 200" preserveAspectRatio="xMidYMid slice">
      <Rect width={200} height={200} fill={tint} />
      {RING_RADII.map((radius) => (
        <Circle key={radius} cx={100} cy={100} r={radius} fill="none" stroke={color} strokeWidth={1.5} opacity={0.18} />
      ))}
      <Path d="M100 128c-14-15-22-26-22-37a22 22 0 0 1 44 0c0 11-8 22-22 37z" fill={color} />
      <Circle cx={100} cy={91} r={8} fill={tint} />
    </Svg>
  );
}
