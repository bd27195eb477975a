import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { radii } from '../theme/tokens';
import { CoastPicture } from './CoastPicture';
import { DishPicture } from './DishPicture';
import { PlacePicture } from './PlacePicture';
import { ReceiptPicture } from './ReceiptPicture';
import { VoicePicture } from './VoicePicture';

const CANVAS = { width: 350, height: 280 };
const FRAME_WIDTH = 4;

/** From back to front, in canvas coordinates. */
const LAYERS = [
  { Picture: CoastPicture, x: 10, y: 24, width: 140, height: 168, rotate: '-8deg' },
  { Picture: DishPicture, x: 210, y: 10, width: 130, height: 130, rotate: '8deg' },
  { Picture: ReceiptPicture, x: 110, y: 62, width: 140, height: 170, rotate: '2deg' },
  { Picture: PlacePicture, x: 243, y: 152, width: 96, height: 96, rotate: '10deg' },
  { Picture: VoicePicture, x: 17, y: 208, width: 176, height: 60, rotate: '-4deg' },
];

/** Saves of five kinds, scaled to `width`. */
export function Collage({ width = 280 }: { width?: number }): ReactElement {
  const styles = useStyles();
  const scale = width / CANVAS.width;

  return (
    <View aria-hidden style={[styles.viewport, { width, height: CANVAS.height * scale }]}>
      <View style={[CANVAS, { transform: [{ scale }] }]}>
        {LAYERS.map(({ Picture, x, y, rotate, ...size }, index) => (
          <View key={index} style={[styles.frame, size, { start: x, top: y, transform: [{ rotate }] }]}>
            <View style={styles.picture}>
              <Picture />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ name, colors, floatingShadow }) => ({
  viewport: { alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    padding: FRAME_WIDTH,
    borderRadius: radii.card,
    backgroundColor: name === 'dark' ? colors.border : colors.surface,
    boxShadow: floatingShadow,
  },
  picture: { flex: 1, overflow: 'hidden', borderRadius: radii.card - FRAME_WIDTH },
}));
