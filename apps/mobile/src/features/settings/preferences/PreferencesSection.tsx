import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/hooks/useAccount';
import { ListRow, ListSection } from '../../../ui';
import { getCityName } from '../timezone/timezoneOptions';
import { AppearanceRow } from './AppearanceRow';
import { LanguageRow } from './LanguageRow';
import { OfflineStorageRow } from './OfflineStorageRow';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useAccount();

  return (
    <ListSection title={t('settings.sections.app')}>
      <LanguageRow />
      <ListRow
        icon={Globe}
        tone="document"
        title={t('settings.timezone.title')}
        value={getCityName(timezone)}
        onPress={() => navigation.navigate('Timezone')}
      />
      <AppearanceRow />
      <OfflineStorageRow />
      <ListRow
        icon={Monitor}
        tone="voice"
        title={t('desktop.title')}
        onPress={() => navigation.navigate('DesktopSaving')}
      />
    </ListSection>
  );
}
