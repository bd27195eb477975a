import type { ItemSummary } from '@save-search/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/hooks/useIsOffline';
import { useItemActions } from '../../data/hooks/useItemActions';
import { useRejectedChanges } from '../../data/hooks/useSync';
import { Banner, RetryBanner, useErrorToast } from '../../ui';
import { describeProcessingError } from '../items/itemTexts';

export function StatusBanners({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { restoreItems, retryItems } = useItemActions();
  const rejectedChanges = useRejectedChanges().filter((change) => change.item?.id === item.id);
  const showError = useErrorToast();

  function retryChanges(): void {
    Promise.all(rejectedChanges.map((change) => change.retryChange())).catch(showError);
  }

  if (item.deletedAt !== null) {
    return (
      <Banner
        icon={Trash2}
        message={t('detail.status.trashed')}
        action={{ label: t('detail.status.restore'), onPress: () => restoreItems([item]).catch(showError) }}
      />
    );
  }
  return (
    <>
      {isOffline && <Banner icon={CloudOff} message={t('detail.status.offline')} />}
      {rejectedChanges.length > 0 && (
        <RetryBanner message={t('sync.rejected.summary', { count: rejectedChanges.length })} onRetry={retryChanges} />
      )}
      {item.status === 'failed' && (
        <RetryBanner message={describeProcessingError(item, t)} onRetry={() => retryItems([item]).catch(showError)} />
      )}
    </>
  );
}
