import { useNavigation } from '@react-navigation/native';
import { FREE_ITEM_LIMIT } from '@save-search/contract';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { Avatar, ListRow, ListSection } from '../../ui';
import { usePlanDescription } from '../billing/usePlanDescription';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, plan, itemCount } = useAccount();
  const description = usePlanDescription();
  const isPremium = plan === 'premium';
  const premiumSubtitle = description ? t('settings.plan.premium', { description }) : t('common.premium');

  function openPlan(): void {
    navigation.navigate('Upgrade');
  }

  return (
    <ListSection>
      <ListRow
        variant="strong"
        leading={<Avatar name={email} tone="accent" />}
        title={email}
        maxTitleLineCount={1}
        subtitle={isPremium ? premiumSubtitle : t('settings.plan.free', { itemCount, limit: FREE_ITEM_LIMIT })}
        onPress={isPremium ? openPlan : undefined}
      />
      {!isPremium && <ListRow icon={Sparkles} title={t('settings.plan.upgrade')} onPress={openPlan} />}
    </ListSection>
  );
}
