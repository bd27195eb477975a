import type { Locale, ParsedQuery } from '@save-search/contract';
import { findTagNames } from '../capture/hashtags.ts';
import type { ParseContext } from '../parseContext.ts';
import { findRuleValue, getGrammars, isStopWord, type CompiledGrammar, type Rule } from './compileGrammar.ts';
import { listLiteralWords, QUOTED_TEXT } from './literalWords.ts';
import { parseBareDate, parseDateRange, type PhraseMatch } from './parseDateRange.ts';
import { splitWords } from './tokenizer.ts';

interface Token {
  text: string;
  words: string[];
  /** A `literal` token, such as a quoted one, is never part of a filter. */
  role: 'keyword' | 'literal' | 'filter';
}

/** Returns undefined for an unknown phrase. */
type PhraseParser<Value> = (
  phrase: string,
  grammar: CompiledGrammar,
  context: ParseContext,
) => PhraseMatch<Value> | undefined;

const MAX_PHRASE_TOKEN_COUNT = 7;
/** Quoted text, or a run without whitespace. */
const TOKEN = new RegExp(String.raw`${QUOTED_TEXT.source}|\S+`, 'g');

function splitTokens(query: string): Token[] {
  return [...query.matchAll(TOKEN)].map(([text]) => {
    const words = splitWords(text);
    const isLiteral = listLiteralWords(text).length === words.length;
    return { text, words, role: isLiteral ? 'literal' : 'keyword' };
  });
}

/** Returns the name in the first hashtag, and gives its token the role `filter`. */
function consumeTag(tokens: Token[]): string | undefined {
  for (const token of tokens) {
    const [name] = findTagNames(token.text);
    if (name && token.role === 'keyword') {
      token.role = 'filter';
      return name;
    }
  }
  return undefined;
}

/** Lists the runs of adjacent `keyword` tokens, longest first. */
function listSpans(tokens: Token[]): Token[][] {
  const spans: Token[][] = [];
  for (let length = MAX_PHRASE_TOKEN_COUNT; length > 0; length -= 1) {
    for (let start = 0; start + length <= tokens.length; start += 1) {
      spans.push(tokens.slice(start, start + length));
    }
  }
  return spans.filter((span) => span.every((token) => token.role === 'keyword'));
}

/** Returns the value of the longest phrase that `parsePhrase` knows, and sets the role of its tokens. */
function consumePhrase<Value>(
  tokens: Token[],
  parsePhrase: PhraseParser<Value>,
  context: ParseContext,
): Value | undefined {
  const grammars = getGrammars(context.locale);
  for (const span of listSpans(tokens)) {
    const phrase = span.flatMap((token) => token.words).join(' ');
    const match = grammars.map((grammar) => parsePhrase(phrase, grammar, context)).find(Boolean);
    if (match) {
      for (const token of span) {
        token.role = match.value === undefined ? 'literal' : 'filter';
      }
      return match.value;
    }
  }
  return undefined;
}

function matchRules<Value>(rules: Rule<Value>[], phrase: string): PhraseMatch<Value> | undefined {
  const value = findRuleValue(rules, phrase);
  return value === undefined ? undefined : { value };
}

function isSearchText({ role, words }: Token, locale: Locale): boolean {
  return role !== 'filter' && words.some((word) => role === 'literal' || !isStopWord(word, locale));
}

/** Turns "that pasta link from yesterday" into the text "pasta", the type `link` and a date range. */
export function parseQuery(query: string, context: ParseContext): ParsedQuery {
  const tokens = splitTokens(query);
  let tag = consumeTag(tokens);
  const type = consumePhrase(tokens, (phrase, grammar) => matchRules(grammar.types, phrase), context);
  let dateRange = consumePhrase(tokens, parseDateRange, context);
  if (tag || type) {
    // "2025" is a date in "photos 2025", and a keyword in "tax return 2025".
    dateRange ??= consumePhrase(tokens, parseBareDate, context);
  }

  if (dateRange && !type) {
    // "receipts" is a tag in "receipts from June", and a keyword in "keep receipts" and "notes about receipts".
    tag ??= consumePhrase(tokens, (phrase, grammar) => matchRules(grammar.tagNames, phrase), context);
  }
  if (!tag && !type && !dateRange) {
    return { text: query.trim() };
  }
  const searchTokens = tokens.filter((token) => isSearchText(token, context.locale));
  return { text: searchTokens.map((token) => token.text).join(' '), type, tag, ...dateRange };
}
