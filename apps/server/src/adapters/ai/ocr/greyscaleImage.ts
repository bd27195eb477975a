import type { Size } from './rectangle.ts';

/** One byte per pixel, row by row. */
export interface GreyscaleImage extends Size {
  pixels: Uint8Array;
}

export const WHITE = 255;
