import { parseQuery, parseReminder } from '@save-search/text';
import type { AiService } from './aiService.ts';
import { createTextRecognizer } from './ocr/textRecognizer.ts';
import { extractReceipt } from './receipts/extractReceipt.ts';
import { createTagger } from './tagging/tagger.ts';

/** Runs OCR and the sentence encoder in this process's worker threads. Speech needs its own server. */
export function createLocalAiService(transcribeAudio: AiService['transcribeAudio']): AiService {
  const textRecognizer = createTextRecognizer();
  const tagger = createTagger();
  return {
    ...textRecognizer,
    ...tagger,
    extractReceipt,
    parseQuery,
    parseReminder,
    transcribeAudio,
    async close() {
      await Promise.all([textRecognizer.close(), tagger.close()]);
    },
  };
}
