import { getDesktopTokenEndpoint, type DesktopToken } from '@save-search/contract';
import Monitor from 'lucide-react-native/icons/monitor';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import { useDevice } from '../../device/DeviceProvider';
import {
  Button,
  CopyField,
  ErrorState,
  Header,
  Hero,
  radii,
  Screen,
  SectionHeading,
  sizes,
  Skeleton,
  SkeletonBlock,
  spacing,
  Text,
  useErrorToast,
} from '../../ui';
import { RegenerateTokenButton } from './RegenerateTokenButton';

export function DesktopSavingScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: desktopToken, error, refetch, isFetching } = useEndpointQuery(getDesktopTokenEndpoint, {});
  const header = <Header leading="back" />;

  if (error && !desktopToken) {
    return (
      <Screen header={header}>
        <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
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
      <Text variant="caption" color="secondary" style={styles.footnote}>
        {t('settings.desktop.tokenFootnote')}
      </Text>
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

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.xs } });
