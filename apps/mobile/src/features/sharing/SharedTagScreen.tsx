import type { SharedTag } from '@save-search/contract';
import { joinMetaParts } from '@save-search/locales';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../data/api/errors';
import { useAccount } from '../../data/hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import {
  CardListSkeleton,
  EmptyState,
  Header,
  Illustration,
  RefreshControl,
  Screen,
  sizes,
  spacing,
  Text,
  useBottomInset,
  VirtualList,
} from '../../ui';
import { ItemListFooter } from '../items/ItemListStates';
import { describeTagOwner } from './describeTagOwner';
import { SectionPlaceholder } from './SectionPlaceholder';
import { useSharedTags } from './useSharedTags';
import { AddItemsButton } from './viewer/AddItemsButton';
import { LeaveTagButton } from './viewer/LeaveTagButton';
import { SharedErrorState } from './viewer/SharedErrorState';
import { SharedItemCard } from './viewer/SharedItemCard';
import { useSharedItems } from './viewer/useSharedItems';

export function SharedTagScreen({ route }: ScreenProps<'SharedTag'>): ReactElement {
  const { tagId, teamId } = route.params;
  const { email } = useAccount();
  const bottomInset = useBottomInset();
  const { sharedTags, query: tagsQuery } = useSharedTags();
  const tag = sharedTags.find(({ id }) => id === tagId);
  const query = useSharedItems(tagId);

  const items = hasErrorCode(query.error, 'not_found') ? [] : (query.data ?? []);
  const canAddItems = tag !== undefined && tag.teams.length > 0 && tag.ownerEmail !== email;
  const refreshControl = <RefreshControl onRefresh={() => query.refetch()} />;

  function loadMore(): void {
    if (query.isRefetchError) {
      void query.refetch();
    } else if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <Screen
      layout={items.length > 0 ? 'fill' : 'scroll'}
      refreshControl={refreshControl}
      header={
        <Header leading="back" title={tag?.name} actions={tag?.teams.length === 0 && <LeaveTagButton tag={tag} />} />
      }
      footer={
        canAddItems && <AddItemsButton tag={tag} initialTeamId={teamId} sharedItemIds={items.map(({ id }) => id)} />
      }
    >
      {items.length > 0 ? (
        <VirtualList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <SharedItemCard tagId={tagId} tagOwnerEmail={tag?.ownerEmail} item={item} />}
          onEndReached={query.isError ? undefined : loadMore}
          refreshControl={refreshControl}
          ListHeaderComponent={
            tagsQuery.isLoadingError ? <SectionPlaceholder query={tagsQuery} /> : tag && <TagSummary tag={tag} />
          }
          ListFooterComponent={
            <ItemListFooter list={{ isLoadingMore: query.isFetchingNextPage, error: query.error, loadMore }} />
          }
          contentContainerStyle={{
            paddingHorizontal: sizes.screenMargin,
            paddingBottom: canAddItems ? spacing.md : bottomInset,
          }}
        />
      ) : (
        <Placeholder query={query} />
      )}
    </Screen>
  );
}

function TagSummary({ tag }: { tag: SharedTag }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();

  return (
    <Text variant="bodySmall" color="secondary" style={styles.summary}>
      {joinMetaParts([t('sharing.cardCount', { count: tag.itemCount }), describeTagOwner(tag, account, t)])}
    </Text>
  );
}

function Placeholder({ query }: { query: ReturnType<typeof useSharedItems> }): ReactElement {
  const { t } = useTranslation();

  if (query.isPending) {
    return <CardListSkeleton />;
  }
  if (query.error) {
    return <SharedErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <EmptyState
      illustration={<Illustration icon={Hash} />}
      title={t('sharing.sharedTag.emptyTitle')}
      message={t('sharing.sharedTag.emptyMessage')}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
