import { useNavigation } from '@react-navigation/native';
import { emailSchema, requestMagicLinkEndpoint } from '@save-search/contract';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../data/hooks/useEndpoint';
import { Button, Column, Text, TextField } from '../../ui';
import { useDeviceSettings } from './useDeviceSettings';
import { useSignInErrorMessage } from './useSignInErrorMessage';

export function EmailForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale } = useDeviceSettings();
  const getErrorMessage = useSignInErrorMessage();
  const magicLink = useEndpointMutation(requestMagicLinkEndpoint);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(null);
  }

  function submitEmail(): void {
    const { data: email } = emailSchema.safeParse(text);
    setErrorMessage(email ? null : t('onboarding.welcome.invalidEmail'));
    if (!email || magicLink.isPending) {
      return;
    }
    magicLink.mutate(
      { body: { email, locale } },
      {
        onSuccess: () => navigation.navigate('CheckEmail', { email }),
        onError: (error) => setErrorMessage(getErrorMessage(error)),
      },
    );
  }

  return (
    <Column gap="md">
      <TextField
        label={t('onboarding.welcome.email')}
        isLabelHidden
        placeholder={t('onboarding.welcome.email')}
        icon={Mail}
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <Button label={t('onboarding.welcome.submit')} isLoading={magicLink.isPending} onPress={submitEmail} />
      <Text variant="caption" color="secondary" align="center">
        {t('onboarding.welcome.footnote')}
      </Text>
    </Column>
  );
}
