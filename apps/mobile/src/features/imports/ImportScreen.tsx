import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../ui';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<Header leading="menu" title={t('drawer.import')} />} />;
}
