import { useNavigation } from '@react-navigation/native';
import { createAutomationEndpoint, listAutomationsEndpoint } from '@save-search/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../data/hooks/useAccount';
import { useEndpointMutation } from '../../data/hooks/useEndpoint';
import { useIsOffline } from '../../data/hooks/useIsOffline';
import {
  Banner,
  Column,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  Illustration,
  PremiumState,
  RefreshControl,
  RowListSkeleton,
  Screen,
  SectionHeading,
  Text,
} from '../../ui';
import { AutomationCard } from './AutomationCard';
import { PausedBanner } from './PausedBanner';
import { TriggerSheet } from './TriggerSheet';
import { useAutomations } from './useAutomations';

export function AutomationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useAccount().plan === 'premium';
  const list = useAutomations();
  const creation = useEndpointMutation(createAutomationEndpoint, { invalidates: [listAutomationsEndpoint] });
  const [isCreating, setIsCreating] = useState(false);
  const startCreation = (): void => setIsCreating(true);

  async function createAutomation(triggerTagName: string): Promise<void> {
    const { id } = await creation.mutateAsync({ body: { kind: 'receipt', triggerTagName } });
    navigation.navigate('ReceiptTable', { automationId: id });
  }

  const addButton = <IconButton icon={Plus} label={t('receipts.rules.add')} onPress={startCreation} />;
  return (
    <Screen
      header={<Header leading="menu" title={t('drawer.automations')} actions={isPremium && addButton} />}
      refreshControl={<RefreshControl onRefresh={() => list.refetch({ throwOnError: true })} />}
    >
      <AutomationList onCreate={startCreation} />
      <TriggerSheet
        mode="create"
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        onSubmit={createAutomation}
      />
    </Screen>
  );
}

function AutomationList({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  const isPremium = useAccount().plan === 'premium';
  const list = useAutomations();
  const isOffline = useIsOffline();
  const introduction = { title: t('receipts.introduction.title'), message: t('receipts.introduction.message') };

  if (list.isPending) {
    return <RowListSkeleton count={2} />;
  }
  if (!list.data) {
    return <ErrorState error={list.error} onRetry={list.refetch} />;
  }
  const { automations } = list.data;
  if (automations.length === 0 && !isPremium) {
    return <PremiumState icon={ReceiptText} tone="photo" {...introduction} />;
  }
  if (automations.length === 0) {
    return (
      <EmptyState
        illustration={<Illustration icon={ReceiptText} tone="photo" />}
        action={{ label: t('receipts.introduction.action'), icon: Plus, onPress: onCreate }}
        {...introduction}
      />
    );
  }
  return (
    <>
      {isOffline && <Banner icon={CloudOff} message={t('receipts.banners.offline')} />}
      {!isPremium && <PausedBanner />}
      <View>
        <SectionHeading title={t('receipts.rules.heading')} />
        <Column gap="sm">
          {automations.map((automation) => (
            <AutomationCard key={automation.id} automation={automation} isPaused={!isPremium} />
          ))}
        </Column>
      </View>
      <Text variant="caption" color="secondary" align="center">
        {t('receipts.rules.footnote')}
      </Text>
    </>
  );
}
