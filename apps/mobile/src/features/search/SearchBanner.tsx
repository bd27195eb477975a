import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../data/hooks/useIsOffline';
import { Banner, RetryBanner, sizes, spacing } from '../../ui';
import { hasMatches, type SearchState } from './useSearchResults';

/** Says why the results can lack older saves. */
export function SearchBanner({
  search: { error, results, retrySearch },
}: {
  search: SearchState;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) {
    return <Banner icon={CloudOff} message={t('search.offline')} style={styles.banner} />;
  }
  if (error && results && hasMatches(results)) {
    return <RetryBanner message={t('search.failed')} onRetry={retrySearch} style={styles.banner} />;
  }
  return null;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: sizes.screenMargin, marginBottom: spacing.xs } });
