import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { WordBox } from '@save-search/contract';
import type { RecognizedText } from '../../../src/adapters/ai/aiService.ts';

const JPEG_QUALITY = 88;

export interface DrawnImage {
  jpeg: Buffer;
  /** What an OCR without errors would return. */
  recognizedText: RecognizedText;
}

export interface TextCanvas {
  context: SKRSContext2D;
  /** Draws with the context's font and transform, and records the words. Texts with the same `y` form one line. */
  drawText(text: string, x: number, y: number, alignment?: keyof typeof ALIGNMENT_OFFSETS): void;
  encodeImage(): Promise<DrawnImage>;
}

const ALIGNMENT_OFFSETS = { left: 0, center: 0.5, right: 1 };

export function createTextCanvas(width: number, height: number): TextCanvas {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  const textsByBaseline = new Map<number, string[]>();
  const wordBoxes: WordBox[] = [];

  function measureWord(text: string, x: number, y: number): WordBox {
    const metrics = context.measureText(text);
    const corner = context.getTransform().transformPoint({ x, y: y - metrics.actualBoundingBoxAscent });
    return {
      text,
      left: corner.x / width,
      top: corner.y / height,
      width: metrics.width / width,
      height: (metrics.actualBoundingBoxAscent + metrics.actualBoundingBoxDescent) / height,
    };
  }

  return {
    context,
    drawText(text, x, y, alignment = 'left') {
      const startX = x - context.measureText(text).width * ALIGNMENT_OFFSETS[alignment];
      context.fillText(text, startX, y);
      textsByBaseline.set(y, [...(textsByBaseline.get(y) ?? []), text]);
      const endX = startX + context.measureText(text).width;
      for (const word of text.matchAll(/\S+/g)) {
        wordBoxes.push(measureWord(word[0], endX - context.measureText(text.slice(word.index)).width, y));
      }
    },
    async encodeImage() {
      const text = [...textsByBaseline.values()].map((texts) => texts.join(' ')).join('\n');
      return {
        jpeg: await canvas.encode('jpeg', JPEG_QUALITY),
        recognizedText: { text, alternateTexts: [], wordBoxes },
      };
    },
  };
}
