import type { TextRun } from './findTextRuns.ts';
import type { GreyscaleImage } from './greyscaleImage.ts';
import { getCenter, padRectangle, type Size } from './rectangle.ts';

/** The margin around a glyph that holds its punctuation and accents. */
const GLYPH_MARGIN_HEIGHTS = 0.7;

/** The dark text or the light text of an image, as dark ink on white. */
export interface TextLayer {
  image: GreyscaleImage;
  runs: TextRun[];
}

/** Copies the runs of `otherLayer` into `mainLayer`, for screenshots with both dark and light text. */
export function mergeTextLayers(mainLayer: TextLayer, otherLayer: TextLayer): TextLayer {
  const { width, height } = mainLayer.image;
  const coverage = new Uint8Array(width * height);
  visitGlyphRows(mainLayer.runs, mainLayer.image, (startIndex, endIndex) => coverage.fill(1, startIndex, endIndex));

  // The holes of dark letters look like small light letters, so a run that overlaps the main layer's is dropped.
  const addedRuns = otherLayer.runs.filter((run) =>
    run.glyphs.map(getCenter).every(({ x, y }) => coverage[Math.floor(y) * width + Math.floor(x)] === 0),
  );

  const pixels = mainLayer.image.pixels.slice();
  visitGlyphRows(addedRuns, mainLayer.image, (startIndex, endIndex) =>
    pixels.set(otherLayer.image.pixels.subarray(startIndex, endIndex), startIndex),
  );
  return { image: { pixels, width, height }, runs: [...mainLayer.runs, ...addedRuns] };
}

/** Calls `visitRow` with the pixel index range of each row of each glyph and its margin. */
function visitGlyphRows(
  runs: TextRun[],
  imageSize: Size,
  visitRow: (startIndex: number, endIndex: number) => void,
): void {
  for (const { glyphs, glyphHeight } of runs) {
    const margin = GLYPH_MARGIN_HEIGHTS * glyphHeight;
    for (const glyph of glyphs) {
      const { left, top, width, height } = padRectangle(glyph, { width: margin, height: margin }, imageSize);
      for (let y = top; y < top + height; y++) {
        visitRow(y * imageSize.width + left, y * imageSize.width + left + width);
      }
    }
  }
}
