import type { Locale } from '@save-search/contract';
import type { RecognitionOptions, RecognizedText } from '../aiService.ts';
import { findUprightRotation } from './findUprightRotation.ts';
import type { GreyscaleImage } from './greyscaleImage.ts';
import type { OcrEngine } from './ocrEngine.ts';
import { FIRST_PASS, FURTHER_PASSES, type PassInput, type PassResult, type RecognizeLines, runPass } from './passes.ts';
import type { SerialQueue } from './serialQueue.ts';
import { splitImage } from './splitImage.ts';
import type { TextLayout } from './textLayout.worker.ts';
import { decodeImage } from './transformImage.ts';

/** After a pass with this share of confident characters, as screenshots have, another finds nothing new. */
const COMPLETE_PASS_CONFIDENT_SHARE = 0.97;

export interface OcrThreads {
  analyzeTextLayout(image: GreyscaleImage): Promise<TextLayout | null>;
  /** Admits one image at a time up to its first pass, so that the engines do not alternate between languages. */
  firstPassQueue: SerialQueue;
  /** Runs no further passes, so a new photo never waits for the refinement of earlier ones. */
  firstPassEngine: OcrEngine;
  furtherPassEngine: OcrEngine;
}

export async function recognizeText(
  threads: OcrThreads,
  file: Buffer,
  { locale, onFirstPass }: RecognitionOptions,
): Promise<RecognizedText> {
  const firstPass = await threads.firstPassQueue.enqueueTask(() => runFirstPass(threads, file, locale));
  if (!firstPass) {
    return combinePasses([]);
  }

  const passes = [firstPass.result];
  if (!isComplete(firstPass.result)) {
    await onFirstPass?.(combinePasses(passes));
  }

  const recognizeLines: RecognizeLines = (image, segmentationMode) =>
    threads.furtherPassEngine.recognizeLines({ image, locale, segmentationMode });
  for (const settings of FURTHER_PASSES) {
    if (!passes.some(isComplete)) {
      passes.push(await runPass(settings, firstPass.input, recognizeLines));
    }
  }
  return combinePasses(passes);
}

/** Returns null for an image without text. */
async function runFirstPass(
  { analyzeTextLayout, firstPassEngine, furtherPassEngine }: OcrThreads,
  file: Buffer,
  locale: Locale,
): Promise<{ input: PassInput; result: PassResult } | null> {
  const original = await decodeImage(file);
  const listIdleEngines = (): OcrEngine[] => [firstPassEngine, furtherPassEngine].filter((engine) => engine.isIdle());
  // After an idle period, the three threads start together.
  const [layout] = await Promise.all([
    analyzeTextLayout(original),
    ...listIdleEngines().map((engine) => engine.loadLanguages(locale)),
  ]);
  if (!layout) {
    return null;
  }

  const recognizeOnIdleEngine: RecognizeLines = (image, segmentationMode) => {
    const [engine = firstPassEngine] = listIdleEngines();
    return engine.recognizeLines({ image, locale, segmentationMode });
  };
  const images = { original, flattened: layout.flattenedImage, masked: layout.maskedImage };
  const rotationDegrees = await findUprightRotation(layout, images, recognizeOnIdleEngine);
  if (rotationDegrees === null) {
    return null;
  }

  const input = { images, area: layout.body, rotationDegrees };
  return { input, result: await runPass(FIRST_PASS, input, splitAcrossThreads(recognizeOnIdleEngine)) };
}

/** Returns a function that recognizes the upper and lower half of an image concurrently. */
function splitAcrossThreads(recognizeLines: RecognizeLines): RecognizeLines {
  return async (image, segmentationMode) => {
    const linesByBand = await Promise.all(
      splitImage(image).map(async (band) => {
        const lines = await recognizeLines(band.image, segmentationMode);
        return lines.map((words) =>
          words.map((word) => ({ ...word, box: { ...word.box, top: word.box.top + band.top } })),
        );
      }),
    );
    return linesByBand.flat();
  };
}

function isComplete({ confidentCharacterCount, characterCount }: PassResult): boolean {
  return confidentCharacterCount > COMPLETE_PASS_CONFIDENT_SHARE * characterCount;
}

function combinePasses(passes: PassResult[]): RecognizedText {
  const [best, ...others] = passes
    .filter(({ text }) => text !== '')
    .sort((first, second) => second.confidentCharacterCount - first.confidentCharacterCount);
  return { text: best?.text ?? '', alternateTexts: others.map(({ text }) => text), wordBoxes: best?.wordBoxes ?? [] };
}
