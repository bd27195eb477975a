import { SIGN_IN_CODE_LENGTH } from '@save-search/contract';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../data/api/errors';
import { useSignIn } from '../../data/hooks/useSession';
import { useDevice } from '../../device/DeviceProvider';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Column, FieldError, Header, Hero, Screen } from '../../ui';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { useDeviceSettings } from './useDeviceSettings';
import { useSignInErrorMessage } from './useSignInErrorMessage';

export function CheckEmailScreen({ route }: ScreenProps<'CheckEmail'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const deviceSettings = useDeviceSettings();
  const getErrorMessage = useSignInErrorMessage();
  const signIn = useSignIn();
  const [code, setCode] = useState('');

  function handleFailure(error: Error): void {
    haptics.triggerFeedback('error');
    // After any other failure the same code can be submitted again.
    if (hasErrorCode(error, 'invalid_sign_in')) {
      setCode('');
    }
  }

  function submitCode(completeCode: string): void {
    signIn.mutate({ email, code: completeCode, ...deviceSettings }, { onError: handleFailure });
  }

  function changeCode(newCode: string): void {
    if (signIn.isPending) {
      return;
    }
    setCode(newCode);
    signIn.reset();
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  return (
    <Screen header={<Header leading="back" />}>
      <Hero
        icon={MailOpen}
        title={t('onboarding.checkEmail.title')}
        message={t('onboarding.checkEmail.message', { email })}
      />
      <CodeInput code={code} onChange={changeCode} isInvalid={hasErrorCode(signIn.error, 'invalid_sign_in')} />
      <Column align="center" style={styles.errorArea}>
        {signIn.isError && <FieldError message={getErrorMessage(signIn.error)} />}
      </Column>
      <Button
        label={t('onboarding.checkEmail.submit')}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendButton email={email} onSent={() => changeCode('')} />
    </Screen>
  );
}

// Reserves one line, so that the buttons stay still when an error appears.
const styles = StyleSheet.create({ errorArea: { minHeight: 18 } });
