import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { Header } from '../../ui';
import { DigestStep } from './DigestStep';
import { LinkCodeStep } from './LinkCodeStep';

/** The onboarding steps for a user who skipped them or unlinked their number. */
export function LinkMessengerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isMessengerLinked, digestEnabled } = useAccount();
  const header = <Header leading="back" />;

  if (isMessengerLinked) {
    return (
      <DigestStep
        header={header}
        initialDigestEnabled={digestEnabled}
        finishLabel={t('common.done')}
        onFinish={navigation.goBack}
      />
    );
  }
  return <LinkCodeStep header={header} onSkip={navigation.goBack} />;
}
