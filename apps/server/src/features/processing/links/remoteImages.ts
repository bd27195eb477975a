import { fileTypeFromBuffer } from 'file-type';
import { UnreadableFileError } from '../../../adapters/extraction/contentExtractor.ts';
import { PageFetchError } from '../../../adapters/web/pageFetcher.ts';
import type { StepContext } from '../step.ts';

/**
 * Downloads a raster image and passes it to `processImage`. Returns undefined if the image is unavailable or
 * unreadable, since a link is useful without it. A storage failure is thrown.
 */
export async function downloadImage<Result>(
  { services, user }: StepContext,
  { url, signal }: { url: string; signal: AbortSignal },
  processImage: (image: Buffer) => Promise<Result>,
): Promise<Result | undefined> {
  try {
    const { statusCode, body } = await services.pageFetcher.fetchPage(url, { locale: user.locale, signal });
    const isImage = (await fileTypeFromBuffer(body))?.mime.startsWith('image/');
    return statusCode === 200 && isImage ? await processImage(body) : undefined;
  } catch (error) {
    if (error instanceof PageFetchError || error instanceof UnreadableFileError) {
      return undefined;
    }
    throw error;
  }
}
