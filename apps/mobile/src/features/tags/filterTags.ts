import { getTagKey } from '@save-search/contract';
import { parseTypedTagName } from '../../ui/format/parseTypedTagName';

/** Matches the accent of a decomposed "é". */
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

function normalizeName(name: string): string {
  return getTagKey(name).normalize('NFD').replace(COMBINING_ACCENTS, '');
}

/** The tags whose name contains `query`, ignoring letter case and accents. */
export function filterTags<NamedTag extends { name: string }>(tags: NamedTag[], query: string): NamedTag[] {
  const normalizedQuery = normalizeName(parseTypedTagName(query));
  return tags.filter((tag) => normalizeName(tag.name).includes(normalizedQuery));
}
