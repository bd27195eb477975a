import type { TextRange } from '@save-search/contract';
import { ellipsizeText, findWordRanges } from '@save-search/text';

const LEADING_CONTEXT_LENGTH = 60;
/** Matches "ng " in "ng word". */
const LEADING_PARTIAL_WORD = /^\S*\s*/;

function skipToMatch(text: string, match: TextRange): string {
  const context = text.slice(Math.max(0, match.start - LEADING_CONTEXT_LENGTH), match.start);
  return `…${context.replace(LEADING_PARTIAL_WORD, '')}${text.slice(match.start)}`;
}

/**
 * Returns about `maxLength` characters of `text` with its line breaks, and the ranges of `matchedWords` in them.
 * The excerpt is the start of `text`, unless the first match lies beyond that.
 */
export function createExcerpt(
  text: string,
  maxLength: number,
  matchedWords?: string[],
): { text: string; ranges: TextRange[] } {
  const findRanges = (source: string): TextRange[] => (matchedWords ? findWordRanges(source, matchedWords) : []);
  if (text.length <= maxLength) {
    return { text, ranges: findRanges(text) };
  }

  const [firstMatch] = findRanges(text);
  const remainder = firstMatch && firstMatch.end >= maxLength ? skipToMatch(text, firstMatch) : text;
  const excerpt = ellipsizeText(remainder, maxLength);
  return { text: excerpt, ranges: findRanges(excerpt) };
}
