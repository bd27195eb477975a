import { unlinkMessengerEndpoint } from '@save-search/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshAccount } from '../../../data/hooks/useAccount';
import { useApiClient } from '../../../data/hooks/useEndpoint';
import { ConfirmationSheet, useToast } from '../../../ui';

export function UnlinkSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const api = useApiClient();
  const showToast = useToast();
  const refreshAccount = useRefreshAccount();
  const unlinking = useMutation({
    mutationFn: async () => {
      await api.callEndpoint(unlinkMessengerEndpoint, {});
      await refreshAccount.mutateAsync();
    },
    onSuccess: () => showToast({ message: t('settings.messenger.unlinked') }),
  });

  function closeSheet(): void {
    unlinking.reset();
    onClose();
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title={t('settings.messenger.unlinkTitle')}
      message={t('settings.messenger.unlinkMessage')}
      confirmLabel={t('settings.messenger.unlinkConfirm')}
      isLoading={unlinking.isPending}
      error={unlinking.error}
      onConfirm={() => unlinking.mutate(undefined, { onSuccess: closeSheet })}
      onClose={closeSheet}
    />
  );
}
