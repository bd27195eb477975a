import { distance } from 'fastest-levenshtein';
import { CUSTOMER_LABELS } from './data/merchantWords.ts';
import {
  BUSINESS_TYPE,
  cleanName,
  isAddressStart,
  isGenericName,
  isNameLike,
  LEGAL_FORM,
  PREFIXED_NAME,
  removeGenericWords,
} from './merchantNames.ts';
import { compilePhrases, normalizeText, type Reading } from './receiptText.ts';
import { tallyVotes, type Vote } from './votes.ts';

const HEADER_LINE_COUNT = 8;
/** The header's first name-like line has the weight 1, and each further one this fraction of the previous one's. */
const POSITION_DECAY = 0.55;
const LEGAL_FORM_WEIGHT = 0.5;
const BUSINESS_TYPE_WEIGHT = 0.3;
const PREFIXED_NAME_WEIGHT = 0.6;
const MENTION_WEIGHT = 0.8;
/** Scales the weight of a line below the start of the address, which is more likely a city or a cashier. */
const BELOW_ADDRESS_FACTOR = 0.3;
/** A logo or a texture is often read as a few letters, so the weight grows with the length up to this. */
const FULL_WEIGHT_NAME_LENGTH = 5;
/** Names with this edit similarity are readings of the same line. */
const MIN_SIMILARITY = 0.7;

const CUSTOMER_LABEL = compilePhrases(CUSTOMER_LABELS);
/** `shop.example.com`, `hello@example.de`. */
const WEB_ADDRESS = /www|@\p{L}|\.com\b/u;
/** `corner` in `the corner`. */
const LONG_WORD = /[\p{L}\p{M}]{4,}/u;

/** Returns the name, as printed, that the readings agree on most. */
export function findMerchant(readings: Reading[]): string | null {
  const votes = readings.flatMap((reading) => [...voteByHeader(reading), ...voteByPrefix(reading)]);
  const names = [...new Set(votes.map(({ value }) => value))];
  const supportingVotes = names.flatMap((name) =>
    votes.map(({ value, weight }) => ({ value: name, weight: weight * computeNameSimilarity(name, value) })),
  );
  return tallyVotes(supportingVotes)[0]?.value ?? null;
}

function voteByHeader(reading: Reading): Vote<string>[] {
  const lines = joinContinuations(selectHeader(reading).map(({ original }) => cleanName(original)));
  const addressIndex = lines.findIndex(isAddressStart);
  // `Restaurant & Bar` ranks after every specific name.
  const names = lines
    .filter(isNameLike)
    .sort((first, second) => Number(isGenericName(first)) - Number(isGenericName(second)));

  const votes = names.map((name, index) => {
    const isBelowAddress = addressIndex >= 0 && lines.indexOf(name) > addressIndex;
    const wordingWeight = weighWording(name, reading);
    const weight = isBelowAddress ? wordingWeight * BELOW_ADDRESS_FACTOR : wordingWeight + weighPosition(name, index);
    return { value: name, weight };
  });
  return votes.filter(({ weight }) => weight > 0);
}

function voteByPrefix(reading: Reading): Vote<string>[] {
  const name = cleanName(reading.find(({ original }) => PREFIXED_NAME.test(original))?.original ?? '');
  return isNameLike(name) ? [{ value: name, weight: PREFIXED_NAME_WEIGHT }] : [];
}

/** Returns the first lines, up to the customer's address. */
function selectHeader(reading: Reading): Reading {
  const header = reading.slice(0, HEADER_LINE_COUNT);
  const customerIndex = header.findIndex(({ normalized }) => CUSTOMER_LABEL.test(normalized));
  return customerIndex < 0 ? header : header.slice(0, customerIndex);
}

/** Appends a line such as `& Sons` or `Trading Ltd` to the line above it. */
function joinContinuations(lines: string[]): string[] {
  const names: string[] = [];
  for (const line of lines) {
    const isContinuation = line.startsWith('&') || (isGenericName(line) && LEGAL_FORM.test(normalizeText(line)));
    names.push(isContinuation && names.length > 0 ? `${names.pop()} ${line}` : line);
  }
  return names;
}

function weighPosition(name: string, index: number): number {
  return POSITION_DECAY ** index * Math.min(1, name.length / FULL_WEIGHT_NAME_LENGTH);
}

function weighWording(name: string, reading: Reading): number {
  const normalized = normalizeText(name);
  const legalFormWeight = LEGAL_FORM.test(normalized) ? LEGAL_FORM_WEIGHT : 0;
  const businessTypeWeight = BUSINESS_TYPE.test(normalized) && !isGenericName(name) ? BUSINESS_TYPE_WEIGHT : 0;
  const mentionWeight = isMentioned(name, reading) ? MENTION_WEIGHT : 0;
  return legalFormWeight + businessTypeWeight + mentionWeight;
}

/** Whether a web address or a greeting has the first distinctive word of `name`. */
function isMentioned(name: string, reading: Reading): boolean {
  const word = LONG_WORD.exec(removeGenericWords(name))?.[0];
  const mentions = reading.filter(({ normalized }) => WEB_ADDRESS.test(normalized) || PREFIXED_NAME.test(normalized));
  return word !== undefined && mentions.some(({ normalized }) => normalized.includes(word));
}

/** Returns the edit similarity of two names, or 0 if it is below `MIN_SIMILARITY`. */
function computeNameSimilarity(firstName: string, secondName: string): number {
  const [first, second] = [normalizeText(firstName), normalizeText(secondName)];
  const similarity = 1 - distance(first, second) / Math.max(first.length, second.length);
  return similarity >= MIN_SIMILARITY ? similarity : 0;
}
