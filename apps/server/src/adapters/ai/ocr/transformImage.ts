import { MAX_IMAGE_PIXELS, type WordBox } from '@save-search/contract';
import type { Sharp } from 'sharp';
import { sharp } from '../../sharp.ts';
import type { GreyscaleImage } from './greyscaleImage.ts';
import type { RecognizedWord } from './ocrEngine.ts';
import { getCenter, padRectangle, type Rectangle, type Size } from './rectangle.ts';

/** An A4 page at 200 dpi. The limit is an area so that a long screenshot keeps its width. */
const MAX_DECODED_PIXELS = 4_000_000;
/** Bounds Tesseract's memory, which never shrinks while its thread runs. */
const MAX_TRANSFORMED_PIXELS = 5_000_000;
/** Tesseract's coordinates are 16-bit integers. */
const MAX_TRANSFORMED_SIDE_PX = 20_000;
const FRACTION_DIGITS = 4;

/** Crops to `region`, scales, then rotates clockwise around the center. */
interface Transform {
  region: Rectangle;
  scale: number;
  rotationDegrees: number;
}

/** Decodes an image file, upright by its EXIF orientation. */
export async function decodeImage(file: Buffer): Promise<GreyscaleImage> {
  const pipeline = sharp(file, { autoOrient: true, failOn: 'none', limitInputPixels: MAX_IMAGE_PIXELS });
  const { width, height } = (await pipeline.metadata()).autoOrient;
  const scale = Math.min(1, Math.sqrt(MAX_DECODED_PIXELS / (width * height)));
  return readPixels(pipeline.resize(Math.ceil(width * scale)).flatten({ background: 'white' }));
}

/** Returns `scale`, or less if `region` would become too large for Tesseract. */
export function limitScale(scale: number, { width, height }: Size): number {
  return Math.min(
    scale,
    Math.sqrt(MAX_TRANSFORMED_PIXELS / (width * height)),
    MAX_TRANSFORMED_SIDE_PX / Math.max(width, height),
  );
}

export function transformImage(
  image: GreyscaleImage,
  { region, scale, rotationDegrees }: Transform,
  blurSigma?: number,
): Promise<GreyscaleImage> {
  return readPixels(
    sharp(image.pixels, { raw: { width: image.width, height: image.height, channels: 1 } })
      .extract(region)
      .resize(Math.ceil(region.width * scale), Math.ceil(region.height * scale), { fit: 'fill' })
      .rotate(rotationDegrees, { background: 'white' })
      .blur(blurSigma ?? false),
  );
}

/** Maps a word of the transformed image back to fractions of the source image. */
export function locateWord(
  { text, box }: RecognizedWord,
  { region, scale, rotationDegrees }: Transform,
  sizes: { source: Size; transformed: Size },
): WordBox {
  const cosine = Math.cos((rotationDegrees * Math.PI) / 180) / scale;
  const sine = Math.sin((rotationDegrees * Math.PI) / 180) / scale;
  const offsetX = getCenter(box).x - sizes.transformed.width / 2;
  const offsetY = getCenter(box).y - sizes.transformed.height / 2;
  const center = {
    left: getCenter(region).x + offsetX * cosine + offsetY * sine,
    top: getCenter(region).y - offsetX * sine + offsetY * cosine,
    width: 0,
    height: 0,
  };
  const halfSize = {
    width: (Math.abs(box.width * cosine) + Math.abs(box.height * sine)) / 2,
    height: (Math.abs(box.width * sine) + Math.abs(box.height * cosine)) / 2,
  };
  const { left, top, width, height } = padRectangle(center, halfSize, sizes.source);
  return {
    text,
    left: roundFraction(left / sizes.source.width),
    top: roundFraction(top / sizes.source.height),
    width: roundFraction(width / sizes.source.width),
    height: roundFraction(height / sizes.source.height),
  };
}

function roundFraction(fraction: number): number {
  return Number(fraction.toFixed(FRACTION_DIGITS));
}

async function readPixels(pipeline: Sharp): Promise<GreyscaleImage> {
  const { data, info } = await pipeline.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
