import type { WordBox } from '@save-search/contract';
import type { GreyscaleImage } from './greyscaleImage.ts';
import type { RecognizedLine, SegmentationMode } from './ocrEngine.ts';
import { assembleRows, countCharacters, countConfidentCharacters } from './recognizedLines.ts';
import type { TextArea } from './textLayout.worker.ts';
import { limitScale, locateWord, transformImage } from './transformImage.ts';

interface PassSettings {
  source: 'flattened' | 'masked' | 'original';
  segmentationMode: SegmentationMode;
  /** The image is scaled so that its typical glyph has this height. */
  glyphHeightPx: number;
  /** A blur joins the dots of thermal and dot-matrix print. */
  blurSigma?: number;
}

export const SAMPLE_PASS: PassSettings = {
  source: 'flattened',
  segmentationMode: 'SINGLE_BLOCK',
  glyphHeightPx: 24,
  blurSigma: 0.8,
};

export const FIRST_PASS: PassSettings = {
  source: 'flattened',
  segmentationMode: 'SPARSE_TEXT',
  glyphHeightPx: 24,
  blurSigma: 0.8,
};

/** Their settings differ from those of the first pass, so that their errors differ too. */
export const FURTHER_PASSES: PassSettings[] = [
  { source: 'masked', segmentationMode: 'SINGLE_BLOCK', glyphHeightPx: 26 },
  { source: 'original', segmentationMode: 'SINGLE_BLOCK', glyphHeightPx: 24 },
];

export type RecognizeLines = (image: GreyscaleImage, segmentationMode: SegmentationMode) => Promise<RecognizedLine[]>;

export interface PassInput {
  images: Record<PassSettings['source'], GreyscaleImage>;
  area: TextArea;
  rotationDegrees: number;
}

export interface PassResult {
  text: string;
  wordBoxes: WordBox[];
  characterCount: number;
  confidentCharacterCount: number;
}

export async function runPass(
  settings: PassSettings,
  { images, area, rotationDegrees }: PassInput,
  recognizeLines: RecognizeLines,
): Promise<PassResult> {
  const source = images[settings.source];
  const scale = limitScale(settings.glyphHeightPx / area.glyphHeight, area.region);
  const transform = { region: area.region, scale, rotationDegrees };
  const transformed = await transformImage(source, transform, settings.blurSigma);
  const lines = await recognizeLines(transformed, settings.segmentationMode);

  const rows = assembleRows(lines);
  return {
    text: rows.map((words) => words.map((word) => word.text).join(' ')).join('\n'),
    wordBoxes: rows.flat().map((word) => locateWord(word, transform, { source, transformed })),
    characterCount: countCharacters(lines.flat()),
    confidentCharacterCount: countConfidentCharacters(lines.flat()),
  };
}
