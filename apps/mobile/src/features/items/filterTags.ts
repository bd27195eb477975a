import { foldCaseAndAccents } from '@save-search/text';
import { parseTypedTagName } from './parseTypedTagName';

/** The tags whose name contains `query`, ignoring letter case and accents. */
export function filterTags<NamedTag extends { name: string }>(tags: NamedTag[], query: string): NamedTag[] {
  const normalizedQuery = foldCaseAndAccents(parseTypedTagName(query));
  return tags.filter((tag) => foldCaseAndAccents(tag.name).includes(normalizedQuery));
}
