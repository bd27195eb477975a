import type { Locale } from '@save-search/contract';
import { findPhraseAt, parsePhrases } from './phrases.ts';
import { isInSpans, splitTokens, type Span, type Token } from './tokens.ts';
import { listVocabularies } from './vocabularies/index.ts';

/** What removing a span leaves at either end: ", call Anna -". */
const LEADING_PUNCTUATION_PATTERN = /^[\s,،:;.!?।–—-]+/;
const TRAILING_PUNCTUATION_PATTERN = /[\s,،:;–—-]{1,10}$/;
/** The space that removing a span leaves before punctuation: "call Anna ." */
const DETACHED_PUNCTUATION_PATTERN = / (?=[,.](\s|$))/g;
/** The apostrophe that remains of the Dutch "'s avonds". */
const DETACHED_APOSTROPHE_PATTERN = /(^| )['’](?= |$)/g;

/** Returns the tokens of "remind me" in `locale` or English, or none. */
export function findCommandTokens(tokens: Token[], locale: Locale): Token[] {
  for (const { commands, isVerbFinal } of listVocabularies(locale)) {
    const phrases = parsePhrases(commands);
    for (const startIndex of isVerbFinal ? tokens.keys() : [0]) {
      const phrase = findPhraseAt(tokens, startIndex, phrases);
      if (phrase) {
        return tokens.slice(startIndex, startIndex + phrase.words.length);
      }
    }
  }
  return [];
}

/** Whether `message` starts with "remind me" in `locale` or English. In Hindi, the command can come anywhere. */
export function isReminderCommand(message: string, locale: Locale): boolean {
  return findCommandTokens(splitTokens(message), locale).length > 0;
}

function removeSpans(text: string, spans: Span[]): string {
  const parts: string[] = [];
  let partStart = 0;
  for (const { start, end } of [...spans].sort((left, right) => left.start - right.start)) {
    parts.push(text.slice(partStart, start));
    partStart = end;
  }
  parts.push(text.slice(partStart));
  return parts
    .map((part) => part.trim())
    .filter((part) => part !== '')
    .join(' ');
}

/** Returns `text` without `spans` and leading connectors: "remind me at 5 to call" gives "call". */
export function extractReminderText(text: string, spans: Span[], locale: Locale): string {
  const remainingTokens = splitTokens(text).filter((token) => !isInSpans(token, spans));
  const connectors = listVocabularies(locale).flatMap((vocabulary) => parsePhrases(vocabulary.connectors));
  const textIndex = remainingTokens.findIndex((_, index) => !findPhraseAt(remainingTokens, index, connectors));
  const leadingConnectors = textIndex === -1 ? remainingTokens : remainingTokens.slice(0, textIndex);

  return removeSpans(text, [...spans, ...leadingConnectors])
    .replace(DETACHED_APOSTROPHE_PATTERN, '')
    .replace(DETACHED_PUNCTUATION_PATTERN, '')
    .replace(LEADING_PUNCTUATION_PATTERN, '')
    .replace(TRAILING_PUNCTUATION_PATTERN, '');
}
