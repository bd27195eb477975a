import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../data/hooks/useIsOffline';
import { usePendingChangeCount, useRejectedChanges } from '../../data/hooks/useSync';
import { Banner, sizes, spacing } from '../../ui';
import { RejectedChangesSheet } from './RejectedChangesSheet';

export function SyncBanners(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const pendingCount = usePendingChangeCount();
  const rejectedChanges = useRejectedChanges();
  const [isReviewing, setIsReviewing] = useState(false);

  if (isReviewing && rejectedChanges.length === 0) {
    setIsReviewing(false);
  }

  return (
    <>
      {isOffline && (
        <Banner
          icon={CloudOff}
          message={pendingCount > 0 ? t('sync.offlineWithChanges', { count: pendingCount }) : t('sync.offline')}
          style={styles.banner}
        />
      )}
      {rejectedChanges.length > 0 && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={t('sync.rejected.summary', { count: rejectedChanges.length })}
          action={{ label: t('sync.rejected.review'), onPress: () => setIsReviewing(true) }}
          style={styles.banner}
        />
      )}
      <RejectedChangesSheet isVisible={isReviewing} onClose={() => setIsReviewing(false)} changes={rejectedChanges} />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: sizes.screenMargin, marginBottom: spacing.xs } });
