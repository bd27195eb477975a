import type { Token } from './tokens.ts';
import { OTHER_WORD } from './translateTokens.ts';

/** "day <and> 3 hours" */
const COMPOUND_DURATION_PATTERN = /^(hours|day|week|month|year) <and> [\d.]+ (minutes|hours|day|week|month)$/;

function isCompoundDurationAt(words: string[], index: number): boolean {
  return index >= 0 && COMPOUND_DURATION_PATTERN.test(words.slice(index, index + 4).join(' '));
}

/** Writes the translated "2 day <and> 3 hours" as "2 day 3 hours". Any other `<and>` belongs to the reminder's text. */
export function joinDurations(tokens: Token[]): Token[] {
  const words = tokens.map(({ value }) => value);
  return tokens.flatMap((token, index) => {
    const nextToken = tokens[index + 1];
    if (nextToken && isCompoundDurationAt(words, index)) {
      return { ...token, end: nextToken.end };
    }
    if (isCompoundDurationAt(words, index - 1)) {
      return [];
    }
    return token.value === '<and>' ? { ...token, value: OTHER_WORD } : token;
  });
}
