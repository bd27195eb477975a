import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePreference } from '../../data/hooks/usePreference';
import { parseDeepLink } from '../../navigation/parseDeepLink';
import { Banner, Collage, Column, Screen, sizes, spacing, Text, useFontScale, useIsShortWindow } from '../../ui';
import { EmailForm } from './EmailForm';

/** The height of the text and the form at the default text size. The collage shrinks to fit what they leave. */
const RESERVED_HEIGHT = 420;
const MIN_COLLAGE_WIDTH = 190;
const MAX_COLLAGE_WIDTH = 380;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isShortWindow = useIsShortWindow();
  const insets = useSafeAreaInsets();
  const [pendingLink] = usePreference('pendingLink');
  const isInvited = pendingLink !== null && parseDeepLink(pendingLink)?.name === 'JoinTeam';
  const availableHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT * fontScale;
  const collageWidth = Math.min(width - 2 * sizes.screenMargin, availableHeight, MAX_COLLAGE_WIDTH);

  return (
    <Screen footer={<EmailForm />}>
      {isInvited && <Banner tone="accent" icon={Users} message={t('onboarding.welcome.invited')} />}
      <Column align="center" justify="center" gap="xl" style={styles.introduction}>
        <Collage width={Math.max(collageWidth, MIN_COLLAGE_WIDTH)} />
        <Column align="center" gap="md">
          <Text role="heading" variant={isShortWindow ? 'screenTitle' : 'hero'} align="center">
            {t('onboarding.welcome.title')}
          </Text>
          <Text color="secondary" align="center" style={styles.message}>
            {t('onboarding.welcome.message')}
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, paddingBottom: spacing.sm },
  message: { maxWidth: 320 },
});
