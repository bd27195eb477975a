import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { usePreference } from '../../data/hooks/usePreference';
import { DigestStep } from './DigestStep';
import { LinkCodeStep } from './LinkCodeStep';
import { StepIndicator } from './StepIndicator';

/** A new user's steps after sign-in, which is step 1. */
export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { isMessengerLinked } = useAccount();
  const [, setIsOnboardingDone] = usePreference('isOnboardingDone');

  function finishOnboarding(): void {
    setIsOnboardingDone(true);
  }

  if (isMessengerLinked) {
    return (
      <DigestStep
        header={<StepIndicator step={3} />}
        initialDigestEnabled
        finishLabel={t('onboarding.linked.finish')}
        onFinish={finishOnboarding}
      />
    );
  }
  return <LinkCodeStep header={<StepIndicator step={2} />} onSkip={finishOnboarding} />;
}
