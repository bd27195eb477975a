import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Illustration } from '../illustrations/Illustration';
import { EmptyState } from './EmptyState';
import { getErrorReason, useErrorMessage } from './useErrorMessage';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = getErrorReason(error) === 'offline';

  return (
    <EmptyState
      illustration={
        <Illustration icon={isOffline ? CloudOff : TriangleAlert} tone={isOffline ? 'warning' : 'danger'} />
      }
      title={isOffline ? t('common.states.offlineTitle') : t('common.states.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: RefreshCw, onPress: onRetry }}
    />
  );
}
