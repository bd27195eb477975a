import { type GreyscaleImage, WHITE } from './greyscaleImage.ts';
import type { Rectangle } from './rectangle.ts';

/** A pixel of a flattened image below this brightness is ink. */
const INK_THRESHOLD = 205;
const MIN_GLYPH_SIZE_PX = 5;

const PAPER = 0;
const UNVISITED_INK = 1;
const VISITED_INK = 2;

/** A connected area of ink: a letter or, in joined scripts and blurred photos, a word. */
export interface Glyph extends Rectangle {
  /** The mean number of strokes that a row of pixels crosses: 1 for `l`, nearly 3 for `m`. */
  strokesPerRow: number;
  strokesPerColumn: number;
}

/** The state of each pixel, inside a border of paper that saves the bounds checks. */
interface InkMask {
  states: Uint8Array;
  stride: number;
}

/** Finds the connected components of a flattened image. */
export function findGlyphs(image: GreyscaleImage): Glyph[] {
  const mask = createInkMask(image);
  const glyphs: Glyph[] = [];
  for (let index = mask.states.indexOf(UNVISITED_INK); index >= 0; index = mask.states.indexOf(UNVISITED_INK, index)) {
    const glyph = floodFillGlyph(mask, index);
    if (Math.max(glyph.width, glyph.height) >= MIN_GLYPH_SIZE_PX) {
      glyphs.push(glyph);
    }
  }
  return glyphs;
}

function createInkMask({ pixels, width, height }: GreyscaleImage): InkMask {
  const stride = width + 2;
  const states = new Uint8Array(stride * (height + 2));
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      states[(y + 1) * stride + x + 1] = (pixels[y * width + x] ?? WHITE) < INK_THRESHOLD ? UNVISITED_INK : PAPER;
    }
  }
  return { states, stride };
}

function floodFillGlyph({ states, stride }: InkMask, startIndex: number): Glyph {
  const extent = { left: stride, top: Math.floor(startIndex / stride), right: 0, bottom: 0 };
  let leftEdgeCount = 0;
  let topEdgeCount = 0;
  const stack = [startIndex];
  states[startIndex] = VISITED_INK;

  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const x = index % stride;
    extent.left = Math.min(extent.left, x);
    extent.right = Math.max(extent.right, x);
    extent.bottom = Math.max(extent.bottom, (index - x) / stride);
    leftEdgeCount += states[index - 1] === PAPER ? 1 : 0;
    topEdgeCount += states[index - stride] === PAPER ? 1 : 0;

    for (let rowCenter = index - stride; rowCenter <= index + stride; rowCenter += stride) {
      for (let neighbor = rowCenter - 1; neighbor <= rowCenter + 1; neighbor++) {
        if (states[neighbor] === UNVISITED_INK) {
          states[neighbor] = VISITED_INK;
          stack.push(neighbor);
        }
      }
    }
  }

  const width = extent.right - extent.left + 1;
  const height = extent.bottom - extent.top + 1;
  const strokes = { strokesPerRow: leftEdgeCount / height, strokesPerColumn: topEdgeCount / width };
  return { left: extent.left - 1, top: extent.top - 1, width, height, ...strokes };
}
