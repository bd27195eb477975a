import { usePreference } from '../../data/hooks/usePreference';

interface RecentSearches {
  /** Newest first. */
  queries: string[];
  addQuery: (query: string) => void;
  removeQuery: (query: string) => void;
}

const MAX_QUERY_COUNT = 5;

export function useRecentSearches(): RecentSearches {
  const [queries, setQueries] = usePreference('recentSearches');

  function listOtherQueries(query: string): string[] {
    return queries.filter((otherQuery) => otherQuery.toLowerCase() !== query.toLowerCase());
  }

  function addQuery(text: string): void {
    const query = text.trim();
    if (query !== '') {
      setQueries([query, ...listOtherQueries(query)].slice(0, MAX_QUERY_COUNT));
    }
  }

  return { queries, addQuery, removeQuery: (query) => setQueries(listOtherQueries(query)) };
}
