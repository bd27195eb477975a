import { getDesktopTokenEndpoint, regenerateDesktopTokenEndpoint } from '@save-search/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../data/hooks/useEndpoint';
import { Button, ConfirmationSheet, useToast } from '../../ui';

export function RegenerateTokenButton(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const regeneration = useEndpointMutation(regenerateDesktopTokenEndpoint, { invalidates: [getDesktopTokenEndpoint] });
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    regeneration.reset();
    setIsConfirming(true);
  }

  function handleRegenerated(): void {
    setIsConfirming(false);
    showToast({ message: t('settings.desktop.regenerated') });
  }

  return (
    <>
      <Button variant="plain" size="medium" label={t('settings.desktop.regenerate')} onPress={openConfirmation} />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('settings.desktop.regenerateTitle')}
        message={t('settings.desktop.regenerateMessage')}
        confirmLabel={t('settings.desktop.regenerateConfirm')}
        isLoading={regeneration.isPending}
        error={regeneration.error}
        onConfirm={() => regeneration.mutate({}, { onSuccess: handleRegenerated })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
