import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PremiumState } from '../../ui';

export function RemindersPremiumState(): ReactElement {
  const { t } = useTranslation();
  return (
    <PremiumState
      icon={Bell}
      tone="voice"
      title={t('reminders.premium.title')}
      message={t('reminders.premium.message')}
    />
  );
}
