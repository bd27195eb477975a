import { requestMagicLinkEndpoint } from '@save-search/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../data/hooks/useEndpoint';
import { Button, Column, sizes, Text, useCountdown, useErrorToast, useFormatter, useToast } from '../../ui';
import { useDeviceSettings } from './useDeviceSettings';

/** Keeps repeated presses from using up the hourly limit of sign-in emails. */
const RESEND_DELAY_MS = 30_000;

export function ResendButton({ email, onSent }: { email: string; onSent: () => void }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useDeviceSettings();
  const { formatDuration } = useFormatter();
  const showToast = useToast();
  const showError = useErrorToast();
  const magicLink = useEndpointMutation(requestMagicLinkEndpoint);
  const [sentAt, setSentAt] = useState(Date.now);
  const remainingSeconds = useCountdown(sentAt + RESEND_DELAY_MS);

  function handleSent(): void {
    setSentAt(Date.now());
    showToast({ message: t('onboarding.checkEmail.resent') });
    onSent();
  }

  if (remainingSeconds > 0) {
    return (
      <Column justify="center" style={{ minHeight: sizes.touchTarget }}>
        <Text variant="caption" color="secondary" align="center">
          {t('onboarding.checkEmail.resendIn', { time: formatDuration(remainingSeconds) })}
        </Text>
      </Column>
    );
  }
  return (
    <Button
      variant="link"
      size="medium"
      label={t('onboarding.checkEmail.resend')}
      isLoading={magicLink.isPending}
      onPress={() => magicLink.mutate({ body: { email, locale } }, { onSuccess: handleSent, onError: showError })}
    />
  );
}
