import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsyncedChangeCount } from '../../data/hooks/useSync';
import { Banner, Button, EmptyState, Illustration, Screen } from '../../ui';

export function SwitchAccountPrompt({ email, onConfirm }: { email: string; onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsyncedChangeCount = useUnsyncedChangeCount();

  const footer = (
    <>
      {unsyncedChangeCount > 0 && (
        <Banner icon={CloudOff} message={t('onboarding.switchAccount.unsynced', { count: unsyncedChangeCount })} />
      )}
      <Button label={t('onboarding.switchAccount.stay')} onPress={navigation.goBack} />
      <Button variant="secondary" label={t('onboarding.switchAccount.confirm')} onPress={onConfirm} />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        illustration={<Illustration icon={UserRoundCheck} />}
        title={t('onboarding.switchAccount.title')}
        message={t('onboarding.switchAccount.message', { email })}
      />
    </Screen>
  );
}
