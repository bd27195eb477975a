import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui';

export function PausedBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      icon={CirclePause}
      message={t('receipts.banners.paused')}
      action={{ label: t('common.upgrade'), onPress: () => navigation.navigate('Upgrade') }}
    />
  );
}
