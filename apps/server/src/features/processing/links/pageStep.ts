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

/** Makes the text searchable, downloads the images, and returns the columns that are not stored yet. */
export async function storeLinkContent(
  context: StepContext,
  { imageUrl, archive, ...columns }: LinkContent,
): Promise<StepResult> {
  if (!imageUrl && !archive) {
    return columns;
  }

  await storeResult(context, columns);
  const thumbnail = imageUrl ? await downloadThumbnail(context, imageUrl) : undefined;
  return { ...thumbnail, archiveKey: archive ? await writeArchive(context, archive) : undefined };
}

/** A link's pending file is the HTML that the extension captured. It can hold private data, so it is not kept. */
export const pageStep: Step = {
  name: 'page',
  consumesPendingFile: true,
  runStep: async (context) => storeLinkContent(context, await readLink(context)),
};
