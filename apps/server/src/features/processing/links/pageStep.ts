import { writeThumbnail } from '../itemFiles.ts';
import type { Step, StepContext, StepResult } from '../step.ts';
import { storeResult } from '../storeResult.ts';
import { writeArchive } from './archives.ts';
import { readLink } from './readLink.ts';
import { downloadImage } from './remoteImages.ts';

const THUMBNAIL_TIMEOUT_MS = 10_000;

function downloadThumbnail(context: StepContext, url: string): Promise<StepResult | undefined> {
  const signal = AbortSignal.timeout(THUMBNAIL_TIMEOUT_MS);
  return downloadImage(context, { url, signal }, (image) => writeThumbnail(context, image));
}

/** A link's pending file is the HTML that the extension captured. It can hold private data, so it is not kept. */
export const pageStep: Step = {
  name: 'page',
  consumesPendingFile: true,
  async runStep(context) {
    const { imageUrl, archive, ...columns } = await readLink(context);
    if (!imageUrl && !archive) {
      return columns;
    }

    await storeResult(context, columns);
    const thumbnail = imageUrl ? await downloadThumbnail(context, imageUrl) : undefined;
    return { ...thumbnail, archiveKey: archive && (await writeArchive(context, archive)) };
  },
};
