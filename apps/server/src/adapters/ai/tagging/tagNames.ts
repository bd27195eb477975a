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

/** Prefers an existing tag, in the user's language or in English, to the taxonomy's name. */
export function resolveTagName(
  { existingTags, locale }: NamingContext,
  getName: (taxonomy: Taxonomy) => string,
): string {
  const localizedName = getName(TAXONOMIES[locale]);
  return (
    findExistingName(localizedName, existingTags, TAXONOMIES[locale]) ??
    findExistingName(getName(TAXONOMIES.en), existingTags, TAXONOMIES.en) ??
    localizedName
  );
}

/** An automation depends on this tag, so its exact name in another language is kept after a change of language. */
export function resolveReceiptTagName(context: NamingContext): string {
  const name = resolveTagName(context, ({ formNames }) => formNames.receipt);
  const candidates = [name, ...LOCALES.map((locale) => TAXONOMIES[locale].formNames.receipt)];
  return candidates.find((candidate) => context.existingTags.some((tag) => tag.name === candidate)) ?? name;
}

/** Whether `name` occurs in texts that do not deserve the tag, as "work" and "photo" do. */
export function isAmbiguousName(name: string, taxonomy: Taxonomy): boolean {
  const ambiguousNames = [...taxonomy.ambiguousNames.split(','), ...Object.values(taxonomy.formNames)];
  return findSimilarName(name, ambiguousNames, taxonomy) !== undefined;
}
