import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../display/Banner';

interface RetryBannerProps {
  message: string;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A failure that affects only a part of the screen. */
export function RetryBanner({ message, onRetry, style }: RetryBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
      style={style}
    />
  );
}
