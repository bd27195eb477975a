import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemList } from '../../data/hooks/useItemList';
import { Banner, CardListSkeleton, ErrorState, getErrorReason, RetryBanner } from '../../ui';

interface ItemListPlaceholderProps {
  list: ItemList;
  skeleton?: ReactElement;
  emptyState: ReactElement;
}

/** Stands in for a list that has no items to show. */
export function ItemListPlaceholder({
  list,
  skeleton = <CardListSkeleton />,
  emptyState,
}: ItemListPlaceholderProps): ReactElement {
  if (list.isPending) {
    return skeleton;
  }
  return list.error ? <ErrorState error={list.error} onRetry={list.loadMore} /> : emptyState;
}

/** The state of the next page, below the last card. */
export function ItemListFooter({
  list,
}: {
  list: Pick<ItemList, 'isLoadingMore' | 'error' | 'loadMore'>;
}): ReactElement | null {
  const { t } = useTranslation();

  if (list.isLoadingMore) {
    return <CardListSkeleton count={1} />;
  }
  if (!list.error) {
    return null;
  }
  if (getErrorReason(list.error) === 'offline') {
    return <Banner icon={CloudOff} message={t('library.olderItems.offline')} />;
  }
  return <RetryBanner message={t('library.olderItems.failed')} onRetry={list.loadMore} />;
}
