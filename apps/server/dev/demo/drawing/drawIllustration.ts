import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { getCachedResult } from '../resultCache.ts';

/** Renders the 200-unit view box of an illustration at 1200 pixels. */
const DENSITY_DPI = 432;
const SIZES = { landscape: { width: 1200, height: 900 }, portrait: { width: 1000, height: 1200 } };

/** Returns a JPEG of the file `data/illustrations/<name>.svg`. */
export async function drawIllustration(name: string, orientation: keyof typeof SIZES): Promise<Buffer> {
  const svg = await readFile(new URL(`../data/illustrations/${name}.svg`, import.meta.url));
  return getCachedResult(['drawIllustration', svg, orientation], () =>
    sharp(svg, { density: DENSITY_DPI })
      .resize(SIZES[orientation])
      .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
      .toBuffer(),
  );
}
