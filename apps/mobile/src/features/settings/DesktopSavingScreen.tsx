import { getDesktopTokenEndpoint, type DesktopToken } from '@save-search/contract';
import Monitor from 'lucide-react-native/icons/monitor';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import { useDevice } from '../../device/DeviceProvider';
import {
  Button,
  CopyField,
  ErrorState,
  Footnote,
  Header,
  Hero,
  radii,
  Screen,
  SectionHeading,
  sizes,
  Skeleton,
  SkeletonBlock,
  useErrorToast,
} from '../../ui';
import { RegenerateTokenButton } from './RegenerateTokenButton';

export function DesktopSavingScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: desktopToken, error, refetch } = useEndpointQuery(getDesktopTokenEndpoint, {});
  const header = <Header leading="back" />;

  if (error && !desktopToken) {
    return (
      <Screen header={header}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={desktopToken && <TokenActions {...desktopToken} />}>
      <Hero icon={Monitor} tone="voice" title={t('desktop.title')} message={t('settings.desktop.message')} />
      <SetupStep
        title={t('settings.desktop.pageStep')}
        value={desktopToken?.pageUrl}
        copyLabel={t('settings.desktop.copyAddress')}
      />
      <SetupStep
        title={t('settings.desktop.tokenStep')}
        value={desktopToken?.token}
        copyLabel={t('settings.desktop.copyToken')}
      />
      <Footnote text={t('settings.desktop.tokenFootnote')} />
    </Screen>
  );
}

function SetupStep({ title, value, copyLabel }: { title: string; value?: string; copyLabel: string }): ReactElement {
  return (
    <View>
      <SectionHeading title={title} />
      {value ? (
        <CopyField value={value} copyLabel={copyLabel} />
      ) : (
        <Skeleton>
          <SkeletonBlock height={sizes.control} radius={radii.field} />
        </Skeleton>
      )}
    </View>
  );
}

function TokenActions({ token, pageUrl }: DesktopToken): ReactElement {
  const { t } = useTranslation();
  const { share } = useDevice();
  const showError = useErrorToast();

  return (
    <>
      <Button
        icon={Share}
        label={t('settings.desktop.share')}
        onPress={() => share.shareUrl(`${pageUrl}#token=${token}`).catch(showError)}
      />
      <RegenerateTokenButton />
    </>
  );
}
