import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../../data/hooks/usePreference';
import type { Preferences } from '../../../data/storage/preferences';
import { ListRow, OptionSheet, type Option } from '../../../ui';

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const [appearance, setAppearance] = usePreference('appearance');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options: Option<Preferences['appearance']>[] = [
    { value: 'system', label: t('settings.appearance.system'), icon: SunMoon, tone: 'photo' },
    { value: 'light', label: t('settings.appearance.light'), icon: Sun, tone: 'text' },
    { value: 'dark', label: t('settings.appearance.dark'), icon: Moon, tone: 'voice' },
  ];

  return (
    <>
      <ListRow
        icon={SunMoon}
        tone="photo"
        title={t('settings.appearance.title')}
        value={options.find((option) => option.value === appearance)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('settings.appearance.title')}
        options={options}
        value={appearance}
        onChange={setAppearance}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
