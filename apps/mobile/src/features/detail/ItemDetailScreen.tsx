import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../ui';

export function ItemDetailScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<Header leading="back" title={t('common.appName')} />} />;
}
