import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceProvider';
import { Button, Sheet, Text, useErrorToast } from '../../ui';
import type { NotificationPrompt } from './useNotificationPrompt';

export function NotificationsDeniedSheet({ prompt }: { prompt: NotificationPrompt }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const showError = useErrorToast();

  function openSettings(): void {
    permissions.openSettings().then(prompt.dismissDenial, showError);
  }

  return (
    <Sheet
      isVisible={prompt.isDenied}
      onClose={prompt.dismissDenial}
      title={t('common.permissions.notifications.title')}
    >
      <Text color="secondary">{t('common.permissions.notifications.message')}</Text>
      <Button icon={Settings} label={t('common.openSettings')} onPress={openSettings} />
      <Button variant="plain" size="medium" label={t('common.notNow')} onPress={prompt.dismissDenial} />
    </Sheet>
  );
}
