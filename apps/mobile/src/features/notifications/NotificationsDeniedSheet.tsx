import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PermissionDeniedState, Sheet } from '../../ui';
import type { NotificationPrompt } from './useNotificationPrompt';

export function NotificationsDeniedSheet({ prompt }: { prompt: NotificationPrompt }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={prompt.isDenied} onClose={prompt.dismissDenial} title={t('reminders.notificationsTitle')}>
      <PermissionDeniedState permission="notifications" />
      <Button variant="secondary" label={t('common.done')} onPress={prompt.dismissDenial} />
    </Sheet>
  );
}
