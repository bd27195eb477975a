import type { TextRun } from './findTextRuns.ts';
import { type GreyscaleImage, WHITE } from './greyscaleImage.ts';
import { getCenter, padRectangle, type Size } from './rectangle.ts';

/** In glyph heights. The margin around a glyph that holds its punctuation and accents. */
const GLYPH_MARGIN = 0.7;
/** In glyph heights. It reaches the edges of a speech bubble or button, and the short words beside a run. */
const SURROUNDINGS_MARGIN = 2;

/** The dark text or the light text of an image, as dark ink on white. */
export interface TextLayer {
  image: GreyscaleImage;
  runs: TextRun[];
}

/** Copies the runs of `otherLayer` into `mainLayer`, for screenshots with both dark and light text. */
export function mergeTextLayers(mainLayer: TextLayer, otherLayer: TextLayer): TextLayer {
  const addedRuns = selectUncoveredRuns(otherLayer.runs, mainLayer);
  const image = { ...mainLayer.image, pixels: mainLayer.image.pixels.slice() };

  // Tesseract takes the remains of a bubble, with the text inside, for a picture.
  visitGlyphRows(addedRuns, SURROUNDINGS_MARGIN, image, (start, end) => image.pixels.fill(WHITE, start, end));
  copyRuns(mainLayer, image, GLYPH_MARGIN);
  copyRuns({ image: otherLayer.image, runs: addedRuns }, image, GLYPH_MARGIN);
  return { image, runs: [...mainLayer.runs, ...addedRuns] };
}

/** Erases everything that is not near a run, such as the table under a receipt. */
export function maskTextLayer(layer: TextLayer): GreyscaleImage {
  const image = { ...layer.image, pixels: new Uint8Array(layer.image.pixels.length).fill(WHITE) };
  copyRuns(layer, image, SURROUNDINGS_MARGIN);
  return image;
}

function selectUncoveredRuns(runs: TextRun[], { image, runs: coveringRuns }: TextLayer): TextRun[] {
  const coverage = new Uint8Array(image.pixels.length);
  visitGlyphRows(coveringRuns, GLYPH_MARGIN, image, (start, end) => coverage.fill(1, start, end));
  return runs.filter(({ glyphs }) =>
    glyphs.map(getCenter).every(({ x, y }) => coverage[Math.floor(y) * image.width + Math.floor(x)] === 0),
  );
}

function copyRuns({ image, runs }: TextLayer, target: GreyscaleImage, marginGlyphHeights: number): void {
  visitGlyphRows(runs, marginGlyphHeights, image, (start, end) =>
    target.pixels.set(image.pixels.subarray(start, end), start),
  );
}

/** Calls `visitRow` with the pixel index range of each row of each glyph and its margin. */
function visitGlyphRows(
  runs: TextRun[],
  marginGlyphHeights: number,
  imageSize: Size,
  visitRow: (start: number, end: number) => void,
): void {
  for (const { glyphs, glyphHeight } of runs) {
    const margin = marginGlyphHeights * glyphHeight;
    for (const glyph of glyphs) {
      const { left, top, width, height } = padRectangle(glyph, { width: margin, height: margin }, imageSize);
      for (let y = top; y < top + height; y++) {
        visitRow(y * imageSize.width + left, y * imageSize.width + left + width);
      }
    }
  }
}
