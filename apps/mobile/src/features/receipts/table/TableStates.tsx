import type { Automation } from '@save-search/contract';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/hooks/useAccount';
import { useDrawerNavigation } from '../../../navigation/useDrawerNavigation';
import {
  Button,
  Card,
  EmptyState,
  Illustration,
  radii,
  RetryBanner,
  RowListSkeleton,
  Skeleton,
  SkeletonBlock,
  Text,
  useErrorMessage,
  useFormatter,
} from '../../../ui';
import type { ReceiptRowsResult } from './useReceiptRows';

const MONTH_CARD_HEIGHT = 202;

export function TableSkeleton(): ReactElement {
  return (
    <>
      <Skeleton>
        <SkeletonBlock height={MONTH_CARD_HEIGHT} radius={radii.card} />
      </Skeleton>
      <RowListSkeleton count={3} />
    </>
  );
}

export function EmptyTable({ automation }: { automation: Automation }): ReactElement {
  const { triggerTagName, pendingItemCount } = automation;
  const { t } = useTranslation();
  const openDrawerScreen = useDrawerNavigation();
  const { plan } = useAccount();

  if (pendingItemCount > 0 && plan === 'premium') {
    return <TableSkeleton />;
  }
  return (
    <EmptyState
      illustration={<Illustration icon={ReceiptText} tone="photo" />}
      title={t('receipts.table.emptyTitle')}
      message={triggerTagName === null ? undefined : t('receipts.table.emptyMessage', { tag: triggerTagName })}
      action={{
        label: t('receipts.table.emptyAction'),
        onPress: () => openDrawerScreen({ screen: 'Library' }),
      }}
    />
  );
}

/** The state of the current page, below the last row. */
export function RowsStatus({ result, month }: { result: ReceiptRowsResult; month: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const getErrorMessage = useErrorMessage();

  if (result.isPending || result.isFetchingNextPage) {
    return <RowListSkeleton count={2} />;
  }
  if (result.isLoadingError || result.isFetchNextPageError) {
    const retryRequest = result.isFetchNextPageError ? result.fetchNextPage : result.refetch;
    return <RetryBanner message={getErrorMessage(result.error)} onRetry={retryRequest} />;
  }
  // The list does not request a page if it reaches its end during a refetch.
  if (result.hasNextPage) {
    return (
      <Button variant="secondary" label={t('receipts.table.showMore')} onPress={() => void result.fetchNextPage()} />
    );
  }
  if (result.data.length > 0) {
    return null;
  }
  return (
    <Card padding="xl">
      <Text color="secondary" align="center">
        {t('receipts.table.emptyMonth', { month: formatMonth(month) })}
      </Text>
    </Card>
  );
}
