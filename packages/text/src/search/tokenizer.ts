import { foldNonAsciiRun, NON_ASCII_RUN } from '../foldCaseAndAccents.ts';
import { truncateText } from '../shortenText.ts';

const MAX_WORD_LENGTH = 64;

/** Characters that are each one word: emoji, "½", and the scripts of Chinese and Japanese, which use no spaces. */
export const STANDALONE = String.raw`[\p{Extended_Pictographic}\p{No}\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]`;
const STANDALONE_CHARACTER = new RegExp(String.raw`${STANDALONE}\p{M}*`, 'gu');
/** The soft hyphen, the Arabic tatweel and zero-width joiners. */
const LAYOUT_CHARACTER = /[\u00ad\u0640\u2060\u200c\u200d]/g;
/** Examples: "—", "¿", "€". */
const SEPARATOR = /[^\p{L}\p{M}\p{N}\p{Extended_Pictographic}'.,-]/gu;

/** Equivalences that Unicode decomposition does not give. */
const REPLACEMENTS = new Map([
  ...Object.entries({ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' }),
  // Alef maksura is yeh, teh marbuta is heh, and candrabindu is anusvara.
  ...Object.entries({ '\u0649': '\u064a', '\u0629': '\u0647', '\u0901': '\u0902' }),
]);
const REPLACED_CHARACTER = new RegExp([...REPLACEMENTS.keys()].join('|'), 'g');

/** Examples: "18,40", "1.234,50", "14.06.2026". */
const PUNCTUATED_NUMBER = /(?<!\d)\d+(?:[.,]\d+)+/g;
/** Examples: "45.000", "1,234.50", "1,23,456". */
const GROUPED_NUMBER = /^[1-9]\d{0,2}(?:[.,]\d{2,3})*[.,]\d{3}(?:[.,]\d{1,2})?$/;
/** Matches the comma of "1,234.50". */
const GROUP_SEPARATOR = /[.,](?!\d{1,2}$)/g;

/** After `foldCharacters`, every character outside ASCII belongs to a word. */
const WORD_CHARACTER = String.raw`[A-Za-z0-9\u0080-\uffff]`;
/** Examples: "cafe", "18.40". */
const WORD = new RegExp(String.raw`${WORD_CHARACTER}+(?:(?<=\d)\.\d${WORD_CHARACTER}*)?`, 'g');
/** Examples: "wi-fi", "McDonald's", "H&M", "node.js". */
const CONNECTED_WORDS = new RegExp(
  String.raw`(?<!${WORD_CHARACTER})${WORD_CHARACTER}+(?:(?:['&-]|\.(?!\d))${WORD_CHARACTER}+)+`,
  'g',
);
/** Matches the hyphen of "wi-fi". */
const CONNECTOR = /['&.,-]/g;
/** Examples: "RentalAgreement", "invoice2025", "250g", "18.40". */
const MIXED_WORD = /(?<![A-Za-z0-9])[A-Za-z0-9]*?(?:[a-z][A-Z]|[A-Za-z]\d|\d[A-Za-z]|\d\.\d)(?:[A-Za-z0-9]|\.\d)*/g;
/** Matches "Rental", "Agreement" and "2025" in "RentalAgreement2025". */
const MIXED_WORD_PART = /[A-Z]*[a-z]+|[A-Z]+|\d+(?:\.\d+)?/g;
/** Matches ".40" in "18.40". */
const FRACTION = /\.\d+$/;

function foldSearchedRun(run: string): string {
  return foldNonAsciiRun(run.replace(STANDALONE_CHARACTER, ' $& '))
    .replace(LAYOUT_CHARACTER, '')
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS.get(character) ?? character)
    .replace(SEPARATOR, ' ');
}

/** Removes accents and other distinctions that users do not type. ASCII, its letter case included, is unchanged. */
export function foldCharacters(text: string): string {
  return text.replace(NON_ASCII_RUN, foldSearchedRun);
}

/** Writes an amount as "1234.50", and separates the parts of a date or version. */
function foldNumber(number: string): string {
  const parts = (GROUPED_NUMBER.test(number) ? number.replace(GROUP_SEPARATOR, '') : number).split(/[.,]/);
  return parts.join(parts.length === 2 ? '.' : ' ');
}

function foldText(text: string): string {
  return foldCharacters(text).replace(PUNCTUATED_NUMBER, foldNumber);
}

function splitFoldedText(foldedText: string): string[] {
  return (foldedText.toLowerCase().match(WORD) ?? []).map((word) => truncateText(word, MAX_WORD_LENGTH));
}

function joinConnectedWords(foldedText: string): string {
  return (foldedText.match(CONNECTED_WORDS) ?? []).join(' ').replace(CONNECTOR, '');
}

/** Returns "total 18.40 18" for "total18.40". */
function splitMixedWord(word: string): string {
  const parts = new Set<string>();
  for (const part of word.match(MIXED_WORD_PART) ?? []) {
    parts.add(part).add(part.replace(FRACTION, ''));
  }
  parts.delete(word);
  return [...parts].join(' ');
}

/** Returns the normalized words of `text` in order: "Café 18,40 €" gives "cafe" and "18.40". */
export function splitWords(text: string): string[] {
  return splitFoldedText(foldText(text));
}

/** Returns "wifi" for the word "fi" of the text "Wi-Fi in node.js". */
export function listJoinedForms(word: string, text: string): string[] {
  const groups: string[] = foldText(text).match(CONNECTED_WORDS) ?? [];
  const ownGroups = groups.filter((group) => splitFoldedText(group).includes(word));
  return splitFoldedText(joinConnectedWords(ownGroups.join(' ')));
}

/** Returns every word that finds `text`: those of `splitWords`, their joined forms, and the parts of mixed words. */
export function listSearchableWords(text: string): string[] {
  const foldedText = foldText(text);
  const mixedWordParts = (foldedText.match(MIXED_WORD) ?? []).map(splitMixedWord);
  return splitFoldedText(`${foldedText} ${joinConnectedWords(foldedText)} ${mixedWordParts.join(' ')}`);
}

/** A quick test for candidates: `compactText(text)` contains `compactWord(word)` for each searchable word of `text`. */
export function compactText(text: string): string {
  return foldCharacters(text).toLowerCase().replace(CONNECTOR, '');
}

export function compactWord(word: string): string {
  return word.replace(CONNECTOR, '');
}

export function countWordOccurrences(words: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const word of words) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return counts;
}
