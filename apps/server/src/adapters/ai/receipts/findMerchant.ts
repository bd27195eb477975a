import { distance } from 'fastest-levenshtein';
import { TAX_LABELS } from './data/amountLabels.ts';
import { CHECKOUT_WORDS, DATE_LABELS, DOCUMENT_TITLES } from './data/documentWords.ts';
import {
  BUSINESS_TYPES,
  CUSTOMER_LABELS,
  LEGAL_FORMS,
  MERCHANT_PREFIXES,
  CONTACT_WORDS,
  STREET_WORDS,
} from './data/merchantWords.ts';
import { compilePhrases, countWords, normalizeText, type Reading } from './receiptText.ts';
import { tallyVotes, type Vote } from './votes.ts';

const HEADER_LINE_COUNT = 8;
/** Each name-like line of the header has this fraction of the previous one's weight. */
const POSITION_DECAY = 0.55;
const LEGAL_FORM_WEIGHT = 0.5;
const BUSINESS_TYPE_WEIGHT = 0.3;
const PREFIXED_NAME_WEIGHT = 0.6;
const MENTION_WEIGHT = 0.8;
/** Scales the weight of a line below the start of the address, which is more likely a district or a city. */
const BELOW_ADDRESS_FACTOR = 0.4;
/** Names with this edit similarity are readings of the same line. */
const MIN_SIMILARITY = 0.7;
const MIN_LETTER_SHARE = 0.6;
const MAX_NAME_WORD_COUNT = 9;
/** A logo or a texture is often read as a few letters, so the weight grows with the length up to this. */
const FULL_WEIGHT_NAME_LENGTH = 5;

const LEGAL_FORM = compilePhrases(LEGAL_FORMS);
const BUSINESS_TYPE = compilePhrases(BUSINESS_TYPES);
const GENERIC_WORDS = new RegExp(compilePhrases([...LEGAL_FORMS, ...BUSINESS_TYPES]), 'gu');
const STREET_WORD = compilePhrases(STREET_WORDS);
const CUSTOMER_LABEL = compilePhrases(CUSTOMER_LABELS);
const NON_NAME_WORD = compilePhrases([
  ...STREET_WORDS,
  ...CONTACT_WORDS,
  ...CHECKOUT_WORDS,
  ...DATE_LABELS,
  ...TAX_LABELS,
]);
const DOCUMENT_TITLE = compilePhrases(DOCUMENT_TITLES);
/** `Thank you for shopping at Corner Market!` */
const PREFIXED_NAME = new RegExp(`${compilePhrases(MERCHANT_PREFIXES).source}(?<name>.+)`, 'iu');
/** `12.50`, `14:05`, and postal codes and phone numbers. */
const DATA_NUMBER = /\d[.,:]\d\d|\d{4}/;
/** `81 Ludlow St`. */
const ABBREVIATED_STREET = /\d+ .+ (?:st|dr|ln|pl|ct|way|pkwy)\b/;
/** `shop.example.com`, `hello@example.de`. */
const WEB_ADDRESS = /www|@\p{L}|\.com\b/u;
const FIRST_LONG_WORD = /[\p{L}\p{M}]{4,}/u;
/** A registration or branch number after the name: `(519537-X)`, `#199`. */
const TRAILING_IDENTIFIER = /(?:[({]+[^)]*\d{3}|# ?\d).*$/;
const EDGE_PUNCTUATION = /^[^\p{L}\p{N}&]+|[^\p{L}\p{M}\p{N}.)&]+$/gu;
const LETTERS = /[\p{L}\p{M}]/gu;

/** Returns the name, as printed, that the readings agree on most. */
export function findMerchant(readings: Reading[]): string | null {
  const votes = readings.flatMap((reading) => [...voteByHeader(reading), ...voteByPrefix(reading)]);
  const names = [...new Set(votes.map(({ value }) => value))];
  const supportingVotes = names.flatMap((name) =>
    votes.map(({ value, weight }) => ({ value: name, weight: weight * getSupport(name, value) })),
  );
  return tallyVotes(supportingVotes)[0]?.value ?? null;
}

function voteByHeader(reading: Reading): Vote<string>[] {
  const header = reading.slice(0, HEADER_LINE_COUNT);
  const customerIndex = header.findIndex(({ normalized }) => CUSTOMER_LABEL.test(normalized));
  const lines = (customerIndex < 0 ? header : header.slice(0, customerIndex)).map(({ original }) =>
    cleanName(original),
  );
  const names = joinContinuations(lines);
  const addressIndex = names.findIndex(isAddress);

  return names.filter(isNameLike).map((name, index) => {
    const isBelowAddress = addressIndex >= 0 && names.indexOf(name) > addressIndex;
    const weight = weighName(name, index) + (isMentioned(name, reading) ? MENTION_WEIGHT : 0);
    return { value: name, weight: isBelowAddress ? weight * BELOW_ADDRESS_FACTOR : weight };
  });
}

function isAddress(line: string): boolean {
  const normalized = normalizeText(line);
  return ABBREVIATED_STREET.test(normalized) || (STREET_WORD.test(normalized) && /\d/.test(normalized));
}

/** Whether a web address or a greeting repeats the first word of `name`. */
function isMentioned(name: string, reading: Reading): boolean {
  const word = FIRST_LONG_WORD.exec(normalizeText(name).replace(GENERIC_WORDS, ''))?.[0];
  const mentions = reading.filter(({ normalized }) => WEB_ADDRESS.test(normalized) || PREFIXED_NAME.test(normalized));
  return word !== undefined && mentions.some(({ normalized }) => normalized.includes(word));
}

function voteByPrefix(reading: Reading): Vote<string>[] {
  const name = cleanName(reading.find(({ original }) => PREFIXED_NAME.test(original))?.original ?? '');
  return isNameLike(name) ? [{ value: name, weight: PREFIXED_NAME_WEIGHT }] : [];
}

function cleanName(line: string): string {
  const name = PREFIXED_NAME.exec(line)?.groups?.name ?? line;
  return name.replace(TRAILING_IDENTIFIER, '').replace(EDGE_PUNCTUATION, '');
}

/** Appends a line such as `& Sons` or `Trading Ltd` to the line above it. */
function joinContinuations(lines: string[]): string[] {
  const names: string[] = [];
  for (const line of lines) {
    const isContinuation = line.startsWith('&') || (isGeneric(line) && LEGAL_FORM.test(normalizeText(line)));
    names.push(isContinuation && names.length > 0 ? `${names.pop()} ${line}` : line);
  }
  return names;
}

/** True for `Restaurant & Bar`, which describes the merchant without naming it. */
function isGeneric(name: string): boolean {
  return countWords(normalizeText(name).replace(GENERIC_WORDS, '')) === 0;
}

function isNameLike(name: string): boolean {
  const normalized = normalizeText(name);
  const letterCount = name.match(LETTERS)?.length ?? 0;
  if (
    letterCount < 2 ||
    letterCount < MIN_LETTER_SHARE * name.replaceAll(' ', '').length ||
    countWords(name) > MAX_NAME_WORD_COUNT
  ) {
    return false;
  }
  if (DATA_NUMBER.test(normalized) || DOCUMENT_TITLE.test(normalized) || isAddress(name)) {
    return false;
  }
  // `Mill Street Bakery` is a name and `Server: Bar` is not.
  return !NON_NAME_WORD.test(normalized) || (BUSINESS_TYPE.test(normalized) && !/[\d:]/.test(normalized));
}

function weighName(name: string, index: number): number {
  const normalized = normalizeText(name);
  const legalFormWeight = LEGAL_FORM.test(normalized) ? LEGAL_FORM_WEIGHT : 0;
  const businessTypeWeight = BUSINESS_TYPE.test(normalized) && !isGeneric(name) ? BUSINESS_TYPE_WEIGHT : 0;
  const lengthFactor = Math.min(1, name.length / FULL_WEIGHT_NAME_LENGTH);
  return POSITION_DECAY ** index * lengthFactor + legalFormWeight + businessTypeWeight;
}

/** Returns the edit similarity of two names, or 0 if it is below `MIN_SIMILARITY`. */
function getSupport(firstName: string, secondName: string): number {
  const [first, second] = [normalizeText(firstName), normalizeText(secondName)];
  const similarity = 1 - distance(first, second) / Math.max(first.length, second.length);
  return similarity >= MIN_SIMILARITY ? similarity : 0;
}
