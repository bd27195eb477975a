import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { MONOSPACE_FONT_FAMILY } from '../theme/typography';

// The text is part of the picture, so it is not translated.
const HEADER_LINES = [
  { y: 52, text: 'CAFÉ AURORA', fontSize: 8, fontWeight: 700 },
  { y: 62, text: 'Rua Nova 12, Lisboa', fontSize: 5.4, fontWeight: 400 },
  { y: 70, text: '14/06/2026 10:42', fontSize: 5.4, fontWeight: 400 },
];
const AMOUNT_LINES = [
  { y: 89, text: '2 Coffee', amount: '5,60', fontWeight: 400 },
  { y: 99, text: '4 Nata', amount: '6,00', fontWeight: 400 },
  { y: 109, text: '1 Tosta', amount: '6,80', fontWeight: 400 },
  { y: 130, text: 'TOTAL EUR', amount: '18,40', fontWeight: 700 },
];

export function ReceiptPicture(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 200" preserveAspectRatio="xMidYMid slice">
      <Rect width={200} height={200} fill="#a9784e" />
      <Path d="M0 40h200M0 95h200M0 150h200" stroke="#936844" />
      <Circle cx={12} cy={62} r={30} fill="#f3eee4" />
      <Circle cx={12} cy={62} r={20} fill="#4a2c18" />
      <G transform="rotate(-4 100 100)" fontFamily={MONOSPACE_FONT_FAMILY} fill="#333">
        <Rect x={60} y={36} width={84} height={134} fill="#87603e" />
        <Rect x={58} y={33} width={84} height={134} fill="#fdfcf8" />
        {HEADER_LINES.map(({ text, ...textProps }) => (
          <Text key={text} x={100} textAnchor="middle" {...textProps}>
            {text}
          </Text>
        ))}
        <Path d="M66 77h68M66 117h68" stroke="#999" strokeWidth={0.6} strokeDasharray="2 2" />
        {AMOUNT_LINES.map(({ y, text, amount, fontWeight }) => (
          <G key={text} fontSize={5.4} fontWeight={fontWeight}>
            <Text x={66} y={y}>
              {text}
            </Text>
            <Text x={134} y={y} textAnchor="end">
              {amount}
            </Text>
          </G>
        ))}
        <Path d="M72 150h56" stroke="#333" strokeWidth={12} strokeDasharray="1 1 2 1 1 2 3 1" />
      </G>
    </Svg>
  );
}
