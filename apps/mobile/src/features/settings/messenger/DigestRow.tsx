import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useUpdateAccount } from '../../../data/hooks/useAccount';
import { ListRow, Switch, useErrorToast } from '../../../ui';
import { NotificationsDeniedSheet } from '../../notifications/NotificationsDeniedSheet';
import { useNotificationPrompt } from '../../notifications/useNotificationPrompt';

export function DigestRow(): ReactElement {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const notificationPrompt = useNotificationPrompt();
  const pendingValue = updateAccount.isPending ? updateAccount.variables.digestEnabled : undefined;

  function setDigestEnabled(digestEnabled: boolean): void {
    const onSuccess = digestEnabled ? notificationPrompt.requestPermission : undefined;
    updateAccount.mutate({ digestEnabled }, { onSuccess, onError: showError });
  }

  return (
    <>
      <ListRow
        icon={Sunrise}
        tone="photo"
        title={t('settings.digest.title')}
        control={
          <Switch
            label={t('settings.digest.title')}
            value={pendingValue ?? account.digestEnabled}
            onChange={setDigestEnabled}
          />
        }
      />
      <NotificationsDeniedSheet prompt={notificationPrompt} />
    </>
  );
}
