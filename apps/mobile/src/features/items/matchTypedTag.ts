import { getTagKey, MAX_TAG_NAME_LENGTH } from '@save-search/contract';
import type { TagCount } from '../../data/cache/tagCounts';
import { filterTags } from './filterTags';
import { parseTypedTagName } from './parseTypedTagName';

interface TypedTagMatch {
  /** In the spelling of the existing tag, if there is one. Null if the text is empty or too long. */
  typedName: string | null;
  isNewName: boolean;
  isTooLong: boolean;
  /** The unselected tags that contain the text. */
  suggestedNames: string[];
}

const MAX_SUGGESTION_COUNT = 15;

export function matchTypedTag(text: string, tags: TagCount[], selectedNames: readonly string[]): TypedTagMatch {
  const selectedKeys = new Set(selectedNames.map(getTagKey));
  const suggestedNames = filterTags(tags, text)
    .map((tag) => tag.name)
    .filter((name) => !selectedKeys.has(getTagKey(name)))
    .slice(0, MAX_SUGGESTION_COUNT);

  const parsedName = parseTypedTagName(text);
  const isTooLong = parsedName.length > MAX_TAG_NAME_LENGTH;
  if (parsedName === '' || isTooLong) {
    return { typedName: null, isNewName: false, isTooLong, suggestedNames };
  }

  const knownNames = [...selectedNames, ...tags.map((tag) => tag.name)];
  const knownName = knownNames.find((name) => getTagKey(name) === getTagKey(parsedName));
  return { typedName: knownName ?? parsedName, isNewName: knownName === undefined, isTooLong, suggestedNames };
}
