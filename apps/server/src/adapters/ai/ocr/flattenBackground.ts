import { type GreyscaleImage, invertImage, WHITE } from './greyscaleImage.ts';

const BLOCK_SIZE_PX = 8;
/** A dark area that is wider than twice this radius is background, such as a shadow. A narrower one is ink. */
const CLOSING_RADIUS_BLOCKS = 3;
/** Added to both sides of the division, so that the noise of a nearly black area is not amplified. */
const BRIGHTNESS_OFFSET = 16;

/** Divides each pixel by the brightness of the paper around it, which removes shadows and colored backgrounds. */
export function flattenBackground(image: GreyscaleImage): GreyscaleImage {
  const { width, height } = image;
  const dilated = dilateImage(findBlockMaxima(image));
  const background = invertImage(dilateImage(invertImage(dilated)));

  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const paper = background.pixels[getBlockIndex(x, y, background.width)] ?? WHITE;
      const value = image.pixels[y * width + x] ?? WHITE;
      const ratio = (value + BRIGHTNESS_OFFSET) / (paper + BRIGHTNESS_OFFSET);
      pixels[y * width + x] = WHITE * ratio;
    }
  }
  return { pixels, width, height };
}

function getBlockIndex(x: number, y: number, blocksPerRow: number): number {
  return Math.floor(y / BLOCK_SIZE_PX) * blocksPerRow + Math.floor(x / BLOCK_SIZE_PX);
}

function findBlockMaxima(image: GreyscaleImage): GreyscaleImage {
  const width = Math.ceil(image.width / BLOCK_SIZE_PX);
  const height = Math.ceil(image.height / BLOCK_SIZE_PX);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      const blockIndex = getBlockIndex(x, y, width);
      pixels[blockIndex] = Math.max(pixels[blockIndex] ?? 0, image.pixels[y * image.width + x] ?? 0);
    }
  }
  return { pixels, width, height };
}

/** Replaces each pixel with the maximum of the square around it. */
function dilateImage(image: GreyscaleImage): GreyscaleImage {
  return dilateRowsAndTranspose(dilateRowsAndTranspose(image));
}

function dilateRowsAndTranspose({ pixels, width, height }: GreyscaleImage): GreyscaleImage {
  const transposed = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const lastColumn = Math.min(width - 1, x + CLOSING_RADIUS_BLOCKS);
      let maximum = 0;
      for (let column = Math.max(0, x - CLOSING_RADIUS_BLOCKS); column <= lastColumn; column++) {
        maximum = Math.max(maximum, pixels[y * width + column] ?? 0);
      }
      transposed[x * height + y] = maximum;
    }
  }
  return { pixels: transposed, width: height, height: width };
}
