import type { Query } from '@nozbe/watermelondb';
import { useEffect, useState } from 'react';
import { joinTextChunks } from '../cache/textChunks';
import type { ItemText } from '../libraryItem';
import type { TextChunkRecord } from '../storage/records';

/** Observes a memoized `query`. Returns the text by item ID, or null until it has been read. */
export function useStoredTexts(query: Query<TextChunkRecord>): Map<string, ItemText> | null {
  const [result, setResult] = useState<{ query: Query<TextChunkRecord>; texts: Map<string, ItemText> } | null>(null);

  useEffect(() => {
    const subscription = query.observe().subscribe((chunks) => setResult({ query, texts: joinTextChunks(chunks) }));
    return () => subscription.unsubscribe();
  }, [query]);

  return result?.query === query ? result.texts : null;
}
