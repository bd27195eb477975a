import { useNavigation } from '@react-navigation/native';
import { FREE_ITEM_LIMIT, getSubscriptionEndpoint } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import { Avatar, Badge, ListRow, ListSection, useFormatter } from '../../ui';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, plan } = useAccount();
  const planDescription = usePlanDescription();

  return (
    <ListSection>
      <ListRow
        variant="strong"
        leading={<Avatar name={email} tone="accent" />}
        title={email}
        subtitle={planDescription}
        indicator={plan === 'free' ? <Badge tone="accent" label={t('common.upgrade')} /> : undefined}
        onPress={() => navigation.navigate('Upgrade')}
      />
    </ListSection>
  );
}

function usePlanDescription(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { plan, itemCount } = useAccount();
  const subscription = useEndpointQuery(getSubscriptionEndpoint, {}, { enabled: plan === 'premium' }).data
    ?.subscription;

  if (plan === 'free') {
    return t('settings.plan.free', { itemCount, limit: FREE_ITEM_LIMIT });
  }
  if (subscription?.status !== 'paid') {
    return t('common.premium');
  }
  return subscription.endsAt
    ? t('settings.plan.ends', { date: formatDate(subscription.endsAt) })
    : t('settings.plan.renews', { date: formatDate(subscription.periodEndsAt) });
}
