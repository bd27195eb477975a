import { getWordBoxesEndpoint, type WordBox } from '@save-search/contract';
import { findWordRanges } from '@save-search/text';
import { useMemo } from 'react';
import { useEndpointQuery } from '../../../data/hooks/useEndpoint';

/** Returns the positions of `matchedWords` in a photo. They are not cached, so there are none offline. */
export function useMatchedWordBoxes(itemId: string, matchedWords?: string[]): WordBox[] {
  const { data } = useEndpointQuery(
    getWordBoxesEndpoint,
    { params: { id: itemId } },
    { enabled: Boolean(matchedWords?.length) },
  );

  return useMemo(() => {
    if (!data || !matchedWords) {
      return [];
    }
    return data.wordBoxes.filter(({ text }) => findWordRanges(text, matchedWords).length > 0);
  }, [data, matchedWords]);
}
