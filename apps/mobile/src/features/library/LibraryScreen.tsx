import type { ItemFilters } from '@save-search/contract';
import { hasFilters } from '@save-search/text';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryItems } from '../../data/hooks/useItemList';
import { usePreference } from '../../data/hooks/usePreference';
import { useRefreshLibrary } from '../../data/hooks/useSync';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState, Illustration, RefreshControl, Screen } from '../../ui';
import { FilterBar } from '../filters/FilterBar';
import { ItemListPlaceholder } from '../items/ItemListStates';
import { SyncBanners } from '../sync/SyncBanners';
import { EmptyLibrary } from './EmptyLibrary';
import { GridSkeleton } from './GridSkeleton';
import { LibraryHeader } from './LibraryHeader';
import { LibraryList } from './LibraryList';
import { SearchAndAddBar } from './SearchAndAddBar';
import { SelectionBar } from './SelectionBar';
import { useItemSelection } from './useItemSelection';

export function LibraryScreen({ route: { params } }: ScreenProps<'Library'>): ReactElement {
  const [layout] = usePreference('libraryLayout');
  const [filters, setFilters] = useState<ItemFilters>({});
  const list = useLibraryItems(filters);
  const selection = useItemSelection(list.items);
  const refreshLibrary = useRefreshLibrary();

  useEffect(() => {
    if (params) {
      setFilters({ tag: params.tag });
    }
  }, [params]);

  function changeFilters(newFilters: ItemFilters): void {
    selection.clearSelection();
    setFilters(newFilters);
  }

  const clearFilters = (): void => changeFilters({});
  const hasItems = list.items.length > 0;
  const isFiltered = hasFilters(filters);
  const hasControls = hasItems || isFiltered || list.isPending;
  const refreshControl = <RefreshControl onRefresh={refreshLibrary.mutateAsync} />;

  return (
    <Screen
      layout={hasItems ? 'fill' : 'scroll'}
      refreshControl={refreshControl}
      header={
        <>
          <LibraryHeader selection={selection} hasLayoutButton={hasControls} />
          <SyncBanners />
          {hasControls && <FilterBar filters={filters} onChange={changeFilters} />}
        </>
      }
      floatingBar={
        selection.isActive ? <SelectionBar selection={selection} /> : <SearchAndAddBar onItemsSaved={clearFilters} />
      }
    >
      {hasItems ? (
        // A new key starts the list at its top.
        <LibraryList
          key={JSON.stringify([layout, filters])}
          list={list}
          layout={layout}
          selection={selection}
          refreshControl={refreshControl}
        />
      ) : (
        <ItemListPlaceholder
          list={list}
          skeleton={layout === 'grid' ? <GridSkeleton /> : undefined}
          emptyState={isFiltered ? <NoMatchState onClearFilters={clearFilters} /> : <EmptyLibrary />}
        />
      )}
    </Screen>
  );
}

function NoMatchState({ onClearFilters }: { onClearFilters: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<Illustration icon={ListFilter} />}
      title={t('library.noMatch.title')}
      message={t('library.noMatch.message')}
      action={{ label: t('library.filters.clear'), onPress: onClearFilters }}
    />
  );
}
