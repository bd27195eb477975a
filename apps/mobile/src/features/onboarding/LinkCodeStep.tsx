import { createLinkCodeEndpoint, LINK_CODE_LIFETIME_MS } from '@save-search/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { useEndpointMutation } from '../../data/hooks/useEndpoint';
import { useDevice } from '../../device/DeviceProvider';
import {
  Banner,
  Button,
  CopyButton,
  ErrorBanner,
  formatPhoneNumber,
  Hero,
  ListRow,
  ListSection,
  Row,
  Screen,
  Spinner,
  Text,
  useCountdown,
  useToast,
} from '../../ui';
import { LinkCodeButton, LinkCodeSkeleton } from './LinkCodeButton';

export function LinkCodeStep({ header, onSkip }: { header: ReactNode; onSkip: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate: createLinkCode, data: linkCode, error, submittedAt } = useEndpointMutation(createLinkCodeEndpoint);
  // `expiresAt` is the server's time, so on a phone whose clock is ahead every code would arrive expired.
  const remainingSeconds = useCountdown(submittedAt + LINK_CODE_LIFETIME_MS);
  const isExpired = linkCode !== undefined && remainingSeconds === 0;
  const activeCode = isExpired ? undefined : linkCode;

  useEffect(() => createLinkCode({}), [createLinkCode]);

  const footer = (
    <>
      {isExpired || error ? (
        <Button
          icon={RefreshCw}
          label={error ? t('common.retry') : t('onboarding.link.newCode')}
          onPress={() => createLinkCode({})}
        />
      ) : (
        <SendCodeButton messengerUrl={activeCode?.messengerUrl} />
      )}
      <Button variant="plain" size="medium" label={t('onboarding.skip')} onPress={onSkip} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Hero icon={MessageCircle} title={t('onboarding.link.title')} message={t('onboarding.link.message')} />
      {!linkCode && !error && <LinkCodeSkeleton />}
      {activeCode && <LinkCodeButton code={activeCode.linkCode} />}
      {isExpired && <Banner icon={TimerOff} message={t('onboarding.link.expired')} />}
      <ErrorBanner error={error} />
      <ContactCard />
      {activeCode && (
        <Row justify="center" gap="sm">
          <Spinner size={16} />
          <Text variant="caption" color="secondary">
            {t('onboarding.link.waiting')}
          </Text>
        </Row>
      )}
    </Screen>
  );
}

/** Shows a spinner until `messengerUrl` is known. */
function SendCodeButton({ messengerUrl }: { messengerUrl: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const showToast = useToast();

  function openMessenger(): void {
    if (messengerUrl) {
      links.openUrl(messengerUrl).catch(() => showToast({ message: t('onboarding.link.openFailed'), isError: true }));
    }
  }

  return <Button icon={Send} label={t('onboarding.link.send')} isLoading={!messengerUrl} onPress={openMessenger} />;
}

function ContactCard(): ReactElement {
  const { t } = useTranslation();
  const { contactPhone } = useAccount();

  return (
    <ListSection>
      <ListRow
        variant="strong"
        icon={Bookmark}
        title={t('common.appName')}
        subtitle={formatPhoneNumber(contactPhone)}
        control={<CopyButton text={`+${contactPhone}`} label={t('onboarding.link.copyNumber')} />}
      />
    </ListSection>
  );
}
