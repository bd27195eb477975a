import sharp from 'sharp';
import type { AiService } from '../aiService.ts';
import { createOcrEngine } from './ocrEngine.ts';

const PASS_TIMEOUT_MS = 60_000;
const MIN_WORD_CONFIDENCE = 40;

export function createTextRecognizer(): Pick<AiService, 'recognizeText' | 'close'> {
  const engine = createOcrEngine(PASS_TIMEOUT_MS);
  return {
    async recognizeText(file, { locale }) {
      const { data, info } = await sharp(file)
        .autoOrient()
        .flatten({ background: 'white' })
        .greyscale()
        .resize(1600, 1600, { fit: 'inside' })
        .raw()
        .toBuffer({ resolveWithObject: true });
      const { width, height } = info;
      const allLines = await engine.recognizeLines({
        image: { pixels: data, width, height },
        locale,
        segmentationMode: 'SINGLE_BLOCK',
      });
      const lines = allLines.map((line) => line.filter((word) => word.confidence >= MIN_WORD_CONFIDENCE));
      return {
        text: lines
          .map((line) => line.map((word) => word.text).join(' '))
          .join('\n')
          .trim(),
        alternateTexts: [],
        wordBoxes: lines
          .flat()
          .map(({ text, box }) => ({
            text,
            left: box.left / width,
            top: box.top / height,
            width: box.width / width,
            height: box.height / height,
          })),
      };
    },
    close: () => engine.close(),
  };
}
