/** One byte per pixel, row by row. */
export interface GreyscaleImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const WHITE = 255;
