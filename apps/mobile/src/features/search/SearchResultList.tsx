import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { LibraryItem } from '../../data/libraryItem';
import type { RootStackParams } from '../../navigation/routes';
import {
  CardListSkeleton,
  Column,
  SectionHeading,
  sizes,
  spacing,
  useBottomInset,
  useFormatter,
  VirtualList,
} from '../../ui';
import { ItemCard } from '../items/ItemCard';
import type { SearchHit } from './mergeResults';
import { SearchResultCard } from './SearchResultCard';
import type { SearchResults, SearchState } from './useSearchResults';

type ItemOpener = (params: RootStackParams['ItemDetail']) => void;

interface SearchResultListProps {
  search: SearchState;
  results: SearchResults;
  onOpenItem: ItemOpener;
}

export function SearchResultList({ search, results, onOpenItem }: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<SearchHit>>(null);
  const { criteria, hits, relatedItems, totalCount } = results;
  const countText = totalCount > 0 ? t('search.resultCount', { count: totalCount }) : t('search.noExactMatches');

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [criteria]);

  return (
    <VirtualList
      ref={listRef}
      data={hits}
      keyExtractor={(hit) => hit.item.id}
      renderItem={({ item: hit }) => (
        <View style={styles.cell}>
          <SearchResultCard hit={hit} onPress={(matchedWords) => onOpenItem({ itemId: hit.item.id, matchedWords })} />
        </View>
      )}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={search.loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View aria-live="polite">
          <SectionHeading title={search.isWaiting ? t('search.searching') : countText} />
        </View>
      }
      ListFooterComponent={
        <>
          {search.isLoadingMore && <CardListSkeleton count={1} />}
          {relatedItems.length > 0 && <RelatedItems items={relatedItems} onOpenItem={onOpenItem} />}
        </>
      }
      contentContainerStyle={{
        paddingHorizontal: sizes.screenMargin,
        paddingTop: spacing.xs,
        paddingBottom: bottomInset,
      }}
    />
  );
}

function RelatedItems({ items, onOpenItem }: { items: LibraryItem[]; onOpenItem: ItemOpener }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();

  return (
    <View style={styles.related}>
      <SectionHeading title={t('search.related')} />
      <Column gap="sm">
        {items.map((item) => (
          <ItemCard
            key={item.id}
            item={item}
            metaText={formatShortDate(item.createdAt)}
            onPress={() => onOpenItem({ itemId: item.id })}
          />
        ))}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: spacing.sm }, related: { paddingTop: spacing.xs } });
