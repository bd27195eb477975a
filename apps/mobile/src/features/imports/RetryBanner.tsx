import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui';

export function RetryBanner({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
