import type { Tag } from '@save-search/contract';
import { useState, type ReactElement } from 'react';
import { useRefreshLibrary } from '../../data/hooks/useSync';
import { ErrorState, RefreshControl, RowListSkeleton, Screen } from '../../ui';
import { TagList } from './TagList';
import { TagsBanner } from './TagsBanner';
import { TagsHeader, type TagSortKey } from './TagsHeader';
import { TagSheets, type TagSheetName } from './TagSheets';
import { TagsPlaceholder } from './TagsPlaceholder';
import { useTagLists } from './useTagLists';

export function TagsScreen(): ReactElement {
  const refreshLibrary = useRefreshLibrary();
  const [query, setQuery] = useState('');
  const [sortKey, setSortKey] = useState<TagSortKey>('itemCount');
  const [selectedTag, setSelectedTag] = useState<Tag | null>(null);
  const [visibleSheet, setVisibleSheet] = useState<TagSheetName | null>(null);
  const { serverTags, ownTags, sharedTags, isLoading, error, refetch } = useTagLists(query, sortKey);
  const hasTags = !isLoading && !error && ownTags.length + sharedTags.length > 0;
  const refreshControl = <RefreshControl onRefresh={refreshLibrary.mutateAsync} />;

  function openSheet(tag: Tag, sheetName: TagSheetName): void {
    setSelectedTag(tag);
    setVisibleSheet(sheetName);
  }

  function renderContent(): ReactElement {
    if (isLoading) {
      return <RowListSkeleton count={7} />;
    }
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (!hasTags) {
      return <TagsPlaceholder query={query} onClearQuery={() => setQuery('')} />;
    }
    return (
      <TagList
        ownTags={ownTags}
        sharedTags={sharedTags}
        banner={<TagsBanner tags={serverTags} onReview={(tag) => openSheet(tag, 'review')} />}
        refreshControl={refreshControl}
        onOpenOptions={(tag) => openSheet(tag, 'options')}
      />
    );
  }

  const header = (
    <TagsHeader
      hasControls={isLoading || hasTags || query !== ''}
      query={query}
      onChangeQuery={setQuery}
      sortKey={sortKey}
      onChangeSortKey={setSortKey}
    />
  );
  return (
    <>
      <Screen layout={hasTags ? 'fill' : 'scroll'} refreshControl={refreshControl} header={header}>
        {renderContent()}
      </Screen>
      {selectedTag && (
        <TagSheets
          selectedTag={selectedTag}
          tags={serverTags}
          visibleSheet={visibleSheet}
          onChangeSheet={setVisibleSheet}
        />
      )}
    </>
  );
}
