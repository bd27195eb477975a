import type { Locale } from '@save-search/contract';

export const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200f';
const LETTER = /\p{L}/gu;
/** The Unicode blocks from Hebrew to Arabic Extended-A. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff]/;
const SAMPLE_LENGTH = 200;

type TextDirection = 'ltr' | 'rtl';

export function getTextDirection(locale: Locale): TextDirection {
  return locale === 'ar' ? 'rtl' : 'ltr';
}

/** Returns the direction of most of the first letters, because Arabic prose can start with a Latin name. */
export function detectTextDirection(text: string): TextDirection {
  const letters: string[] = text.slice(0, SAMPLE_LENGTH).match(LETTER) ?? [];
  const rightToLeftCount = letters.filter((letter) => RIGHT_TO_LEFT_CHARACTER.test(letter)).length;
  return rightToLeftCount > letters.length / 2 ? 'rtl' : 'ltr';
}

/** Joins the parts that are present, as in "PDF · 6 pages". */
export function joinMetaParts(parts: (string | null | false | 0)[]): string {
  const texts = parts.flatMap((part) => part || []);
  if (!texts.some((text) => RIGHT_TO_LEFT_CHARACTER.test(text))) {
    return texts.join(' · ');
  }
  // The marks order the parts from the right. A middle dot would read as the Arabic-Indic zero.
  return texts.map((text) => RIGHT_TO_LEFT_MARK + text).join('، ');
}

/** Keeps the order of `text` inside text of the other direction. Text without letters is left-to-right. */
export function isolateText(text: string): string {
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
