import { type GreyscaleImage, WHITE } from './greyscaleImage.ts';
import type { Rectangle } from './rectangle.ts';

/** A pixel of a flattened image below this brightness is ink. */
const INK_THRESHOLD = 205;
const MIN_GLYPH_SIZE_PX = 5;

/** A connected area of ink: a letter or, in joined scripts and blurred photos, a word. */
export interface Glyph extends Rectangle {
  /** The mean number of strokes that a row of pixels crosses: 1 for `l`, nearly 3 for `m`. */
  strokesPerRow: number;
  strokesPerColumn: number;
}

/** Finds the connected components of a flattened image. */
export function findGlyphs(image: GreyscaleImage): Glyph[] {
  const visited = new Uint8Array(image.pixels.length);
  const glyphs: Glyph[] = [];
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      const index = y * image.width + x;
      if (visited[index] === 0 && isInk(image, x, y)) {
        const glyph = floodFillGlyph(image, visited, index);
        if (Math.max(glyph.width, glyph.height) >= MIN_GLYPH_SIZE_PX) {
          glyphs.push(glyph);
        }
      }
    }
  }
  return glyphs;
}

function isInk({ pixels, width, height }: GreyscaleImage, x: number, y: number): boolean {
  return x >= 0 && x < width && y >= 0 && y < height && (pixels[y * width + x] ?? WHITE) < INK_THRESHOLD;
}

function floodFillGlyph(image: GreyscaleImage, visited: Uint8Array, startIndex: number): Glyph {
  const extent = { left: image.width, top: image.height, right: 0, bottom: 0 };
  let leftEdgeCount = 0;
  let topEdgeCount = 0;
  const stack = [startIndex];
  visited[startIndex] = 1;

  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const x = index % image.width;
    const y = (index - x) / image.width;
    extent.left = Math.min(extent.left, x);
    extent.top = Math.min(extent.top, y);
    extent.right = Math.max(extent.right, x + 1);
    extent.bottom = Math.max(extent.bottom, y + 1);
    leftEdgeCount += isInk(image, x - 1, y) ? 0 : 1;
    topEdgeCount += isInk(image, x, y - 1) ? 0 : 1;

    for (let neighborY = y - 1; neighborY <= y + 1; neighborY++) {
      for (let neighborX = x - 1; neighborX <= x + 1; neighborX++) {
        const neighborIndex = neighborY * image.width + neighborX;
        if (isInk(image, neighborX, neighborY) && visited[neighborIndex] === 0) {
          visited[neighborIndex] = 1;
          stack.push(neighborIndex);
        }
      }
    }
  }

  const width = extent.right - extent.left;
  const height = extent.bottom - extent.top;
  return {
    left: extent.left,
    top: extent.top,
    width,
    height,
    strokesPerRow: leftEdgeCount / height,
    strokesPerColumn: topEdgeCount / width,
  };
}
