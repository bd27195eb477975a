import { splitTokens, type Token } from './tokens.ts';

export const NUMBER_WILDCARD = '#';
/** "5", "18:30" */
const NUMBER_PATTERN = /^\d/;

export interface Phrase {
  /** Normalized words and `NUMBER_WILDCARD`. */
  words: string[];
}

export function isNumber(token: Token): boolean {
  return NUMBER_PATTERN.test(token.value);
}

function parsePhrase(phrase: string): Phrase {
  const words = phrase
    .split(' ')
    .flatMap((part) => (part === NUMBER_WILDCARD ? [part] : splitTokens(part).map(({ value }) => value)));
  return { words };
}

/** Parses a comma-separated list of a vocabulary. */
export function parsePhrases(phraseList: string): Phrase[] {
  return phraseList.split(/,\s+/).map(parsePhrase);
}

function matchesWord(token: Token | undefined, word: string): boolean {
  return token !== undefined && (word === NUMBER_WILDCARD ? isNumber(token) : token.value === word);
}

/** Finds the longest of `phrases` that starts at `tokens[startIndex]`. */
export function findPhraseAt<Candidate extends Phrase>(
  tokens: Token[],
  startIndex: number,
  phrases: Candidate[],
): Candidate | undefined {
  return phrases
    .filter(({ words }) => words.every((word, offset) => matchesWord(tokens[startIndex + offset], word)))
    .sort((left, right) => right.words.length - left.words.length)[0];
}
