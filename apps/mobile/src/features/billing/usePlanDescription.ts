import { getSubscriptionEndpoint } from '@save-search/contract';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import { useFormatter } from '../../ui';

/** Says when the premium plan renews or ends. Returns undefined on the free plan, and until the server has answered. */
export function usePlanDescription(): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { plan, planExpiresAt } = useAccount();
  const { data } = useEndpointQuery(getSubscriptionEndpoint, {}, { enabled: plan === 'premium' });

  if (plan !== 'premium' || !data) {
    return undefined;
  }
  const { subscription } = data;
  if (subscription?.endsAt === null && (subscription.status === 'paid' || subscription.status === 'pending')) {
    return t('billing.plan.renews', { date: formatDate(subscription.periodEndsAt) });
  }
  return planExpiresAt ? t('billing.plan.ends', { date: formatDate(planExpiresAt) }) : t('billing.plan.unlimited');
}
