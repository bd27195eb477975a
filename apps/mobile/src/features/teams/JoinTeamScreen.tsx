import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../ui';

export function JoinTeamScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<Header leading="close" title={t('drawer.team')} />} />;
}
