import { unlinkMessengerEndpoint } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshAccount } from '../../../data/hooks/useAccount';
import { useApiClient } from '../../../data/hooks/useEndpoint';
import { RequestSheet } from '../../../ui';
import { NotificationsDeniedSheet } from '../../notifications/NotificationsDeniedSheet';
import { useNotificationPrompt } from '../../notifications/useNotificationPrompt';

export function UnlinkSheet(sheetProps: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const api = useApiClient();
  const refreshAccount = useRefreshAccount();
  const notificationPrompt = useNotificationPrompt();

  async function unlinkMessenger(): Promise<void> {
    await api.callEndpoint(unlinkMessengerEndpoint, {});
    notificationPrompt.requestPermission();
    await refreshAccount.mutateAsync();
  }

  return (
    <>
      <RequestSheet
        {...sheetProps}
        title={t('settings.messenger.unlinkTitle')}
        message={t('settings.messenger.unlinkMessage')}
        confirmLabel={t('settings.messenger.unlinkConfirm')}
        successMessage={t('settings.messenger.unlinked')}
        onConfirm={unlinkMessenger}
      />
      <NotificationsDeniedSheet prompt={notificationPrompt} />
    </>
  );
}
