import { getTagKey } from '@save-search/contract';

/** Matches "# " in "# travel". */
const LEADING_HASHES = /^[#\s]+/;
/** Matches the accent of a decomposed "é". */
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

function normalizeName(name: string): string {
  return getTagKey(name).normalize('NFD').replace(COMBINING_ACCENTS, '');
}

/** The tags whose name contains `query`, ignoring letter case and accents. */
export function filterTags<NamedTag extends { name: string }>(tags: NamedTag[], query: string): NamedTag[] {
  const normalizedQuery = normalizeName(query.replace(LEADING_HASHES, '').trim());
  return tags.filter((tag) => normalizeName(tag.name).includes(normalizedQuery));
}
