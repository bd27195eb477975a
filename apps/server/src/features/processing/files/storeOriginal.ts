import { findPendingFile, ORIGINAL_FILE_NAME, writeItemFile } from '../itemFiles.ts';
import type { Step } from '../step.ts';

/** The item stays `received`, and its bytes stay in the database, until the media store has them. */
export const storeOriginalStep: Step = {
  name: 'original',
  consumesPendingFile: true,
  async runStep(context) {
    const content = await findPendingFile(context);
    // A file that was downloaded for a link is already in the media store.
    const mediaKey = content && (await writeItemFile(context, ORIGINAL_FILE_NAME, content));
    return { status: 'processing', mediaKey };
  },
};
