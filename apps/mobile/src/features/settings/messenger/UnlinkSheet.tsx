import { unlinkMessengerEndpoint } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshAccount } from '../../../data/hooks/useAccount';
import { useApiClient } from '../../../data/hooks/useEndpoint';
import { RequestSheet, useToast } from '../../../ui';
import { NotificationsDeniedSheet } from '../../notifications/NotificationsDeniedSheet';
import { useNotificationPrompt } from '../../notifications/useNotificationPrompt';

export function UnlinkSheet(sheetProps: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const api = useApiClient();
  const refreshAccount = useRefreshAccount();
  const showToast = useToast();
  // The toast would cover the sheet that explains a denial.
  const notificationPrompt = useNotificationPrompt(() => showToast({ message: t('settings.messenger.unlinked') }));

  async function unlinkMessenger(): Promise<void> {
    await api.callEndpoint(unlinkMessengerEndpoint, {});
    await refreshAccount.mutateAsync();
    notificationPrompt.requestPermission();
  }

  return (
    <>
      <RequestSheet
        {...sheetProps}
        title={t('settings.messenger.unlinkTitle')}
        message={t('settings.messenger.unlinkMessage')}
        confirmLabel={t('settings.messenger.unlinkConfirm')}
        onConfirm={unlinkMessenger}
      />
      <NotificationsDeniedSheet prompt={notificationPrompt} />
    </>
  );
}
