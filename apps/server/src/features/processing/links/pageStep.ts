import { writeThumbnail } from '../itemFiles.ts';
import type { Step, StepContext, StepResult } from '../step.ts';
import { storeResult } from '../storeResult.ts';
import { writeArchive } from './archives.ts';
import type { LinkContent } from './linkContent.ts';
import { readLink } from './readLink.ts';
import { downloadImage } from './remoteImages.ts';

const THUMBNAIL_TIMEOUT_MS = 10_000;

function downloadThumbnail(context: StepContext, url: string): Promise<StepResult | undefined> {
  const signal = AbortSignal.timeout(THUMBNAIL_TIMEOUT_MS);
  return downloadImage(context, { url, signal }, (image) => writeThumbnail(context, image));
}

/** Stores the thumbnail and the archive, and returns the columns that name them. */
export async function storeLinkFiles(context: StepContext, { imageUrl, archive }: LinkContent): Promise<StepResult> {
  const thumbnail = imageUrl ? await downloadThumbnail(context, imageUrl) : undefined;
  return { ...thumbnail, archiveKey: archive ? await writeArchive(context, archive) : undefined };
}

async function readAndStoreLink(context: StepContext): Promise<StepResult> {
  const { imageUrl, archive, ...columns } = await readLink(context);
  if (!imageUrl && !archive) {
    return columns;
  }
  // The text is searchable while the images download.
  await storeResult(context, columns);
  return storeLinkFiles(context, { imageUrl, archive });
}

/** A link's pending file is the HTML that the extension captured. It can hold private data, so it is deleted once read. */
export const pageStep: Step = {
  name: 'page',
  consumesPendingFile: true,
  runStep: readAndStoreLink,
};
