import { useNavigation } from '@react-navigation/native';
import { SIGN_IN_LIFETIME_MINUTES } from '@save-search/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/errors';
import { useOptionalAccount } from '../../data/hooks/useAccount';
import { useSignIn } from '../../data/hooks/useSession';
import { Column, EmptyState, Header, Hero, Illustration, Screen, Spinner } from '../../ui';
import { useDeviceSettings } from './useDeviceSettings';
import { useSignInErrorMessage } from './useSignInErrorMessage';

export function TokenRedemption({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale, timezone } = useDeviceSettings();
  const { mutate: signIn, error, isSuccess } = useSignIn();
  const redeemToken = useCallback(() => signIn({ token, locale, timezone }), [signIn, token, locale, timezone]);

  useEffect(redeemToken, [redeemToken]);

  // The navigator removes this screen when the account changes, which a link to the current account does not do.
  useEffect(() => {
    if (isSuccess && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  if (error) {
    return (
      <Screen header={<Header leading="close" />}>
        {hasErrorCode(error, 'invalid_sign_in') ? (
          <ExpiredLinkState />
        ) : (
          <FailureState error={error} onRetry={redeemToken} />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <Column flex={1} align="center" justify="center" gap="sm">
        <Hero icon={Bookmark} title={t('onboarding.signInLink.redeeming')} />
        <Spinner size={24} color="accent" />
      </Column>
    </Screen>
  );
}

function ExpiredLinkState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useOptionalAccount();
  const action = account
    ? { label: t('onboarding.switchAccount.stay'), onPress: navigation.goBack }
    : {
        label: t('onboarding.signInLink.requestNew'),
        onPress: () => navigation.navigate('Welcome', undefined, { pop: true }),
      };

  return (
    <EmptyState
      illustration={<Illustration icon={TimerOff} tone="warning" />}
      title={t('onboarding.signInLink.expiredTitle')}
      message={t('onboarding.signInLink.expiredMessage', { minutes: SIGN_IN_LIFETIME_MINUTES })}
      action={action}
    />
  );
}

function FailureState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useSignInErrorMessage();

  return (
    <EmptyState
      illustration={<Illustration icon={TriangleAlert} tone="danger" />}
      title={t('common.states.errorTitle')}
      message={getErrorMessage(error)}
      action={hasErrorCode(error, 'account_deleted') ? undefined : { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
