import type { TextRange } from '@save-search/contract';
import { matchesTerm, type SearchTerm } from './searchTerms.ts';
import { compactText, compactWord, listSearchableWords, STANDALONE } from './tokenizer.ts';

export interface WordMatch extends TextRange {
  /** The normalized words in the range that matched. */
  words: string[];
}

export interface WordMatcher {
  matchesWord(word: string): boolean;
  /** `compactedText` is a result of `compactText`. False means that none of its words matches. */
  mayMatchText(compactedText: string): boolean;
}

const WHITESPACE = /\s/;
const LETTERS = String.raw`(?:(?!${STANDALONE})[\p{L}\p{M}\p{N}\p{Cf}])+`;
/** A word as it is written. Examples: "Café", "18,40", "🍝". */
const WRITTEN_WORD = new RegExp(String.raw`${STANDALONE}\p{M}*|${LETTERS}(?:[.,٫٬](?=\p{N})${LETTERS})*`, 'gu');

export function createWordMatcher(terms: Pick<SearchTerm, 'words' | 'prefix'>[]): WordMatcher {
  const substrings = terms
    .flatMap(({ words, prefix }) => (prefix === null ? words : [prefix, ...words]))
    .map(compactWord);
  return {
    matchesWord: (word) => terms.some((term) => matchesTerm(word, term)),
    mayMatchText: (compactedText) => substrings.some((substring) => compactedText.includes(substring)),
  };
}

function listWordRanges(token: string): TextRange[] {
  let end = 0;
  return (token.match(WRITTEN_WORD) ?? []).map((word) => {
    const start = token.indexOf(word, end);
    end = start + word.length;
    return { start, end };
  });
}

/** `token` has no whitespace. If only its joined form matches, as "wifi" does "Wi-Fi", the match is all of it. */
function findTokenMatches(token: string, matcher: WordMatcher): WordMatch[] {
  const selectMatches = (ranges: TextRange[]): WordMatch[] =>
    ranges
      .map(({ start, end }) => ({
        start,
        end,
        words: listSearchableWords(token.slice(start, end)).filter(matcher.matchesWord),
      }))
      .filter(({ words }) => words.length > 0);

  const wordRanges = listWordRanges(token);
  const wordMatches = selectMatches(wordRanges);
  if (wordMatches.length > 0) {
    return wordMatches;
  }
  return selectMatches([{ start: wordRanges[0]?.start ?? 0, end: wordRanges.at(-1)?.end ?? token.length }]);
}

/** Returns the matches in `text`, in order and without overlaps. */
export function findWordMatches(text: string, matcher: WordMatcher): WordMatch[] {
  const tokens = text.split(WHITESPACE);
  // One call compacts all tokens. It can add spaces, but no line break.
  const compactedText = compactText(tokens.join('\n'));
  if (!matcher.mayMatchText(compactedText)) {
    return [];
  }
  const compactedTokens = compactedText.split('\n');
  const matches: WordMatch[] = [];
  let offset = 0;
  tokens.forEach((token, index) => {
    if (matcher.mayMatchText(compactedTokens[index] ?? '')) {
      for (const { start, end, words } of findTokenMatches(token, matcher)) {
        matches.push({ start: offset + start, end: offset + end, words });
      }
    }
    offset += token.length + 1;
  });
  return matches;
}

export function toRanges(matches: WordMatch[]): TextRange[] {
  return matches.map(({ start, end }) => ({ start, end }));
}

/** Returns the ranges of `text` to highlight for the `matchedWords` of a search result. */
export function findWordRanges(text: string, matchedWords: string[]): TextRange[] {
  return toRanges(findWordMatches(text, createWordMatcher([{ words: matchedWords, prefix: null }])));
}
