import { LOCALES, type Locale } from '@save-search/contract';
import { TAXONOMIES, type Taxonomy } from '@save-search/locales/taxonomy';
import { listPhraseForms } from './phrases.ts';

interface NamingContext {
  existingTags: { name: string; formerNameKeys?: string[] }[];
  locale: Locale;
}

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

/** Finds the tag whose name is similar to `name`, or was before a rename or a merge. */
function findExistingName(name: string, tags: NamingContext['existingTags'], taxonomy: Taxonomy): string | undefined {
  const currentNames = tags.map((tag) => tag.name);
  return (
    findSimilarName(name, currentNames, taxonomy) ??
    tags.find(({ formerNameKeys = [] }) => findSimilarName(name, formerNameKeys, taxonomy))?.name
  );
}

/** Prefers an existing tag with the name in the user's language or in `otherLocales` to the taxonomy's name. */
export function resolveTagName(
  { existingTags, locale }: NamingContext,
  getName: (taxonomy: Taxonomy) => string,
  otherLocales: readonly Locale[] = ['en'],
): string {
  for (const taxonomy of [locale, ...otherLocales].map((candidate) => TAXONOMIES[candidate])) {
    const existingName = findExistingName(getName(taxonomy), existingTags, taxonomy);
    if (existingName) {
      return existingName;
    }
  }
  return getName(TAXONOMIES[locale]);
}

/** An automation depends on this tag, so it outlives a change of language. */
export function resolveReceiptTagName(context: NamingContext): string {
  return resolveTagName(context, ({ formNames }) => formNames.receipt, LOCALES);
}

/** Whether `name` occurs in texts that do not deserve the tag, as "work" and "photo" do. */
export function isAmbiguousName(name: string, taxonomy: Taxonomy): boolean {
  const ambiguousNames = [...taxonomy.ambiguousNames.split(','), ...Object.values(taxonomy.formNames)];
  return findSimilarName(name, ambiguousNames, taxonomy) !== undefined;
}
