import type { Locale } from '@save-search/contract';
import { isStopWord } from './compileGrammar.ts';
import { listLiteralWords } from './literalWords.ts';
import { listJoinedForms, splitWords } from './tokenizer.ts';
import { describeWordForms, MIN_ROOT_LENGTH } from './wordForms.ts';

export interface Keyword {
  word: string;
  /** `word`, and "wifi" for either word of "wi-fi". */
  spellings: string[];
  /** Every other form and every completion of `word` starts with one of these. A very short word has none. */
  roots: string[];
  /** Whether the user may still be typing `word`. */
  isLast: boolean;
  isForm(candidate: string): boolean;
}

const MAX_KEYWORD_COUNT = 16;

/** Leaves out each root that starts with another one. */
function selectShortestRoots(candidates: string[]): string[] {
  const roots = [...new Set(candidates)].filter((root) => root.length >= MIN_ROOT_LENGTH);
  return roots.filter((root) => !roots.some((other) => other !== root && root.startsWith(other)));
}

/** Returns the distinct words of `text` that are searched for. */
export function listKeywords(text: string, locale: Locale): Keyword[] {
  const allWords = [...new Set(splitWords(text))];
  const literalWords = listLiteralWords(text);
  const contentWords = allWords.filter((word) => literalWords.includes(word) || !isStopWord(word, locale));
  const words = (contentWords.length > 0 ? contentWords : allWords).slice(0, MAX_KEYWORD_COUNT);

  return words.map((word, index) => {
    const spellings = [word, ...listJoinedForms(word, text)];
    const forms = describeWordForms(word, locale);
    return {
      word,
      spellings,
      roots: selectShortestRoots([word, ...forms.roots]),
      isLast: index === words.length - 1,
      isForm: (candidate) => spellings.includes(candidate) || forms.isForm(candidate),
    };
  });
}
