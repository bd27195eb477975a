import type { ItemSummary } from '@save-search/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useItemActions } from '../../data/hooks/useItemActions';
import { useUploadProgress } from '../../data/hooks/useSync';
import type { LibraryItem } from '../../data/libraryItem';
import { Badge, Pressable, useErrorToast, useFormatter } from '../../ui';

/** Extends the 22-point badge to a 44-point target. */
const RETRY_TARGET_PADDING = 11;

export function hasStatusBadge(item: LibraryItem): boolean {
  return item.syncStatus !== 'synced' || item.status !== 'ready';
}

/** Says why `item` is not ready yet. It renders nothing for a synced, ready item. */
export function ItemStatusBadge({ item }: { item: LibraryItem }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const uploadFraction = useUploadProgress(item.id);

  if (uploadFraction !== null) {
    const label = t('item.status.uploading', { percent: formatPercent(uploadFraction) });
    return <Badge isLoading label={label} style={styles.badge} />;
  }
  if (item.syncStatus === 'rejected') {
    return <Badge tone="danger" icon={CircleAlert} label={t('item.status.rejected')} style={styles.badge} />;
  }
  if (item.syncStatus === 'pending') {
    return <Badge tone="warning" icon={CloudUpload} label={t('item.status.waiting')} style={styles.badge} />;
  }
  if (item.status === 'failed') {
    return <RetryBadge item={item} />;
  }
  if (item.status !== 'ready') {
    return <Badge isLoading label={t(`item.status.processing.${item.type}`)} style={styles.badge} />;
  }
  return null;
}

/** It has no button role, because a card is one accessibility element. Card detail offers Retry to screen readers. */
function RetryBadge({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation();
  const { retryItems } = useItemActions();
  const showError = useErrorToast();

  return (
    <Pressable role="none" onPress={() => retryItems([item]).catch(showError)} style={styles.retryTarget}>
      <Badge tone="danger" icon={RefreshCw} label={t('common.retry')} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', maxWidth: '100%' },
  retryTarget: {
    alignSelf: 'flex-start',
    paddingVertical: RETRY_TARGET_PADDING,
    marginVertical: -RETRY_TARGET_PADDING,
  },
});
