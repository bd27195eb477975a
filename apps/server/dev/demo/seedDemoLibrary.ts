import type { AiService, RecognizedText } from '../../src/adapters/ai/aiService.ts';
import type { User } from '../../src/database/tables/accounts.ts';
import { saveItems } from '../../src/features/items/saveItem.ts';
import { processItem } from '../../src/features/processing/processItem.ts';
import type { Services } from '../../src/services.ts';
import { createCachingExtractor } from './cachingExtractor.ts';
import { buildDemoDrafts, type DemoDraft } from './demoDrafts.ts';
import { createDemoPageFetcher } from './demoPageFetcher.tsx';
import { transcribeDemoAudio } from './demoTranscriber.ts';
import { removeEnqueuedJobs } from './enqueuedJobs.ts';

const NO_TEXT: RecognizedText = { text: '', alternateTexts: [], wordBoxes: [] };

/** Returns the known text of `demoDrafts` and loads no model. */
function createDemoAiService(ai: AiService, demoDrafts: DemoDraft[]): AiService {
  return {
    ...ai,
    recognizeText: async (image) =>
      demoDrafts.find(({ draft }) => draft.pendingFile?.equals(image))?.recognizedText ?? NO_TEXT,
    transcribeAudio: transcribeDemoAudio,
    suggestTags: async () => [],
    embedText: async () => null,
  };
}

/**
 * Gives `user` the demo library for a screenshot or a test, and resolves when every item is ready. It bypasses the job
 * queue and the models, so the items have no embeddings and no AI tags. `getDemoItemId` returns an item's ID.
 */
export async function seedDemoLibrary(services: Services, user: User): Promise<void> {
  const now = services.clock.getNow();
  const demoDrafts = await buildDemoDrafts(user, now);
  const drafts = demoDrafts.map(({ draft }) => draft);
  await services.database.transaction().execute(async (transaction) => {
    await saveItems(transaction, user, drafts, now);
    await removeEnqueuedJobs(transaction);
  });

  const demoServices = {
    ...services,
    ai: createDemoAiService(services.ai, demoDrafts),
    extractor: createCachingExtractor(services.extractor),
    pageFetcher: createDemoPageFetcher(services.pageFetcher),
  };
  await Promise.all(drafts.map((draft) => processItem(demoServices, { ownerId: user.id, itemId: draft.id }, 1)));
}
