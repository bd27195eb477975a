import { TEXT_FIELDS } from '@save-search/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { queryFirstTextChunks } from '../cache/textChunks';
import { useDataLayer } from '../DataProvider';
import { EMPTY_ITEM_TEXT, type ItemText, type LibraryItem, type LibraryItemWithText } from '../libraryItem';
import { useStoredTexts } from './useStoredTexts';

const itemsWithText = new WeakMap<LibraryItem, LibraryItemWithText>();

function attachText(item: LibraryItem, text: ItemText): LibraryItemWithText {
  const previous = itemsWithText.get(item);
  if (previous && TEXT_FIELDS.every((field) => previous[field] === text[field])) {
    return previous;
  }
  const itemWithText = { ...item, ...text };
  itemsWithText.set(item, itemWithText);
  return itemWithText;
}

/**
 * The cached items outside Trash with their indexed text, newest first, or null until the text has been read.
 * An unchanged item keeps its object identity, so a `WeakMap` can memoize values derived from it.
 */
export function useSearchableItems(): LibraryItemWithText[] | null {
  const { cache } = useDataLayer();
  const items = useStore(cache, (snapshot) => snapshot.items);
  const texts = useStoredTexts(useMemo(() => queryFirstTextChunks(cache.database), [cache]));

  return useMemo(() => {
    const activeItems = items.filter((item) => item.deletedAt === null);
    return texts && activeItems.map((item) => attachText(item, texts.get(item.id) ?? EMPTY_ITEM_TEXT));
  }, [items, texts]);
}
