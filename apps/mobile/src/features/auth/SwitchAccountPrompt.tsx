import { useNavigation } from '@react-navigation/native';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Illustration, Screen } from '../../ui';

export function SwitchAccountPrompt({ email, onConfirm }: { email: string; onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <EmptyState
        illustration={<Illustration icon={UserRoundCheck} />}
        title={t('onboarding.switchAccount.title')}
        message={t('onboarding.switchAccount.message', { email })}
        action={{ label: t('onboarding.switchAccount.stay'), onPress: navigation.goBack }}
        secondaryAction={{ label: t('onboarding.switchAccount.confirm'), onPress: onConfirm }}
      />
    </Screen>
  );
}
