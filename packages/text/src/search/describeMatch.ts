import type { SearchResult } from '@save-search/contract';
import { shortenText } from '../shortenText.ts';
import { createWordMatcher, findWordMatches, toRanges, type WordMatcher } from './highlights.ts';
import { listContentFields, listMetadataFields, type FieldText, type SearchableItem } from './itemFields.ts';
import type { SearchTerm } from './searchTerms.ts';
import { compactText } from './tokenizer.ts';

export type MatchDescription = Omit<SearchResult, 'item'>;

interface QueryMatchers {
  anyTerm: WordMatcher;
  eachTerm: WordMatcher[];
}

interface Passage extends FieldText {
  /** The offset in `text`, the whole field, of the passage's first match. */
  matchOffset: number;
  termCount: number;
}

const SNIPPET_LENGTH = 160;
/** A result card shows two short lines, so the first match is near the start. */
const LEADING_CONTEXT_LENGTH = 28;
/** About as many characters as follow a snippet's first match, and the rest of the last word. */
const PASSAGE = /[^]{1,130}\S{0,100}/g;
/** Matches "ng " in "ng word" and "ple." in "ple.com/". */
const LEADING_PARTIAL_WORD = /^[^\s/._-]*[\s/._-]+|^[\uDC00-\uDFFF]/;

/** Returns the first of the passages that match the most terms. */
function findBestPassage(fields: FieldText[], { anyTerm, eachTerm }: QueryMatchers): Passage | undefined {
  let bestPassage: Passage | undefined;
  for (const field of fields.filter(({ text }) => text !== '')) {
    for (const { 0: text, index } of field.text.matchAll(PASSAGE)) {
      const bestTermCount = bestPassage?.termCount ?? 0;
      const compactedText = compactText(text);
      if (eachTerm.filter((term) => term.mayMatchText(compactedText)).length <= bestTermCount) {
        continue;
      }
      const matches = findWordMatches(text, anyTerm);
      const termCount = eachTerm.filter((term) => matches.some(({ words }) => words.some(term.matchesWord))).length;
      if (matches[0] && termCount > bestTermCount) {
        bestPassage = { field: field.field, text: field.text, matchOffset: index + matches[0].start, termCount };
      }
      if (termCount === eachTerm.length) {
        return bestPassage;
      }
    }
  }
  return bestPassage;
}

function cutSnippetText({ text, matchOffset }: Passage): string {
  const contextOffset = Math.max(0, matchOffset - LEADING_CONTEXT_LENGTH);
  const context = text.slice(contextOffset, matchOffset);
  const leadingText = contextOffset === 0 ? context : `…${context.replace(LEADING_PARTIAL_WORD, '')}`;
  // The slice is longer than a snippet because `shortenText` collapses whitespace.
  return shortenText(leadingText + text.slice(matchOffset, matchOffset + 3 * SNIPPET_LENGTH), SNIPPET_LENGTH);
}

function listDistinctWords(groups: { words: string[] }[]): string[] {
  const distinctWords = new Set<string>();
  for (const { words } of groups) {
    words.forEach((word) => distinctWords.add(word));
  }
  return [...distinctWords];
}

/** Returns a function that gives an item's snippet and highlights for `terms`. */
export function createMatchDescriber(terms: SearchTerm[]): (item: SearchableItem) => MatchDescription {
  const matchers = { anyTerm: createWordMatcher(terms), eachTerm: terms.map((term) => createWordMatcher([term])) };
  return (item) => {
    if (terms.length === 0) {
      return { titleRanges: [], snippet: null, matchedWords: [] };
    }
    const passage =
      findBestPassage(listContentFields(item), matchers) ?? findBestPassage(listMetadataFields(item), matchers);
    const snippetText = passage ? cutSnippetText(passage) : '';
    const snippetMatches = findWordMatches(snippetText, matchers.anyTerm);
    const titleMatches = findWordMatches(item.title, matchers.anyTerm);
    return {
      titleRanges: toRanges(titleMatches),
      snippet: passage ? { field: passage.field, text: snippetText, ranges: toRanges(snippetMatches) } : null,
      matchedWords: listDistinctWords([...terms, ...titleMatches, ...snippetMatches]),
    };
  };
}
