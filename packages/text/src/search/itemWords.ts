import { joinBodyText, joinTagNames, type SearchableItem } from './itemFields.ts';
import { listSearchableWords } from './tokenizer.ts';

export interface ItemWords {
  title: string[];
  tags: string[];
  /** The distinct words of both. */
  titleAndTags: string[];
  /** All distinct words, as one string for each first character: " pasta pesto " for "p". */
  wordsByInitial: Map<string, string>;
  wordCount: number;
}

const preparedItems = new WeakMap<SearchableItem, ItemWords>();

function groupByInitial(words: Set<string>): Map<string, string> {
  const groups = new Map<string, string[]>();
  for (const word of words) {
    const group = groups.get(word.charAt(0));
    if (group) {
      group.push(word);
    } else {
      groups.set(word.charAt(0), [word]);
    }
  }
  return new Map([...groups].map(([initial, group]) => [initial, [''].concat(group, '').join(' ')]));
}

function extractItemWords(item: SearchableItem): ItemWords {
  const title = listSearchableWords(item.title);
  const tags = listSearchableWords(joinTagNames(item));
  // Removing repetitions first halves the text that is normalized.
  const distinctText = [...new Set(joinBodyText(item).split(' '))].join(' ');
  const words = new Set(title.concat(listSearchableWords(distinctText)));
  return {
    title,
    tags,
    titleAndTags: [...new Set(title.concat(tags))],
    wordsByInitial: groupByInitial(words),
    wordCount: words.size,
  };
}

/** Normalizes the text of an item object once. Calling it ahead of `searchCachedItems` shortens the first search. */
export function prepareItemWords(item: SearchableItem): ItemWords {
  const itemWords = preparedItems.get(item) ?? extractItemWords(item);
  preparedItems.set(item, itemWords);
  return itemWords;
}

export function findWordsByPrefix({ wordsByInitial }: ItemWords, prefix: string): string[] {
  const text = wordsByInitial.get(prefix.charAt(0)) ?? '';
  const pattern = ` ${prefix}`;
  const words: string[] = [];
  let start = text.indexOf(pattern);
  while (start !== -1) {
    const end = text.indexOf(' ', start + 1);
    words.push(text.slice(start + 1, end));
    start = text.indexOf(pattern, end);
  }
  return words;
}

export function hasWordStart({ wordsByInitial }: ItemWords, start: string): boolean {
  return wordsByInitial.get(start.charAt(0))?.includes(` ${start}`) ?? false;
}

export function hasWord(itemWords: ItemWords, word: string): boolean {
  return hasWordStart(itemWords, `${word} `);
}
