import { getTagKey, MAX_TAG_NAME_LENGTH, MAX_TAGS_PER_REQUEST } from '@save-search/contract';

/** Matches "#recipes" and "#to-read," and captures the name. It does not match "C#" or "page#2". */
const HASHTAG = /^#([\p{L}\p{M}\p{N}_]+(?:-[\p{L}\p{M}\p{N}_]+)*)/u;
const LETTER = /\p{L}/u;
/** Splits "a b" into "a", " " and "b". */
const CAPTURED_WHITESPACE = /(\s+)/;
/** Matches the comma of "#diet," and the full stop of "#diet.", but neither on its own. */
const TAG_SEPARATOR = /(?<=.)[,.;!،।]$/;

/** A name needs a letter: "#42" is a number. */
function parseTagName(word: string): string | undefined {
  const name = HASHTAG.exec(word)?.[1];
  return name && name.length <= MAX_TAG_NAME_LENGTH && LETTER.test(name) ? name : undefined;
}

/** Returns the distinct names of the `#word` tags of `text`, each in its first spelling. */
export function findTagNames(text: string): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of text.split(/\s+/).flatMap((word) => parseTagName(word) ?? [])) {
    namesByKey.set(getTagKey(name), namesByKey.get(getTagKey(name)) ?? name);
  }
  return [...namesByKey.values()].slice(0, MAX_TAGS_PER_REQUEST);
}

/** "Great #vegan dal #recipes" gives "Great #vegan dal": a tag inside a sentence is also one of its words. */
export function removeTrailingTags(text: string): string {
  const removableWords = new Set(['', ...findTagNames(text).map((name) => getTagKey(`#${name}`))]);
  const tokens = text.split(CAPTURED_WHITESPACE);
  const isRemovable = tokens.map((token) => removableWords.has(getTagKey(token.trim().replace(TAG_SEPARATOR, ''))));
  return tokens.slice(0, isRemovable.lastIndexOf(false) + 1).join('');
}

function isTagLine(line: string): boolean {
  return line.trim() !== '' && removeTrailingTags(line) === '';
}

/**
 * Removes the trailing tags of each line, and the lines of only tags: "#diet\nSoup #recipes" gives "Soup". A text of only
 * tags keeps them.
 */
export function removeLineTags(text: string): string {
  const lines = text.split('\n').filter((line) => !isTagLine(line));
  return lines.map(removeTrailingTags).join('\n').trim() || text;
}
