import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Rect } from 'react-native-svg';

const EGG_TRANSFORMS = ['translate(78 80)', 'translate(126 90)', 'translate(96 128)'];
const LEAF_TRANSFORMS = [
  'translate(104 60) rotate(312)',
  'translate(60 114)',
  'translate(132 126) rotate(36)',
  'translate(102 98) rotate(306)',
  'translate(148 108) rotate(84)',
];

export function DishPicture(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 200" preserveAspectRatio="xMidYMid slice">
      <Rect width={200} height={200} fill="#27493f" />
      <Circle cx={104} cy={106} r={80} opacity={0.2} />
      <Circle cx={100} cy={100} r={80} fill="#f4efe4" />
      <Circle cx={100} cy={100} r={62} fill="#cf4526" />
      {EGG_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Circle r={19} fill="#fffaf0" />
          <Circle cx={2} r={9} fill="#f7b21e" />
        </G>
      ))}
      {LEAF_TRANSFORMS.map((transform) => (
        <Ellipse key={transform} transform={transform} rx={7} ry={3.5} fill="#3f8a3c" />
      ))}
    </Svg>
  );
}
