import { listSharedTagsEndpoint, listTagsEndpoint, type Tag } from '@save-search/contract';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../data/hooks/useAccount';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import { useIsOffline } from '../../data/hooks/useIsOffline';
import { useRefreshLibrary } from '../../data/hooks/useSync';
import { useTagCounts } from '../../data/hooks/useTagCounts';
import { ErrorState, RefreshControl, RowListSkeleton, Screen } from '../../ui';
import { filterTags } from '../items/filterTags';
import { TagList } from './TagList';
import { TagsBanner } from './TagsBanner';
import { TagsHeader, type TagSortKey } from './TagsHeader';
import { TagSheets, type TagSheetName } from './TagSheets';
import { TagsPlaceholder } from './TagsPlaceholder';

export function TagsScreen(): ReactElement {
  const { email, locale } = useAccount();
  const isOffline = useIsOffline();
  const refreshLibrary = useRefreshLibrary();
  const cachedTags = useTagCounts();
  const tagsQuery = useEndpointQuery(listTagsEndpoint, {});
  const sharedTagsQuery = useEndpointQuery(listSharedTagsEndpoint, {});
  const [query, setQuery] = useState('');
  const [sortKey, setSortKey] = useState<TagSortKey>('itemCount');
  const [selectedTag, setSelectedTag] = useState<Tag | null>(null);
  const [visibleSheet, setVisibleSheet] = useState<TagSheetName | null>(null);

  const isLoading = !isOffline && tagsQuery.isPending;
  const tags = tagsQuery.data?.tags ?? [];
  const sharedTags = filterTags(sharedTagsQuery.data?.sharedTags ?? [], query).filter(
    (tag) => tag.ownerEmail !== email,
  );
  const ownTags = filterTags(isOffline ? cachedTags : tags, query);
  if (sortKey === 'name') {
    const collator = new Intl.Collator(locale);
    ownTags.sort((a, b) => collator.compare(a.name, b.name));
  }
  const refreshControl = <RefreshControl onRefresh={refreshLibrary.mutateAsync} />;

  function openSheet(tag: Tag, sheetName: TagSheetName): void {
    setSelectedTag(tag);
    setVisibleSheet(sheetName);
  }

  function renderPlaceholder(): ReactElement | null {
    if (isLoading) {
      return <RowListSkeleton count={7} />;
    }
    if (!isOffline && tagsQuery.isLoadingError) {
      return <ErrorState error={tagsQuery.error} onRetry={tagsQuery.refetch} />;
    }
    const isEmpty = ownTags.length === 0 && sharedTags.length === 0;
    return isEmpty ? <TagsPlaceholder query={query} onClearQuery={() => setQuery('')} /> : null;
  }

  const placeholder = renderPlaceholder();
  const hasControls = isLoading || query !== '' || placeholder === null;
  return (
    <>
      <Screen
        layout={placeholder ? 'scroll' : 'fill'}
        refreshControl={refreshControl}
        header={
          <TagsHeader
            hasControls={hasControls}
            query={query}
            onChangeQuery={setQuery}
            sortKey={sortKey}
            onChangeSortKey={setSortKey}
          />
        }
      >
        {placeholder ?? (
          <TagList
            ownTags={ownTags}
            sharedTags={sharedTags}
            banner={<TagsBanner tags={tags} onReview={(tag) => openSheet(tag, 'review')} />}
            refreshControl={refreshControl}
            onOpenOptions={(tag) => openSheet(tag, 'options')}
          />
        )}
      </Screen>
      {selectedTag && (
        <TagSheets
          // A deleted or merged tag leaves `tags` before its sheet has closed.
          tag={tags.find((tag) => tag.id === selectedTag.id) ?? selectedTag}
          otherTags={tags.filter((tag) => tag.id !== selectedTag.id)}
          visibleSheet={visibleSheet}
          onChangeSheet={setVisibleSheet}
        />
      )}
    </>
  );
}
