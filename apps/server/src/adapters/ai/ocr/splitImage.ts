import type { GreyscaleImage } from './greyscaleImage.ts';

/** The cut is searched within this fraction of the height above and below the middle. */
const SEARCH_RANGE = 0.15;
/** A gap this high lies between two lines, not between a letter and its accent. */
const MIN_GAP_HEIGHT_PX = 6;
/** A pixel below this brightness is ink. */
const INK_THRESHOLD = 160;
/** A blank row may still cross the edges of the paper. */
const MAX_STROKES_IN_BLANK_ROW = 2;

interface ImageBand {
  image: GreyscaleImage;
  top: number;
}

/** Cuts a flattened image in two between the lines nearest to its middle. Without such a gap it stays whole. */
export function splitImage(image: GreyscaleImage): ImageBand[] {
  const middle = Math.floor(image.height / 2);
  for (let distance = 0; distance < image.height * SEARCH_RANGE; distance++) {
    const splitRow = [middle - distance, middle + distance].find((y) => isGapCenter(image, y));
    if (splitRow !== undefined) {
      return [extractBand(image, 0, splitRow), extractBand(image, splitRow, image.height)];
    }
  }
  return [{ image, top: 0 }];
}

function isGapCenter(image: GreyscaleImage, center: number): boolean {
  const rows = Array.from({ length: MIN_GAP_HEIGHT_PX }, (_, index) => center - MIN_GAP_HEIGHT_PX / 2 + index);
  return rows.every((y) => y >= 0 && y < image.height && countStrokes(image, y) <= MAX_STROKES_IN_BLANK_ROW);
}

function countStrokes({ pixels, width }: GreyscaleImage, y: number): number {
  let strokeCount = 0;
  let wasInk = false;
  for (const value of pixels.subarray(y * width, (y + 1) * width)) {
    const isInk = value < INK_THRESHOLD;
    strokeCount += isInk && !wasInk ? 1 : 0;
    wasInk = isInk;
  }
  return strokeCount;
}

function extractBand({ pixels, width }: GreyscaleImage, top: number, bottom: number): ImageBand {
  return { image: { pixels: pixels.subarray(top * width, bottom * width), width, height: bottom - top }, top };
}
