/** A range of the user's text. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Token extends Span {
  value: string;
}

/** A URL, a hashtag, a number ("18:30", "3/4"), a word ("demain", "d'") or "@". */
const TOKEN_PATTERN = /https?:\/\/\S+|#\S+|\p{Nd}+(?:[:./-]\p{Nd}+)*|[\p{L}\p{M}]+['’]?|@/gu;
/** Latin accents, Arabic vowel marks and the Devanagari nukta, after decomposition: the acute of "é". */
const DIACRITIC_PATTERN = /[\u0300-\u036f]|[\u064b-\u065f]|\u093c/g;
/** Arabic-Indic and Devanagari digits, each in the order of their values. */
const NATIVE_DIGITS = '٠١٢٣٤٥٦٧٨٩०१२३४५६७८९';
const NATIVE_DIGIT_PATTERN = new RegExp(`[${NATIVE_DIGITS}]`, 'g');

function normalizeWord(word: string): string {
  return word
    .normalize('NFKD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(NATIVE_DIGIT_PATTERN, (digit) => String(NATIVE_DIGITS.indexOf(digit) % 10))
    .replace('’', "'")
    .toLowerCase();
}

export function splitTokens(text: string): Token[] {
  return [...text.matchAll(TOKEN_PATTERN)].map((match) => ({
    value: normalizeWord(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}
