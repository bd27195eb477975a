import { foldCaseAndAccents } from '@save-search/text';

/** No receipt line is longer. The limit bounds the time of the regular expressions. */
const MAX_LINE_LENGTH = 300;
const WORDS = /[\p{L}\p{M}]{2,}/gu;
/** `22.40 ¢`: an amount in cents has no fraction, so the sign is a misread `€`. */
const MISREAD_EURO_SIGN = /(?<=[.,]\d\d ?)¢/g;
const REGEXP_SYNTAX = /[.*+?^${}()|[\]\\]/g;

/** The characters that OCR reads for a letter: `Tota1`, `2U ZAHLEN`, `Ant Due`. */
const OCR_CONFUSIONS: Record<string, string> = {
  d: '[do]',
  e: '[ea]',
  i: '[i1l]',
  l: '[l1i]',
  m: '[mn]',
  o: '[o0]',
  s: '[s5]',
  z: '[z2]',
};
/** In a shorter phrase, a confusion would match other words. */
const MIN_TOLERANT_PHRASE_LENGTH = 5;

export interface ReceiptLine {
  original: string;
  /** Lower case, without accents and with ASCII digits. All rules match against this form. */
  normalized: string;
}

/** The lines of one OCR pass, or of a PDF's text layer. */
export type Reading = ReceiptLine[];

export function parseReading(text: string): Reading {
  return text
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim().slice(0, MAX_LINE_LENGTH))
    .filter((line) => line !== '')
    .map((original) => ({ original, normalized: normalizeText(original) }));
}

export function normalizeText(text: string): string {
  return foldCaseAndAccents(text).replace(MISREAD_EURO_SIGN, '€');
}

/**
 * Compiles comma-separated phrases to a pattern that matches any of them as whole words of normalized text.
 * A space in a phrase is optional: `sub total` also matches `subtotal` and `sub-total`.
 */
export function compilePhrases(phraseLists: readonly string[]): RegExp {
  const alternatives = phraseLists
    .flatMap((phraseList) => phraseList.split(', '))
    .sort((first, second) => second.length - first.length)
    .map(compilePhrase);
  return new RegExp(`(?<![\\p{L}\\p{M}])(?:${alternatives.join('|')})(?![\\p{L}\\p{M}])`, 'u');
}

function compilePhrase(phrase: string): string {
  const source = normalizeText(phrase).replace(REGEXP_SYNTAX, '\\$&').replaceAll(' ', '[ .-]{0,2}');
  if (phrase.length < MIN_TOLERANT_PHRASE_LENGTH) {
    return source;
  }
  return source.replace(/[a-z]/g, (letter) => OCR_CONFUSIONS[letter] ?? letter);
}

export function countWords(line: string): number {
  return line.match(WORDS)?.length ?? 0;
}
