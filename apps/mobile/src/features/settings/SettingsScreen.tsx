import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/hooks/useIsOffline';
import { Banner, Header, Screen } from '../../ui';
import { AccountSection } from './AccountSection';
import { MessengerSection } from './messenger/MessengerSection';
import { PreferencesSection } from './preferences/PreferencesSection';
import { UserDataSection } from './userData/UserDataSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <Screen header={<Header leading="menu" title={t('drawer.settings')} />}>
      {isOffline && <Banner icon={CloudOff} message={t('settings.offline')} />}
      <AccountSection />
      <MessengerSection />
      <PreferencesSection />
      <UserDataSection />
    </Screen>
  );
}
