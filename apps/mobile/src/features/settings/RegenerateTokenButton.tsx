import { getDesktopTokenEndpoint, regenerateDesktopTokenEndpoint } from '@save-search/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../data/hooks/useEndpoint';
import { Button, RequestSheet } from '../../ui';

export function RegenerateTokenButton(): ReactElement {
  const { t } = useTranslation();
  const regeneration = useEndpointMutation(regenerateDesktopTokenEndpoint, { invalidates: [getDesktopTokenEndpoint] });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="plain"
        size="medium"
        label={t('settings.desktop.regenerate')}
        onPress={() => setIsConfirming(true)}
      />
      <RequestSheet
        isVisible={isConfirming}
        title={t('settings.desktop.regenerateTitle')}
        message={t('settings.desktop.regenerateMessage')}
        confirmLabel={t('settings.desktop.regenerateConfirm')}
        successMessage={t('settings.desktop.regenerated')}
        onConfirm={() => regeneration.mutateAsync({})}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
