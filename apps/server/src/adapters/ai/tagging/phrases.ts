import type { Taxonomy } from '@save-search/locales/taxonomy';
import { foldCaseAndAccents } from '@save-search/text';

/** "pasta", "c++", "c#" */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*[+#]*/gu;

const MAX_PHRASE_WORD_COUNT = 3;
const MAX_SCANNED_TEXT_LENGTH = 3000;
/** In a text of up to this many words, a phrase counts as much as in a title. */
const SHORT_TEXT_WORD_COUNT = 30;

/** In characters: a paragraph or more. */
export const LONG_TEXT_LENGTH = 300;

/** Maps each normalized phrase of an item to its weight, from 0 to 1. */
export type PhraseWeights = Map<string, number>;

function splitWords(text: string): string[] {
  return foldCaseAndAccents(text).match(WORD_PATTERN) ?? [];
}

function listPhrases(words: string[]): string[] {
  return words.flatMap((_, startIndex) => {
    const longestPhrase = words.slice(startIndex, startIndex + MAX_PHRASE_WORD_COUNT);
    return longestPhrase.map((_word, lastIndex) => longestPhrase.slice(0, lastIndex + 1).join(' '));
  });
}

/** Returns the normalized `phrase` and its inflections: "Recipe" gives "recipe" and "recipes". */
export function listPhraseForms(phrase: string, { inflections }: Taxonomy): string[] {
  const baseForm = splitWords(phrase).join(' ');
  if (baseForm === '') {
    return [];
  }
  return [
    ...new Set([baseForm, ...inflections.map(([pattern, replacement]) => baseForm.replace(pattern, replacement))]),
  ];
}

/** A phrase of `title` has weight 1. In `text`, the weight rises with repetition and falls with the text's length. */
export function weighPhrases(title: string, text: string): PhraseWeights {
  const textWords = splitWords(text.slice(0, MAX_SCANNED_TEXT_LENGTH));
  const occurrenceWeight = SHORT_TEXT_WORD_COUNT / textWords.length;

  const weights: PhraseWeights = new Map();
  for (const phrase of listPhrases(textWords)) {
    weights.set(phrase, Math.min(1, (weights.get(phrase) ?? 0) + occurrenceWeight));
  }
  for (const phrase of listPhrases(splitWords(title))) {
    weights.set(phrase, 1);
  }
  return weights;
}

/** Returns the highest weight among the `forms` of one phrase. */
export function getPhraseWeight(forms: string[], weights: PhraseWeights): number {
  return Math.max(0, ...forms.map((form) => weights.get(form) ?? 0));
}
