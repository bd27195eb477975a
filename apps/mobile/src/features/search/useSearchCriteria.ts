import type { ItemFilters, ParsedFilterName, SearchCriteria } from '@save-search/contract';
import { useDeferredValue, useMemo, useState } from 'react';

interface SearchCriteriaState {
  query: string;
  filters: ItemFilters;
  /** Can lag behind `query`, so that a search never delays the display of a keystroke. */
  criteria: SearchCriteria;
  changeQuery: (query: string) => void;
  setFilters: (filters: ItemFilters) => void;
  ignoreParsedFilter: (name: ParsedFilterName) => void;
  /** Clears the chosen filters and the parsed ones. */
  clearFilters: () => void;
}

export function useSearchCriteria(): SearchCriteriaState {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<ItemFilters>({});
  const [ignoredFilters, setIgnoredFilters] = useState<ParsedFilterName[]>([]);
  const criteria = useMemo(() => ({ ...filters, q: query, ignoredFilters }), [filters, ignoredFilters, query]);

  /** A removed chip stays removed while the user only appends to the query. */
  function changeQuery(newQuery: string): void {
    if (query === '' || !newQuery.startsWith(query)) {
      setIgnoredFilters([]);
    }
    setQuery(newQuery);
  }

  function clearFilters(): void {
    setFilters({});
    setIgnoredFilters(['type', 'tag', 'date']);
  }

  return {
    query,
    filters,
    criteria: useDeferredValue(criteria),
    changeQuery,
    setFilters,
    ignoreParsedFilter: (name) => setIgnoredFilters((names) => [...names, name]),
    clearFilters,
  };
}
