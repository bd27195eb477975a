import { deriveTitle } from '@save-search/text';
import type { RecognizedText } from '../../../adapters/ai/aiService.ts';
import { UnreadableFileError } from '../../../adapters/extraction/contentExtractor.ts';
import { readOriginal, writeThumbnail } from '../itemFiles.ts';
import type { Step, StepContext, StepResult } from '../step.ts';
import { storeResult } from '../storeResult.ts';
import { findReceiptTitle } from './itemReceipt.ts';

/** An image that cannot be decoded becomes a document, so that the app offers it as a file. */
async function createThumbnail(context: StepContext): Promise<StepResult> {
  try {
    return await writeThumbnail(context, await readOriginal(context));
  } catch (error) {
    if (error instanceof UnreadableFileError && error.code === 'file_corrupt') {
      return { type: 'document', title: context.item.fileName ?? '' };
    }
    throw error;
  }
}

function toStepResult(context: StepContext, { text, alternateTexts, wordBoxes }: RecognizedText): StepResult {
  const columns = { ocrText: text, ocrAlternateTexts: alternateTexts, wordBoxes };
  // The first line of a photo is often a single word or a status bar, so the title continues past it.
  const firstWords = deriveTitle(text.replaceAll('\n', ' '));
  return { ...columns, title: findReceiptTitle(context, columns) ?? firstWords };
}

async function recognizeText(context: StepContext): Promise<StepResult> {
  const recognizedText = await context.services.ai.recognizeText(await readOriginal(context), {
    locale: context.user.locale,
    async onFirstPass({ text, wordBoxes }) {
      await storeResult(context, { ocrText: text, wordBoxes });
    },
  });
  return toStepResult(context, recognizedText);
}

export const PHOTO_STEPS: Step[] = [
  { name: 'thumbnail', runStep: createThumbnail },
  { name: 'ocr', runStep: recognizeText },
];
