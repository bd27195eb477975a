import { useNavigation } from '@react-navigation/native';
import { MAX_QUERY_LENGTH } from '@save-search/contract';
import { hasFilters } from '@save-search/text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { RootStackParams } from '../../navigation/routes';
import { CardListSkeleton, EmptyState, ErrorState, Header, Illustration, Screen, SearchField } from '../../ui';
import { FilterBar } from '../filters/FilterBar';
import { ParsedFilterChips } from './ParsedFilterChips';
import { SearchBanner } from './SearchBanner';
import { SearchResultList } from './SearchResultList';
import { SearchSuggestions } from './SearchSuggestions';
import { useRecentSearches } from './useRecentSearches';
import { useSearchCriteria } from './useSearchCriteria';
import { hasMatches, useSearchResults, type SearchResults, type SearchState } from './useSearchResults';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addQuery } = useRecentSearches();
  const { query, filters, criteria, changeQuery, setFilters, ignoreParsedFilter, clearFilters } = useSearchCriteria();
  const search = useSearchResults(criteria);
  const { results } = search;

  function selectQuery(selectedQuery: string): void {
    Keyboard.dismiss();
    changeQuery(selectedQuery);
  }

  function openItem(params: RootStackParams['ItemDetail']): void {
    Keyboard.dismiss();
    addQuery(query);
    navigation.navigate('ItemDetail', params);
  }

  return (
    <Screen
      layout={results && hasMatches(results) ? 'fill' : 'scroll'}
      header={
        <>
          <Header leading="back">
            <SearchField
              label={t('search.placeholder')}
              icon={undefined}
              autoFocus
              maxLength={MAX_QUERY_LENGTH}
              value={query}
              onChangeText={changeQuery}
              onSubmitEditing={() => addQuery(query)}
            />
          </Header>
          <SearchBanner search={search} />
          <FilterBar filters={filters} onChange={setFilters}>
            {results && <ParsedFilterChips parsedQuery={results.parsedQuery} onRemove={ignoreParsedFilter} />}
          </FilterBar>
        </>
      }
    >
      {search.isActive ? (
        <SearchOutcome search={search} onOpenItem={openItem} onClearFilters={clearFilters} />
      ) : (
        <SearchSuggestions onSelectQuery={selectQuery} onSelectTag={(tag) => setFilters({ tag })} />
      )}
    </Screen>
  );
}

interface SearchOutcomeProps {
  search: SearchState;
  onOpenItem: (params: RootStackParams['ItemDetail']) => void;
  onClearFilters: () => void;
}

function SearchOutcome({ search, onOpenItem, onClearFilters }: SearchOutcomeProps): ReactElement {
  const { results } = search;
  if (!results) {
    return <CardListSkeleton count={3} />;
  }
  if (hasMatches(results)) {
    return <SearchResultList search={search} results={results} onOpenItem={onOpenItem} />;
  }
  if (search.error) {
    return <ErrorState error={search.error} onRetry={search.retrySearch} />;
  }
  return <NoResultsState results={results} onClearFilters={onClearFilters} />;
}

interface NoResultsStateProps {
  results: SearchResults;
  onClearFilters: () => void;
}

function NoResultsState({ results: { criteria, parsedQuery }, onClearFilters }: NoResultsStateProps): ReactElement {
  const { t } = useTranslation();
  const isFiltered = hasFilters(criteria) || hasFilters(parsedQuery);

  return (
    <EmptyState
      illustration={<Illustration icon={SearchX} />}
      title={t('search.noResults.title')}
      message={isFiltered ? t('search.noResults.filteredMessage') : t('search.noResults.message')}
      action={isFiltered ? { label: t('library.filters.clear'), onPress: onClearFilters } : undefined}
    />
  );
}
