import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/errors';
import { EmptyState, ErrorState, Illustration } from '../../ui';

export function ItemErrorState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!hasErrorCode(error, 'not_found')) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      illustration={<Illustration icon={SearchX} tone="warning" />}
      title={t('detail.notFound.title')}
      message={t('detail.notFound.message')}
      action={{ label: t('detail.notFound.back'), onPress: () => navigation.goBack() }}
    />
  );
}
