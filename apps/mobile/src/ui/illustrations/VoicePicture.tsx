import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

const BAR_HEIGHTS = [4, 24, 8, 7, 5, 15, 17, 19, 21, 10, 8, 4, 19, 5, 26, 12, 17, 5];
const WAVEFORM_PATH = BAR_HEIGHTS.map((height, index) => `M${48 + index * 6} ${28 - height / 2}v${height}`).join('');

export function VoicePicture(): ReactElement {
  const { color, tint } = useTheme().colors.tones.voice;

  return (
    <Svg width="100%" height="100%" viewBox="0 0 170 56" preserveAspectRatio="xMidYMid slice">
      <Rect width={170} height={56} fill={tint} />
      <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M23 21v14l12-7z" strokeWidth={1.8} />
        <Path d={WAVEFORM_PATH} strokeWidth={3} />
      </G>
    </Svg>
  );
}
