import Check from 'lucide-react-native/icons/check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount, useUpdateAccount } from '../../data/hooks/useAccount';
import { useDevice } from '../../device/DeviceProvider';
import { Button, Card, ErrorBanner, formatPhoneNumber, Hero, ListRow, Screen, Switch, TimePicker } from '../../ui';
import { NotificationsDeniedSheet } from '../notifications/NotificationsDeniedSheet';
import { useNotificationPrompt } from '../notifications/useNotificationPrompt';

interface DigestStepProps {
  header: ReactNode;
  initialDigestEnabled: boolean;
  finishLabel: string;
  onFinish: () => void;
}

export function DigestStep({ header, initialDigestEnabled, finishLabel, onFinish }: DigestStepProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const notificationPrompt = useNotificationPrompt(onFinish);
  const [digestEnabled, setDigestEnabled] = useState(initialDigestEnabled);
  const [digestTime, setDigestTime] = useState(account.digestTime);
  const message = account.messengerPhone
    ? t('onboarding.linked.message', { phone: formatPhoneNumber(account.messengerPhone) })
    : t('onboarding.linked.messageWithoutPhone');

  useEffect(() => {
    haptics.triggerFeedback('success');
  }, [haptics]);

  // Push is only the digest's fallback, so a denial is explained and does not block the step.
  const handleSaved = digestEnabled ? notificationPrompt.requestPermission : onFinish;

  const footer = (
    <>
      <ErrorBanner error={updateAccount.error} />
      <Button
        label={finishLabel}
        isLoading={updateAccount.isPending}
        onPress={() => updateAccount.mutate({ digestEnabled, digestTime }, { onSuccess: handleSaved })}
      />
      {updateAccount.isError && (
        <Button variant="plain" size="medium" label={t('onboarding.skip')} onPress={onFinish} />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Hero icon={Check} title={t('onboarding.linked.title')} message={message} />
      <DigestCard
        isEnabled={digestEnabled}
        time={digestTime}
        onEnabledChange={setDigestEnabled}
        onTimeChange={setDigestTime}
      />
      <NotificationsDeniedSheet prompt={notificationPrompt} />
    </Screen>
  );
}

interface DigestCardProps {
  isEnabled: boolean;
  time: string;
  onEnabledChange: (isEnabled: boolean) => void;
  onTimeChange: (time: string) => void;
}

function DigestCard({ isEnabled, time, onEnabledChange, onTimeChange }: DigestCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card padding="none">
      <ListRow
        variant="strong"
        icon={Sunrise}
        tone="photo"
        title={t('onboarding.linked.digest')}
        subtitle={t('onboarding.linked.digestDescription')}
        control={<Switch label={t('onboarding.linked.digest')} value={isEnabled} onChange={onEnabledChange} />}
      />
      {isEnabled && (
        <View style={styles.picker}>
          <TimePicker accessibilityLabel={t('onboarding.linked.digestTime')} value={time} onChange={onTimeChange} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ picker: { paddingHorizontal: 14, paddingBottom: 14 } });
