import { unlinkMessengerEndpoint } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshAccount } from '../../../data/hooks/useAccount';
import { useApiClient } from '../../../data/hooks/useEndpoint';
import { RequestSheet } from '../../../ui';

export function UnlinkSheet(sheetProps: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const api = useApiClient();
  const refreshAccount = useRefreshAccount();

  async function unlinkMessenger(): Promise<void> {
    await api.callEndpoint(unlinkMessengerEndpoint, {});
    await refreshAccount.mutateAsync();
  }

  return (
    <RequestSheet
      {...sheetProps}
      title={t('settings.messenger.unlinkTitle')}
      message={t('settings.messenger.unlinkMessage')}
      confirmLabel={t('settings.messenger.unlinkConfirm')}
      successMessage={t('settings.messenger.unlinked')}
      onConfirm={unlinkMessenger}
    />
  );
}
