import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../data/api/errors';
import { useAccount } from '../../../data/hooks/useAccount';
import { EmptyState, ErrorState, Illustration } from '../../../ui';

export function SharedErrorState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useAccount();

  if (!hasErrorCode(error, 'not_found')) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      illustration={<Illustration icon={Lock} tone="warning" />}
      title={t('sharing.sharedTag.goneTitle')}
      message={t('sharing.sharedTag.goneMessage', { email })}
      action={{ label: t('sharing.sharedTag.goBack'), onPress: () => navigation.goBack() }}
    />
  );
}
