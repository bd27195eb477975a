import type { RecognizedLine, RecognizedWord } from './ocrEngine.ts';
import { getBounds, getCenter, getVerticalOverlap, type Rectangle, transposeRectangle } from './rectangle.ts';
import { getSum } from './statistics.ts';

/** Tesseract rarely gives texture or upside-down text this confidence. */
const HIGH_CONFIDENCE = 80;
/** Specks are read as single letters and punctuation, so a short word needs this confidence. */
const MIN_SHORT_WORD_CONFIDENCE = 45;
/** A row is noise unless a long word or a number in it has this confidence, or a shorter word has a high one. */
const MIN_ROW_CONFIDENCE = 45;
const LONG_WORD_LENGTH = 3;
/** As a fraction of the smaller segment. */
const MIN_ROW_OVERLAP = 0.5;

const WORD_CHARACTERS = /[\p{L}\p{M}\p{N}]/gu;
const CURRENCY_SIGN = /\p{Sc}/u;
/** Tesseract reads the edges of the paper and of tables as these. */
const EDGE_ARTIFACT = /^[|_~\\]*$/;
const ARABIC_LETTER = /\p{Script=Arabic}/u;

interface Segment {
  words: RecognizedLine;
  box: Rectangle;
}

/** Counts the letters and digits of the words that are long enough not to be noise. */
export function countCharacters(words: RecognizedWord[]): number {
  return getSum(words.map(getWordLength).filter((length) => length >= LONG_WORD_LENGTH));
}

export function countConfidentCharacters(words: RecognizedWord[]): number {
  return countCharacters(words.filter((word) => word.confidence >= HIGH_CONFIDENCE));
}

/** Drops noise, and joins the segments that Tesseract found side by side, such as a label and its amount. */
export function assembleRows(lines: RecognizedLine[]): RecognizedLine[] {
  const segments = lines
    .map((words) => words.filter(isPlausibleWord))
    .filter((words) => words.length > 0)
    .map((words) => ({ words, box: getBounds(words.map((word) => word.box)) }));
  return groupSegmentsByRow(segments).map(joinSegments).filter(isPlausibleRow);
}

function groupSegmentsByRow(segments: Segment[]): Segment[][] {
  const rows: Segment[][] = [];
  for (const segment of segments.toSorted((first, second) => getCenter(first.box).y - getCenter(second.box).y)) {
    const row = rows.at(-1);
    if (row && fitsRow(segment.box, row)) {
      row.push(segment);
    } else {
      rows.push([segment]);
    }
  }
  return rows;
}

function fitsRow(box: Rectangle, row: Segment[]): boolean {
  const isLevel = row.some((segment) => getVerticalOverlap(segment.box, box) >= MIN_ROW_OVERLAP);
  const isStacked = row.some(
    (segment) => getVerticalOverlap(transposeRectangle(segment.box), transposeRectangle(box)) >= MIN_ROW_OVERLAP,
  );
  return isLevel && !isStacked;
}

function joinSegments(row: Segment[]): RecognizedLine {
  const leftToRight = row.toSorted((first, second) => first.box.left - second.box.left).map(({ words }) => words);
  const isRightToLeft = leftToRight.flat().some((word) => ARABIC_LETTER.test(word.text));
  return (isRightToLeft ? leftToRight.toReversed() : leftToRight).flat();
}

function isPlausibleWord(word: RecognizedWord): boolean {
  if (getWordLength(word) >= LONG_WORD_LENGTH || CURRENCY_SIGN.test(word.text)) {
    return true;
  }
  return word.confidence >= MIN_SHORT_WORD_CONFIDENCE && !EDGE_ARTIFACT.test(word.text);
}

function isPlausibleRow(words: RecognizedLine): boolean {
  return words.some((word) => {
    const length = getWordLength(word);
    return length > 1 && word.confidence >= (length >= LONG_WORD_LENGTH ? MIN_ROW_CONFIDENCE : HIGH_CONFIDENCE);
  });
}

function getWordLength({ text }: RecognizedWord): number {
  return text.match(WORD_CHARACTERS)?.length ?? 0;
}
