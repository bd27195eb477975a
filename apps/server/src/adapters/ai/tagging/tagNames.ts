import type { Locale } from '@save-search/contract';
import { TAXONOMIES, type Taxonomy } from '@save-search/locales/taxonomy';
import { listPhraseForms } from './phrases.ts';

function listNameKeys(name: string, taxonomy: Taxonomy): string[] {
  return listPhraseForms(name, taxonomy).map((form) => form.replaceAll(' ', ''));
}

/** Finds the candidate that differs from `name` at most in case, accents, punctuation, emoji or number. */
function findSimilarName(name: string, candidates: string[], taxonomy: Taxonomy): string | undefined {
  const keys = listNameKeys(name, taxonomy);
  const exactMatch = candidates.find((candidate) => candidate.toLowerCase() === name.toLowerCase());
  return (
    exactMatch ?? candidates.find((candidate) => listNameKeys(candidate, taxonomy).some((key) => keys.includes(key)))
  );
}

/** Prefers an existing tag with a similar name, in the user's language or in English, to the taxonomy's name. */
export function resolveTagName(
  { existingTags, locale }: { existingTags: { name: string }[]; locale: Locale },
  getName: (taxonomy: Taxonomy) => string,
): string {
  const existingNames = existingTags.map(({ name }) => name);
  const localizedName = getName(TAXONOMIES[locale]);
  return (
    findSimilarName(localizedName, existingNames, TAXONOMIES[locale]) ??
    findSimilarName(getName(TAXONOMIES.en), existingNames, TAXONOMIES.en) ??
    localizedName
  );
}

/** Whether `name` occurs in texts that do not deserve the tag, as "work" and "photo" do. */
export function isAmbiguousName(name: string, taxonomy: Taxonomy): boolean {
  const ambiguousNames = [...taxonomy.ambiguousNames.split(','), ...Object.values(taxonomy.formNames)];
  return findSimilarName(name, ambiguousNames, taxonomy) !== undefined;
}
