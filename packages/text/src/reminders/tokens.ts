import { foldCaseAndAccents } from '../foldCaseAndAccents.ts';

/** A range of the user's text. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Token extends Span {
  value: string;
  /** Whether the token is translated from several words. */
  isPhrase?: boolean;
}

/** A URL, a hashtag, a number ("18:30", "3/4"), a word ("demain", "d'") or "@". */
const TOKEN_PATTERN = /https?:\/\/\S+|#\S+|\p{Nd}+(?:[:./-]\p{Nd}+)*|[\p{L}\p{M}]+['’]?|@/gu;

export function splitTokens(text: string): Token[] {
  return [...text.matchAll(TOKEN_PATTERN)].map((match) => ({
    value: foldCaseAndAccents(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function isInSpans(token: Token, spans: Span[]): boolean {
  return spans.some(({ start, end }) => start <= token.start && token.end <= end);
}
