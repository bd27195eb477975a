import type { ArticleArchive } from '../../../adapters/extraction/contentExtractor.ts';
import { ARCHIVE_FILE_NAME, writeItemFile } from '../itemFiles.ts';
import type { StepContext } from '../step.ts';
import { downloadImage } from './remoteImages.ts';

const MAX_IMAGE_COUNT = 60;
const IMAGE_WIDTH_PX = 1400;
const IMAGE_BATCH_SIZE = 4;
/** For all images of an article together. */
const IMAGES_TIMEOUT_MS = 40_000;

/** Captures "image-3.jpg" in "![A lemon](image-3.jpg)". */
const IMAGE_REFERENCE = /!\[[^[\]]*\]\((image-\d+\.jpg)\)/g;

/** Returns the names of the files, beside the archive, that `markdown` refers to. */
export function findArchiveImageNames(markdown: string): string[] {
  return [...new Set([...markdown.matchAll(IMAGE_REFERENCE)].flatMap((match) => match[1] ?? []))];
}

/** Returns the names of the images that were stored. */
async function storeImages(context: StepContext, images: ArticleArchive['images']): Promise<Set<string>> {
  const { extractor } = context.services;
  const signal = AbortSignal.timeout(IMAGES_TIMEOUT_MS);
  const storedNames = new Set<string>();
  for (let startIndex = 0; startIndex < images.length && !signal.aborted; startIndex += IMAGE_BATCH_SIZE) {
    const downloads = images.slice(startIndex, startIndex + IMAGE_BATCH_SIZE).map(async ({ name, url }) => ({
      name,
      image: await downloadImage(context, { url, signal }, (image) => extractor.resizeImage(image, IMAGE_WIDTH_PX)),
    }));
    for (const { name, image } of await Promise.all(downloads)) {
      if (image) {
        await writeItemFile(context, name, image.jpeg);
        storedNames.add(name);
      }
    }
  }
  return storedNames;
}

/** Stores the markdown with the images that can be downloaded, and returns its key. */
export async function writeArchive(context: StepContext, { markdown, images }: ArticleArchive): Promise<string> {
  const storedNames = await storeImages(context, images.slice(0, MAX_IMAGE_COUNT));
  const storedMarkdown = markdown.replace(IMAGE_REFERENCE, (reference, name) =>
    storedNames.has(name) ? reference : '',
  );
  return writeItemFile(context, ARCHIVE_FILE_NAME, storedMarkdown);
}
