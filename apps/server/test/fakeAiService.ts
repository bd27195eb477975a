import type { AiService } from '../src/adapters/ai/aiService.ts';
import { createLocalAiService } from '../src/adapters/ai/localAiService.ts';

/** Returns canned output for the methods that need a model. The rule-based methods are the production ones. */
export function createFakeAiService(): AiService {
  return {
    ...createLocalAiService(async () => 'Call the landlord on Monday'),
    recognizeText: async () => ({ text: '', alternateTexts: [], wordBoxes: [] }),
    suggestTags: async () => [],
    embedText: async () => null,
  };
}
