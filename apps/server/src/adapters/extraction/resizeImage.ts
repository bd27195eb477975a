import { MAX_IMAGE_PIXELS } from '@save-search/contract';
import { sharp } from '../sharp.ts';
import { UnreadableFileError, type ResizedImage } from './contentExtractor.ts';

const JPEG_QUALITY = 78;
const TIMEOUT_SECONDS = 60;
/** Bounds the size of a long screenshot. */
const MAX_HEIGHT_PER_WIDTH = 4;

/** sharp's errors have no code. A timeout is rethrown, because it says nothing about the file. */
function throwDecodingError(cause: Error): never {
  throw cause.message.includes('timeout') ? cause : new UnreadableFileError('file_corrupt', { cause });
}

export async function resizeImage(image: Buffer, maxWidth: number): Promise<ResizedImage> {
  if (image.length === 0) {
    throw new UnreadableFileError('file_corrupt');
  }
  // A truncated file is decoded as far as it goes. The pixel limit is checked below, with its own error code.
  const source = sharp(image, { failOn: 'none', limitInputPixels: false });
  const { width, height } = (await source.metadata().catch(throwDecodingError)).autoOrient;
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new UnreadableFileError('image_too_large');
  }

  const jpeg = await source
    .autoOrient()
    .resize(maxWidth, maxWidth * MAX_HEIGHT_PER_WIDTH, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .timeout({ seconds: TIMEOUT_SECONDS })
    .toBuffer()
    .catch(throwDecodingError);
  return { jpeg, aspectRatio: width / height };
}
