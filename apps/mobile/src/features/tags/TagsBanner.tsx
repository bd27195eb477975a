import type { Tag } from '@save-search/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../data/hooks/useIsOffline';
import { Banner, spacing } from '../../ui';

/** Says that the phone is offline, or else names the first tag that has items to review. */
export function TagsBanner({ tags, onReview }: { tags: Tag[]; onReview: (tag: Tag) => void }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const tag = tags.find(({ pendingItemCount }) => pendingItemCount > 0);

  if (isOffline) {
    return <Banner icon={CloudOff} message={t('tags.offline')} style={styles.banner} />;
  }
  if (!tag) {
    return null;
  }
  return (
    <Banner
      icon={Sparkles}
      message={t('sharing.review.banner', { count: tag.pendingItemCount, name: tag.name })}
      action={{ label: t('sharing.review.action'), onPress: () => onReview(tag) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm } });
