import { isMonthName } from './monthNames.ts';
import type { Token } from './tokens.ts';
import { OTHER_WORD } from './translateTokens.ts';

/** "1730" */
const COMPACT_TIME_PATTERN = /^([01]\d|2[0-3])([0-5]\d)$/;
/** "5 30" */
const SPACED_TIME_PATTERN = /^([01]?\d|2[0-3]) [0-5]\d$/;

function isSpacedTimeAt(words: string[], index: number): boolean {
  const time = `${words[index]} ${words[index + 1]}`;
  return words[index - 1] === 'at' && SPACED_TIME_PATTERN.test(time) && !isMonthName(words[index + 2]);
}

/** In "meet at 1600 Main Street", the number is inside the reminder's text. */
function canBeCompactTimeAt(words: string[], index: number): boolean {
  return words[index - 1] === 'at' && !(words[index - 2] === OTHER_WORD && words[index + 1] === OTHER_WORD);
}

/** Writes the translated "at 1730" and "at 17 30" as "at 17:30". */
export function normalizeClockTimes(tokens: Token[]): Token[] {
  const words = tokens.map(({ value }) => value);
  return tokens.flatMap((token, index) => {
    const nextToken = tokens[index + 1];
    if (nextToken && isSpacedTimeAt(words, index)) {
      return { value: `${token.value}:${nextToken.value}`, start: token.start, end: nextToken.end };
    }
    if (canBeCompactTimeAt(words, index)) {
      return { ...token, value: token.value.replace(COMPACT_TIME_PATTERN, '$1:$2') };
    }
    return isSpacedTimeAt(words, index - 1) ? [] : token;
  });
}
