import type { Rectangle, Size } from './rectangle.ts';

/** One byte per pixel, row by row. */
export interface GreyscaleImage extends Size {
  pixels: Uint8Array;
}

export const WHITE = 255;

/** The input values that become black and white. */
export interface Levels {
  black: number;
  white: number;
}

export function applyLevels({ pixels, width, height }: GreyscaleImage, { black, white }: Levels): GreyscaleImage {
  const lookupTable = Uint8ClampedArray.from(
    { length: WHITE + 1 },
    (_, value) => (WHITE * (value - black)) / (white - black),
  );
  const mappedPixels = new Uint8Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    mappedPixels[index] = lookupTable[pixels[index] ?? 0] ?? 0;
  }
  return { pixels: mappedPixels, width, height };
}

export function invertImage(image: GreyscaleImage): GreyscaleImage {
  return applyLevels(image, { black: WHITE, white: 0 });
}

export function getShareAboveMean(image: GreyscaleImage, { left, top, width, height }: Rectangle): number {
  const histogram = new Uint32Array(WHITE + 1);
  for (let y = top; y < top + height; y++) {
    for (let x = left; x < left + width; x++) {
      const value = image.pixels[y * image.width + x] ?? 0;
      histogram[value] = (histogram[value] ?? 0) + 1;
    }
  }

  const pixelCount = width * height;
  const mean = histogram.reduce((sum, count, value) => sum + count * value, 0) / pixelCount;
  const brightPixelCount = histogram.subarray(Math.ceil(mean)).reduce((sum, count) => sum + count, 0);
  return brightPixelCount / pixelCount;
}
