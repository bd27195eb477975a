import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export function CoastPicture(): ReactElement {
  const gradientId = useId();

  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 200" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#f6a877" />
          <Stop offset={0.6} stopColor="#fde3b8" />
        </LinearGradient>
      </Defs>
      <Rect width={200} height={200} fill={`url(#${gradientId})`} />
      <Circle cx={132} cy={96} r={24} fill="#fff6e0" />
      <Rect y={112} width={200} height={90} fill="#2c8494" />
      <Path d="M112 122h40M120 132h24M126 142h12" stroke="#ffe9c4" strokeWidth={3} strokeLinecap="round" />
      <Path d="M0 70l34 6 22 26 22 10-6 14H0z" fill="#a8583c" />
      <Path d="M0 112l40 10 24 34 44 44H0z" fill="#5c3431" />
    </Svg>
  );
}
