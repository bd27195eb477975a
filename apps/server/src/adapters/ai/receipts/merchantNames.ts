import { TAX_LABELS } from './data/amountLabels.ts';
import { CHECKOUT_WORDS, DATE_LABELS, DOCUMENT_TITLES } from './data/documentWords.ts';
import { BUSINESS_TYPES, CONTACT_WORDS, LEGAL_FORMS, MERCHANT_PREFIXES, STREET_WORDS } from './data/merchantWords.ts';
import { compilePhrases, countWords, normalizeText } from './receiptText.ts';

const MIN_LETTER_COUNT = 2;
const MIN_LETTER_SHARE = 0.6;
const MAX_NAME_WORD_COUNT = 9;

export const LEGAL_FORM = compilePhrases(LEGAL_FORMS);
export const BUSINESS_TYPE = compilePhrases(BUSINESS_TYPES);
/** `Thank you for shopping at Corner Market!` */
export const PREFIXED_NAME = new RegExp(`${compilePhrases(MERCHANT_PREFIXES).source}(?! us\\b)(?<name>.+)`, 'iu');

const GENERIC_WORDS = new RegExp(compilePhrases([...LEGAL_FORMS, ...BUSINESS_TYPES]), 'gu');
const NON_NAME_WORD = compilePhrases([
  ...STREET_WORDS,
  ...CONTACT_WORDS,
  ...CHECKOUT_WORDS,
  ...DATE_LABELS,
  ...TAX_LABELS,
]);
const DOCUMENT_TITLE = compilePhrases(DOCUMENT_TITLES);
const STREET_WORD = compilePhrases(STREET_WORDS);
/** `12 Mill St`, `4300 North Loop`, `10115 Berlin`. */
const NUMBERED_ADDRESS = /\d+ .+ (?:st|dr|ln|pl|ct|way|pkwy)\b|^\d{4,5} \p{L}/u;
/** `12.50`, `Cashier: Ana`, postal codes and phone numbers. */
const FIELD_OR_NUMBER = /\d[.,]\d\d|\d{4}|:/;
/** A registration or branch number before or after the name: `(123456-X)`, `#204`. */
const IDENTIFIER = /^# ?\d+|(?:[({]+[^)]*\d{3}|# ?\d).*$/g;
/** The asterisks and spaces of `*** Corner Market ***`. */
const EDGE_PUNCTUATION = /^[^\p{L}\p{N}&]+|[^\p{L}\p{M}\p{N}.)&]+$/gu;
const LETTERS = /[\p{L}\p{M}]/gu;

/** Removes the greeting, numbers and punctuation around a name. */
export function cleanName(line: string): string {
  const name = PREFIXED_NAME.exec(line)?.groups?.name ?? line;
  return name.replace(IDENTIFIER, '').replace(EDGE_PUNCTUATION, '');
}

/** Returns the normalized name without legal forms and business types. */
export function removeGenericWords(name: string): string {
  return normalizeText(name).replace(GENERIC_WORDS, '');
}

/** True for `Restaurant & Bar`, which describes the merchant without naming it. */
export function isGenericName(name: string): boolean {
  return countWords(removeGenericWords(name)) === 0;
}

function isAddress(line: string): boolean {
  const normalized = normalizeText(line);
  return NUMBERED_ADDRESS.test(normalized) || (STREET_WORD.test(normalized) && /\d/.test(normalized));
}

export function isNameLike(name: string): boolean {
  const normalized = normalizeText(name);
  if (!isMostlyLetters(name) || countWords(name) > MAX_NAME_WORD_COUNT) {
    return false;
  }
  if (FIELD_OR_NUMBER.test(normalized) || DOCUMENT_TITLE.test(normalized) || isAddress(name)) {
    return false;
  }
  // `Mill Street Bakery` is a name despite its street word.
  return !NON_NAME_WORD.test(normalized) || BUSINESS_TYPE.test(normalized.replace(NON_NAME_WORD, ''));
}

/** Also true for `Mill Street`, whose number is on the next line. */
export function isAddressStart(line: string): boolean {
  return isAddress(line) || (STREET_WORD.test(normalizeText(line)) && !isNameLike(line));
}

function isMostlyLetters(name: string): boolean {
  const letterCount = name.match(LETTERS)?.length ?? 0;
  return letterCount >= MIN_LETTER_COUNT && letterCount >= MIN_LETTER_SHARE * name.replaceAll(' ', '').length;
}
