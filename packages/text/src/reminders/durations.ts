import type { Token } from './tokens.ts';
import { OTHER_WORD } from './translateTokens.ts';

/** "day <and> 3 hours" */
const COMPOUND_DURATION_PATTERN = /^(hours|day|week|month|year) <and> [\d.]+ (minutes|hours|day|week|month)$/;

/** "monday <and> thursday", of which a reminder could have only one. */
const JOINED_DAYS_PATTERN = /^(\w+day|tomorrow) <and> (<datePrefix> )?(\w+day|tomorrow)/;

function isCompoundDurationAt(words: string[], index: number): boolean {
  return index >= 0 && COMPOUND_DURATION_PATTERN.test(words.slice(index, index + 4).join(' '));
}

/** Writes the translated "2 day <and> 3 hours" as "2 day 3 hours". No `<and>` remains. */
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
    if (token.value !== '<and>') {
      return token;
    }
    const joinsDays = JOINED_DAYS_PATTERN.test(words.slice(index - 1, index + 3).join(' '));
    return { ...token, value: joinsDays ? '<unresolved>' : OTHER_WORD };
  });
}
